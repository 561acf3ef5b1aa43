import { createEvent } from './support/events.js';
import { expect, test } from './support/fixtures.js';
import { findText, pressButton, saveSet } from './support/screens.js';

const ONE_SET_TO_5 = { setCount: 1, targetPoints: 5 };

/** Publishes a one-court draw whose semifinals are Aces vs Digs and Blocks vs Cuts. */
async function publishFourTeamDraw(organizer, clock) {
  const event = await createEvent(organizer, clock, {
    name: 'Rainy Day Open',
    courtCount: 1,
    drawOptions: { bracketScoring: ONE_SET_TO_5, hasThirdPlaceMatch: false },
  });
  await organizer.api.post(`/api/events/${event.id}/guest-registrations`, {
    names: 'Aces\nBlocks\nCuts\nDigs',
  });
  await organizer.api.put(`/api/events/${event.id}/draw`, {});
  return event;
}

async function tapPoints(page, teamName, pointCount) {
  for (let index = 0; index < pointCount; index += 1) {
    await pressButton(page, new RegExp(`^Point for ${teamName}`));
  }
}

test('an organizer gets through a rain delay, two no-shows and a wrong score', async ({
  createUser,
  openApp,
  clock,
}) => {
  const organizer = await createUser({ displayName: 'Omar Diaz', roles: ['organizer'] });
  const event = await publishFourTeamDraw(organizer, clock);
  const getFirstStart = async () =>
    Date.parse((await organizer.api.get(`/api/events/${event.id}/draw`)).matches[0].scheduledAt);
  const page = await openApp(organizer, { link: `events/${event.id}` });
  await pressButton(page, /^Court board/);

  await test.step('rain delays play', async () => {
    const plannedStart = await getFirstStart();
    await pressButton(page, 'Delay play');
    await pressButton(page, 'Delay by 30 min');
    await expect.poll(getFirstStart).toBe(plannedStart + 30 * 60 * 1000);
  });

  await test.step('a walk-up replaces a no-show', async () => {
    await pressButton(page, /^Aces vs Digs/);
    await pressButton(page, 'No-show, forfeit or injury');
    await pressButton(page, /^Replace Digs/);
    await page.getByLabel('Walk-up name').fill('Eagles');
    await pressButton(page, 'Replace');
    await expect(page.getByRole('button', { name: 'Point for Eagles, has 0' })).toBeVisible();
  });

  await test.step('the match is scored point by point, with an undo', async () => {
    await tapPoints(page, 'Eagles', 3);
    await pressButton(page, 'Undo');
    await tapPoints(page, 'Aces', 5);
    await expect(findText(page, 'Aces wins 5–2')).toBeVisible();
    await pressButton(page, 'Submit final');
  });

  await test.step('a second no-show is withdrawn', async () => {
    await pressButton(page, 'Registrations');
    await pressButton(page, 'Options for Cuts');
    await pressButton(page, /^Withdraw/);
    await page.getByText('Withdraw Cuts?').waitFor();
    await pressButton(page, 'Withdraw');
    await pressButton(page, 'Back');
  });

  await test.step('the final begins', async () => {
    await pressButton(page, /^Aces vs Blocks/);
    await page.getByRole('radio', { name: 'Enter sets' }).click();
    await saveSet(page, 1, { Aces: 5, Blocks: 3 });
    await expect(findText(page, 'Aces wins 5–3')).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('correcting the semifinal resets the final', async () => {
    await page.getByRole('radio', { name: 'Results' }).click();
    await pressButton(page, /^Aces vs Eagles/);
    await pressButton(page, 'Swap the two scores');
    await pressButton(page, 'Save correction');
    await expect(page.getByText(/Final: Aces vs Blocks/)).toBeVisible();
    await pressButton(page, 'Reset and save');
    await expect(page.getByRole('button', { name: /now, Final: Eagles vs Blocks/ })).toBeVisible();
  });
});
