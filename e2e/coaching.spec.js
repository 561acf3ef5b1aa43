import { createCertifiedCoach } from './support/coaches.js';
import { expect, test } from './support/fixtures.js';
import { fillCardForm } from './support/payments.js';

const DAILY_WINDOWS = Array.from({ length: 7 }, (_, weekday) => ({
  weekday,
  startMinute: 9 * 60,
  endMinute: 12 * 60,
}));

async function createAvailableCoach(createUser, displayName) {
  const coach = await createCertifiedCoach(createUser, displayName);
  await coach.api.put('/api/me/coach/availability', { windows: DAILY_WINDOWS, blockedDates: [] });
  return coach;
}

/** Requests the coach's last free time of tomorrow. */
async function requestTrial(player, coach) {
  const slots = await player.api.get(`/api/coaches/${coach.id}/slots`, { duration_minutes: 30 });
  const startAt = slots.days[1].startTimes.at(-1);
  return player.api.post('/api/coach-sessions', {
    coachId: coach.id,
    startAt,
    durationMinutes: 30,
  });
}

/** Picks 10:00 on the strip's fifth day, which is over 48 hours away. */
async function pickTime(page) {
  await page.getByRole('radio', { name: /day, / }).nth(4).click();
  await page.getByRole('checkbox', { name: '10:00 AM' }).click();
}

function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

test('acceptance 9: a trial is not charged, and a second one is refused', async ({
  createUser,
  openApp,
}) => {
  const coach = await createAvailableCoach(createUser, 'Abby Trial');
  const player = await createUser();
  const page = await openApp(player);

  await page.getByRole('tab', { name: 'Coaches' }).click();
  await page.getByRole('button', { name: /Abby Trial/ }).click();
  await page.getByRole('button', { name: /Book your free trial/ }).click();
  await pickTime(page);
  await page.getByRole('button', { name: 'Book trial' }).click();

  await expect(getVisibleText(page, 'No charge')).toBeVisible();
  expect((await player.api.get('/api/payments')).items).toEqual([]);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Pick a time' }).click();
  await expect(page.getByRole('radio', { name: '60 min' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Free trial' })).toBeHidden();
  await expect(requestTrial(player, coach)).rejects.toThrow('trial_already_used');
});

test('a paid session is accepted live, then cancelled with a refund', async ({
  createUser,
  openApp,
}) => {
  const coach = await createAvailableCoach(createUser, 'Paula Paid');
  const page = await openApp(await createUser(), { link: `coaches/${coach.id}` });
  const coachPage = await openApp(coach, { link: 'coach-hub' });

  await page.getByRole('button', { name: 'Pick a time' }).click();
  await pickTime(page);
  await page.getByRole('button', { name: 'Continue' }).click();
  await fillCardForm(page);
  await page.getByRole('button', { name: /^Pay \$60/ }).click();
  await page.getByRole('button', { name: 'View session' }).click();
  await coachPage.getByRole('button', { name: 'Accept' }).click();
  await page.getByRole('button', { name: 'Cancel session' }).click();
  const dialog = page.getByRole('alertdialog');
  await expect(dialog).toContainText('You get $60 back.');
  await dialog.getByRole('button', { name: 'Cancel session' }).click();

  await expect(getVisibleText(page, 'Refunded in full')).toBeVisible();
});

test("a coach's note appears in the player's progress", async ({ createUser, openApp, clock }) => {
  const coach = await createAvailableCoach(createUser, 'Nora Notes');
  const player = await createUser();
  const session = await requestTrial(player, coach);
  await coach.api.post(`/api/coach-sessions/${session.id}/accept`);
  await clock.advance({ days: 2 });
  const coachPage = await openApp(coach, { link: `sessions/${session.id}` });

  await coachPage.getByRole('button', { name: 'Write a progress note' }).click();
  await coachPage.getByRole('textbox', { name: 'Note' }).fill('Steadier toss.');
  for (const name of ['Serve', 'Pass', 'Set', 'Attack', 'Block', 'Defense']) {
    await coachPage.getByRole('group', { name }).getByRole('radio', { name: '4' }).click();
  }
  await coachPage.getByRole('button', { name: 'Save note' }).click();
  await expect(coachPage.getByRole('button', { name: 'Edit note' })).toBeVisible();
  const page = await openApp(player, { link: `coaches/${coach.id}` });

  await expect(page.getByText('Steadier toss.')).toBeVisible();
  await expect(page.getByLabel('Serve: 4 out of 5')).toBeVisible();
});

test('an applicant enters a profile and weekly hours', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), { link: 'coach-hub' });

  await page.getByRole('button', { name: 'Start your application' }).click();
  await page.getByLabel('Certification').fill('Beach level 1');
  await page.getByLabel('Bio').fill('Patient with beginners.');
  await page.getByRole('checkbox', { name: 'Beginners' }).click();
  await page.getByLabel('Court or address').fill('Millpond Park');
  await page.getByLabel('Price per hour').fill('$42.50');
  await page.getByRole('button', { name: 'Send for review' }).click();
  await page.getByRole('button', { name: /^Availability/ }).click();
  await page.getByRole('button', { name: 'Add hours on Tuesday' }).click();
  await page.getByRole('button', { name: 'Add these hours' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Availability, Tue' })).toBeVisible();
  await expect(page.getByText('Certification in review')).toBeVisible();
});
