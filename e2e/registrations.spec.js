import { createEvent } from './support/events.js';
import { expect, test } from './support/fixtures.js';
import { payForPurchase } from './support/payments.js';
import { pressButton } from './support/screens.js';

/** Creates a tournament with two spots, both taken, and opens it for its first and a third player. */
async function openFullEvent({ createUser, openApp, clock }, feeCents) {
  const organizer = await createUser({ displayName: 'Omar Diaz', roles: ['organizer'] });
  const event = await createEvent(organizer, clock, { teamSize: 1, capacity: 2, feeCents });
  const [first, second, third] = await Promise.all(
    ['Ana Kowal', 'Theo Lane', 'Priya Raman'].map((displayName) => createUser({ displayName })),
  );
  for (const player of [first, second]) {
    const registration = await player.api.post(`/api/events/${event.id}/registrations`, {});
    if (feeCents > 0) {
      await payForPurchase(player, 'event', registration.id);
    }
  }
  const link = `events/${event.id}`;
  const [firstPage, thirdPage] = await Promise.all([
    openApp(first, { link }),
    openApp(third, { link }),
  ]);
  return { third, firstPage, thirdPage };
}

async function joinWaitlist(page) {
  await pressButton(page, 'Join waitlist');
  await pressButton(page, 'Join the waitlist');
  await expect(page.getByText('1st in line')).toBeVisible();
}

async function cancelRegistration(page, expectedRefundText) {
  await pressButton(page, 'Manage');
  await pressButton(page, 'Cancel registration');
  await expect(page.getByText(expectedRefundText)).toBeVisible();
  await pressButton(page, 'Yes, cancel registration');
}

test('acceptance 6: a cancellation confirms the waitlisted player of a free event', async ({
  createUser,
  openApp,
  clock,
  getPushes,
}) => {
  const { third, firstPage, thirdPage } = await openFullEvent({ createUser, openApp, clock }, 0);
  await joinWaitlist(thirdPage);

  await cancelRegistration(firstPage, 'Nothing was charged.');

  await expect(thirdPage.getByText('Spot confirmed')).toBeVisible();
  await expect
    .poll(async () => JSON.stringify(await getPushes(third)))
    .toContain('off the waitlist');
});

test('acceptance 6: a cancellation offers the spot of a paid event to the waitlisted player', async ({
  createUser,
  openApp,
  clock,
}) => {
  const { firstPage, thirdPage } = await openFullEvent({ createUser, openApp, clock }, 4000);
  await joinWaitlist(thirdPage);

  await cancelRegistration(firstPage, '$40 goes back to the card that paid.');

  await expect(thirdPage.getByText(/Yours for 2[34] hr/)).toBeVisible();
  await pressButton(thirdPage, 'Pay now');
  await thirdPage.getByLabel('Card number').fill('4242424242424242');
  await thirdPage.getByLabel('Expiry').fill('12/40');
  await thirdPage.getByLabel('Security code').fill('123');
  await thirdPage.getByRole('button', { name: /^Pay \$/ }).click();
  await expect(thirdPage.getByRole('heading', { name: 'Payment complete' })).toBeVisible();
});

test('a partner joins by link, and the captain registers the team', async ({
  createUser,
  openApp,
  clock,
}) => {
  const organizer = await createUser({ displayName: 'Omar Diaz', roles: ['organizer'] });
  const event = await createEvent(organizer, clock);
  const captain = await createUser({ displayName: 'Ana Kowal' });
  const partner = await createUser({ displayName: 'Theo Lane' });
  const captainPage = await openApp(captain, { link: `events/${event.id}` });
  await pressButton(captainPage, 'Register');
  await pressButton(captainPage, 'Create a team');
  await captainPage.getByLabel('Team name').fill('Net Gains');
  await pressButton(captainPage, 'Create team');
  const shareCode = await captainPage.getByText(/^\w{4}-\w{4}$/).textContent();

  const partnerPage = await openApp(partner, { link: `join/${shareCode.toLowerCase()}` });
  await pressButton(partnerPage, 'Join team');
  await expect(captainPage.getByRole('button', { name: /^Theo Lane/ })).toBeVisible();
  await pressButton(captainPage, 'Back');
  await pressButton(captainPage, 'Register');
  await pressButton(captainPage, 'Confirm registration');

  await expect(captainPage.getByText('Spot confirmed')).toBeVisible();
});
