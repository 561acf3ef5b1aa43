import { createCertifiedCoach } from './support/coaches.js';
import { publishGuestDraw } from './support/draws.js';
import { createEvent } from './support/events.js';
import { expect, test } from './support/fixtures.js';
import { blockServer, goOffline, goOnline, unblockServer } from './support/network.js';

const HOUR_MS = 60 * 60 * 1000;
const OFFLINE_BANNER = /^You.re offline/;
const STRAIGHT_SETS = [
  { a: 21, b: 15 },
  { a: 21, b: 15 },
];

const findText = (page, text) => page.getByText(text).filter({ visible: true }).first();
const openTab = (page, name) => page.getByRole('tab', { name }).click();
const openLink = (page, path) =>
  page.evaluate((url) => globalThis.cutshot.services.deepLinks.emitUrl(url), `cutshot://${path}`);

/** Cold-starts the app without its server, once the stored state includes `storedText`. */
async function restartWithoutServer(page, apiUrl, storedText) {
  await page.waitForFunction(
    (text) => globalThis.localStorage.getItem('persist:cutshot')?.includes(text),
    storedText,
  );
  await blockServer(page, apiUrl);
  await page.reload();
}

async function createUpcomingMatch({ createUser, clock }, player) {
  const organizer = await createUser({ roles: ['organizer'] });
  const startAt = new Date((await clock.getTime()).getTime() + HOUR_MS).toISOString();
  const event = await createEvent(organizer, clock, {
    name: 'No Signal Open',
    teamSize: 1,
    startAt,
  });
  await player.api.post(`/api/events/${event.id}/registrations`, {});
  await organizer.api.post(`/api/events/${event.id}/guest-registrations`, { names: 'Rui Costa' });
  await organizer.api.put(`/api/events/${event.id}/draw`, {});
}

test('a cold start without the server shows saved events, the next match and courts', async ({
  baseURL,
  clock,
  createUser,
  openApp,
}) => {
  const player = await createUser();
  await createUpcomingMatch({ createUser, clock }, player);
  const page = await openApp(player, { location: 'granted' });
  await expect(findText(page, 'No Signal Open')).toBeVisible();
  await expect(findText(page, 'vs Rui Costa')).toBeVisible();
  await openTab(page, 'Courts');

  await restartWithoutServer(page, baseURL, 'Apex Community Park');

  await expect(findText(page, OFFLINE_BANNER)).toBeVisible();
  await expect(findText(page, 'No Signal Open')).toBeVisible();
  await expect(findText(page, 'vs Rui Costa')).toBeVisible();
  await openTab(page, 'Courts');
  await expect(page.getByRole('button', { name: /, (Sand|Indoor|Grass), / }).first()).toBeVisible();
});

test('a cold start without the server shows the saved chat', async ({
  baseURL,
  createUser,
  openApp,
}) => {
  const coach = await createCertifiedCoach(createUser);
  const player = await createUser();
  const thread = await player.api.post('/api/chat/threads', {
    coachId: coach.id,
    playerId: player.id,
  });
  const page = await openApp(player, { link: `chats/${thread.id}` });
  await page.getByLabel('Message', { exact: true }).fill('See you at six.');
  await page.getByRole('button', { name: 'Send' }).click();

  // A delivered message has a sender id; a queued one does not.
  await restartWithoutServer(page, baseURL, 'senderId');

  await expect(findText(page, OFFLINE_BANNER)).toBeVisible();
  await expect(findText(page, 'See you at six.')).toBeVisible();
});

test('a screen that was never loaded says so, and loads when the server returns', async ({
  baseURL,
  clock,
  createUser,
  openApp,
}) => {
  const organizer = await createUser({ roles: ['organizer'] });
  const event = await createEvent(organizer, clock, { description: 'Bring both jerseys.' });
  const page = await openApp(await createUser({ displayName: 'Ida Voss' }));
  await restartWithoutServer(page, baseURL, 'Ida Voss');
  await expect(findText(page, OFFLINE_BANNER)).toBeVisible();

  await openLink(page, `events/${event.id}`);
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await expect(findText(page, 'Not available offline')).toBeVisible();

  await unblockServer(page, baseURL);
  await expect(findText(page, 'Bring both jerseys.')).toBeVisible();
});

test('a bracket catches up on reconnect, and stays live', async ({
  clock,
  createUser,
  openApp,
}) => {
  const organizer = await createUser({ roles: ['organizer'] });
  const { eventId, matches } = await publishGuestDraw(organizer.api, {
    name: 'Reconnect Cup',
    entryCount: 4,
    currentTime: await clock.getTime(),
  });
  async function submitResult({ id }) {
    const { match } = await organizer.api.get(`/api/matches/${id}`);
    await organizer.api.put(`/api/matches/${id}/result`, {
      version: match.version,
      sets: STRAIGHT_SETS,
    });
  }
  const page = await openApp(await createUser(), { link: `events/${eventId}?tab=bracket` });
  const final = page.getByRole('button', { name: /^Final:/ });
  await expect(final).toBeVisible();

  await goOffline(page);
  await submitResult(matches[0]);
  await goOnline(page);
  await expect(final).toHaveAccessibleName(new RegExp(matches[0].sideA.name));

  await submitResult(matches[1]);
  await expect(final).toHaveAccessibleName(new RegExp(matches[1].sideA.name));
});
