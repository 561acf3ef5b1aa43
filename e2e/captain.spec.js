import { createEvent } from './support/events.js';
import { expect, test } from './support/fixtures.js';
import { fillCardForm } from './support/payments.js';
import { findText, pressButton } from './support/screens.js';

test('a captain starts a team, invites a partner, registers the lineup and pays', async ({
  createUser,
  openApp,
  clock,
}) => {
  const organizer = await createUser({ displayName: 'Omar Diaz', roles: ['organizer'] });
  const captain = await createUser({ displayName: 'Maya Chen' });
  const partner = await createUser({ displayName: 'Theo Lane' });
  const event = await createEvent(organizer, clock, { name: 'Doubles Cup', feeCents: 6000 });
  const captainPage = await openApp(captain, { link: `events/${event.id}` });
  const partnerPage = await openApp(partner, { link: 'notifications' });

  await test.step('the captain creates a team and invites the partner', async () => {
    await pressButton(captainPage, 'Register');
    await pressButton(captainPage, 'Create a team');
    await captainPage.getByLabel('Team name').fill('Block Party');
    await pressButton(captainPage, 'Create team');
    await pressButton(captainPage, 'Invite by username');
    await captainPage.getByLabel('Username', { exact: true }).fill(`@${partner.username}`);
    await pressButton(captainPage, 'Send invitation');
    await expect(findText(captainPage, /^Invited$/)).toBeVisible();
  });

  await test.step('the partner accepts from the inbox', async () => {
    await pressButton(partnerPage, /Team invitation/);
    await pressButton(partnerPage, 'Accept the invitation to Block Party');
    await expect(findText(captainPage, /^Invited$/)).toBeHidden();
  });

  await test.step('the captain registers the lineup and pays', async () => {
    await pressButton(captainPage, 'Back');
    await pressButton(captainPage, 'Register');
    await expect(captainPage.getByRole('checkbox', { name: 'Theo Lane' })).toBeChecked();
    await pressButton(captainPage, 'Continue to payment');
    await fillCardForm(captainPage);
    await pressButton(captainPage, /^Pay \$60/);
    await pressButton(captainPage, 'View event');
    await expect(findText(captainPage, 'Spot confirmed')).toBeVisible();
  });

  await test.step('the partner sees the confirmed entry', async () => {
    await partnerPage.getByRole('tab', { name: 'Events' }).click();
    await pressButton(partnerPage, /^Doubles Cup/);
    await expect(findText(partnerPage, 'Spot confirmed')).toBeVisible();
  });
});
