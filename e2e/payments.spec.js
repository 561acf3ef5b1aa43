import { createEvent } from './support/events.js';
import { expect, test } from './support/fixtures.js';
import { fillCardForm } from './support/payments.js';

const DECLINED_CARD_NUMBER = '4000 0000 0000 0002';

async function createHold(createUser, clock, eventName) {
  const organizer = await createUser({ displayName: 'Omar Diaz', roles: ['organizer'] });
  const player = await createUser({ displayName: 'Maya Brooks' });
  const event = await createEvent(organizer, clock, {
    name: eventName,
    teamSize: 1,
    capacity: 8,
    feeCents: 4000,
  });
  const hold = await player.api.post(`/api/events/${event.id}/registrations`, {});
  const getRemainingCapacity = async () =>
    (await player.api.get(`/api/events/${event.id}`)).remainingCapacity;
  return { player, checkoutLink: `checkout/event/${hold.id}`, getRemainingCapacity };
}

test('acceptance 11: a declined card shows the error and keeps the spot for 15 minutes', async ({
  createUser,
  openApp,
  clock,
}) => {
  const { player, checkoutLink, getRemainingCapacity } = await createHold(
    createUser,
    clock,
    'Decline Open',
  );
  const page = await openApp(player, { link: checkoutLink });

  await fillCardForm(page, DECLINED_CARD_NUMBER);
  await page.getByRole('button', { name: 'Pay $40.00 now' }).click();
  await expect(page.getByText('Your card ending 0002 was declined')).toBeVisible();

  await clock.advance({ minutes: 12 });
  await expect(page.getByText(/^Spot held [0-3]:/)).toBeVisible();
  expect(await getRemainingCapacity()).toBe(7);

  await clock.advance({ minutes: 3 });
  await expect(page.getByText('This spot is no longer held')).toBeVisible();
  expect(await getRemainingCapacity()).toBe(8);
});

test('a hold resumes from Schedule, and a second card pays after a decline', async ({
  createUser,
  openApp,
  clock,
}) => {
  const { player } = await createHold(createUser, clock, 'Retry Open');
  const page = await openApp(player, { link: 'schedule' });

  await page.getByRole('button', { name: 'Pay now' }).click();
  await fillCardForm(page, DECLINED_CARD_NUMBER);
  await page.getByRole('button', { name: 'Pay $40.00 now' }).click();
  await expect(page.getByText('Your card ending 0002 was declined')).toBeVisible();
  await fillCardForm(page);
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('heading', { name: 'Payment complete' })).toBeVisible();
  await expect(page.getByText('Visa •••• 4242')).toBeVisible();
});
