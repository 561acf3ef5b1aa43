import { createCourt, getBookingDay, holdSlot } from './support/courts.js';
import { expect, test } from './support/fixtures.js';
import { fillCardForm } from './support/payments.js';

function getSlot(page, name) {
  return page.getByRole('checkbox', { name });
}

async function createBookableCourt(createUser, name) {
  const admin = await createUser({ roles: ['admin'] });
  const court = await createCourt(admin, { name });
  return { court, ...(await getBookingDay(admin, court)) };
}

test('acceptance 4: a public court has no Book button', async ({ createUser, openApp }) => {
  const player = await createUser();
  const { items } = await player.api.get('/api/courts');
  const court = items.find(({ name }) => name === 'Apex Community Park');

  const page = await openApp(player, { link: `courts/${court.id}` });

  await expect(page.getByRole('button', { name: 'Directions' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Book', exact: true })).toHaveCount(0);
});

test('acceptance 4: once an admin enables a court, Book shows slots within its hours only', async ({
  createUser,
  openApp,
}) => {
  const admin = await createUser({ roles: ['admin'] });
  const court = await createCourt(admin, {
    name: 'Enabled Hall',
    isReservable: false,
    pricePerSlotCents: null,
  });
  const page = await openApp(admin, { link: `courts/${court.id}` });
  await page.getByRole('button', { name: 'Edit court' }).click();
  await page.getByRole('switch', { name: 'Reservable' }).click();
  await page.getByRole('switch', { name: 'Take bookings in the app' }).click();
  await page.getByLabel('Price per slot').fill('$12.50');
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText('Court saved.')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.getByRole('button', { name: 'Book', exact: true }).click();
  await page.getByRole('radio').nth(2).click();

  await expect(page.getByRole('checkbox')).toHaveText([
    '9:00 AM$12.50',
    '10:00 AM$12.50',
    '11:00 AM$12.50',
    '12:00 PM$12.50',
  ]);
});

test('acceptance 5: of two users who book one slot at once, the second is told it was taken', async ({
  createUser,
  openApp,
}) => {
  const { link } = await createBookableCourt(createUser, 'Race Hall');
  const [firstPage, secondPage] = await Promise.all([
    openApp(await createUser(), { link }),
    openApp(await createUser(), { link }),
  ]);
  await getSlot(firstPage, '10:00 AM, $40').click();
  await getSlot(secondPage, '10:00 AM, $40').click();
  // Delay the second request until the first has won, so that both are in flight together.
  const firstResponse = firstPage.waitForResponse((response) => response.status() === 201);
  await secondPage.route('**/api/bookings', (route) => firstResponse.then(() => route.fallback()));

  await secondPage.getByRole('button', { name: 'Continue' }).click();
  await firstPage.getByRole('button', { name: 'Continue' }).click();

  await expect(secondPage.getByText('That time was just taken. Pick another.')).toBeVisible();
  await expect(firstPage.getByRole('heading', { name: 'Checkout' })).toBeVisible();
});

test('acceptance 12: with court availability off, an opened slot sends no push', async ({
  createUser,
  openApp,
  getPushes,
}) => {
  const { court, link, slots } = await createBookableCourt(createUser, 'Alert Hall');
  const [holder, mutedPlayer, unmutedPlayer] = await Promise.all([
    createUser(),
    createUser(),
    createUser(),
  ]);
  const booking = await holdSlot(holder, court, slots[0]);
  await unmutedPlayer.api.put(`/api/courts/${court.id}/slot-alert`, {
    startAt: slots[0].startAt,
    isEnabled: true,
  });
  const page = await openApp(mutedPlayer, { link });
  await getSlot(page, '9:00 AM, Booked').click();
  await expect(getSlot(page, '9:00 AM, Alert on')).toBeVisible();
  await page.evaluate(() => globalThis.cutshot.navigationRef.navigate('NotificationSettings'));
  const toggleResponse = page.waitForResponse((response) => response.request().method() === 'PUT');
  await page.getByRole('switch', { name: 'Court availability' }).click();
  await toggleResponse;

  await holder.api.post(`/api/bookings/${booking.id}/cancel`);

  await expect
    .poll(() => getPushes(unmutedPlayer))
    .toMatchObject([{ category: 'court_availability' }]);
  expect(await getPushes(mutedPlayer)).toEqual([]);
});

test("a phone in another time zone sees the court's times change live", async ({
  createUser,
  openApp,
}) => {
  const { court, link, slots } = await createBookableCourt(createUser, 'Live Hall');
  const page = await openApp(await createUser(), { link, timezoneId: 'Asia/Tokyo' });
  await expect(getSlot(page, '9:00 AM, $40')).toBeVisible();

  await holdSlot(await createUser(), court, slots[0]);

  await expect(getSlot(page, '9:00 AM, Booked')).toBeVisible();
});

test('a player books two slots, finds them in Schedule and cancels for a refund', async ({
  createUser,
  openApp,
}) => {
  const { link } = await createBookableCourt(createUser, 'Refund Hall');
  const page = await openApp(await createUser(), { link });
  await getSlot(page, '10:00 AM, $40').click();
  await getSlot(page, '11:00 AM, $40').click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await fillCardForm(page);
  await page.getByRole('button', { name: 'Pay $80.00 now' }).click();
  await page.getByRole('button', { name: 'View booking' }).click();
  await expect(page.getByRole('heading', { name: "You're booked" })).toBeVisible();
  await page.evaluate(() => globalThis.cutshot.navigationRef.navigate('Schedule'));
  await page.getByRole('button', { name: /Refund Hall/ }).click();

  await page.getByRole('button', { name: 'Cancel booking' }).click();
  await page.getByRole('button', { name: 'Yes, cancel' }).click();

  await expect(page.getByText('$80 is refunded to your card.').last()).toBeVisible();
});
