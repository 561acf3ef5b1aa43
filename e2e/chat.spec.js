import { API_PORT } from '../scripts/environment.js';
import { startApiServer } from './support/apiServer.js';
import { createCertifiedCoach } from './support/coaches.js';
import { expect, test } from './support/fixtures.js';
import { dropNextAcknowledgement, goOffline, goOnline } from './support/network.js';

const TWENTY_BODIES = Array.from({ length: 20 }, (_, index) => `Message ${index + 1}`);
const RESTARTED_API_PORT = API_PORT + 11;

async function openChat({ createUser, openApp }, appOptions) {
  const coach = await createCertifiedCoach(createUser);
  const player = await createUser({ displayName: 'Maya Brooks' });
  const thread = await player.api.post('/api/chat/threads', {
    coachId: coach.id,
    playerId: player.id,
  });
  const link = `chats/${thread.id}`;
  const page = await openApp(player, { link, ...appOptions });
  await expect(page.getByText('Say hello')).toBeVisible();

  async function listDeliveredBodies() {
    const { items } = await coach.api.get(`/api/chat/threads/${thread.id}/messages`, {
      limit: 100,
    });
    return items.map((message) => message.body).reverse();
  }
  return { coach, link, page, listDeliveredBodies };
}

async function queueMessages(page, bodies) {
  for (const body of bodies) {
    await page.getByLabel('Message', { exact: true }).fill(body);
    await page.getByRole('button', { name: 'Send' }).click();
  }
  await expect(page.getByText('Waiting to send')).toBeVisible();
}

function waitForEmptyQueue(page) {
  return expect(page.getByText('Waiting to send')).toBeHidden({ timeout: 60_000 });
}

test('acceptance 10: an offline message is delivered once and the coach sees it live', async ({
  createUser,
  openApp,
}) => {
  const { coach, link, page, listDeliveredBodies } = await openChat({ createUser, openApp });
  const coachPage = await openApp(coach, { link });
  await expect(coachPage.getByText('Say hello')).toBeVisible();
  await goOffline(page);
  await queueMessages(page, ['Can we work on blocking?']);

  await goOnline(page);

  await expect(coachPage.getByText('Can we work on blocking?')).toBeVisible();
  await expect(page.getByText(/^Read /)).toBeVisible();
  expect(await listDeliveredBodies()).toEqual(['Can we work on blocking?']);
});

test('20 queued messages arrive once and in order after a lost acknowledgement', async ({
  createUser,
  openApp,
}) => {
  const { page, listDeliveredBodies } = await openChat({ createUser, openApp });
  await goOffline(page);
  await queueMessages(page, TWENTY_BODIES);

  dropNextAcknowledgement(page);
  await goOnline(page);

  await waitForEmptyQueue(page);
  expect(await listDeliveredBodies()).toEqual(TWENTY_BODIES);
});

test('20 queued messages arrive once and in order after the app and the server restart', async ({
  createUser,
  openApp,
}) => {
  let killServer = await startApiServer(RESTARTED_API_PORT);
  try {
    const { page, listDeliveredBodies } = await openChat(
      { createUser, openApp },
      { apiUrl: `http://127.0.0.1:${RESTARTED_API_PORT}` },
    );
    await killServer();
    await queueMessages(page, TWENTY_BODIES);
    await page.waitForFunction(() =>
      localStorage.getItem('persist:cutshot').includes('Message 20'),
    );

    await page.reload();
    await expect(page.getByText('Waiting to send')).toBeVisible();
    killServer = await startApiServer(RESTARTED_API_PORT);

    await waitForEmptyQueue(page);
    expect(await listDeliveredBodies()).toEqual(TWENTY_BODIES);
  } finally {
    await killServer();
  }
});
