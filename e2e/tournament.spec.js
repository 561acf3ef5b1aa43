import { createEvent } from './support/events.js';
import { expect, test } from './support/fixtures.js';
import { fillCardForm, payForPurchase } from './support/payments.js';
import { pressButton, saveSet } from './support/screens.js';

const EMAIL = 'nora.vance@example.com';
const EVENT_NAME = 'Blue Ridge Showdown';
const BOONE_CITY_ID = 4456703;

async function signUp(page, mailbox) {
  await page.getByLabel('Email address').fill(EMAIL);
  await pressButton(page, 'Email me a sign-in link');
  const { subject } = await mailbox.waitForMessage(EMAIL);
  await page.getByLabel('6-digit code').fill(subject.slice(0, 6));
  await page.getByLabel('Name', { exact: true }).fill('Nora Vance');
  await page.getByLabel('Username').fill('noravance');
  await pressButton(page, /Home city/);
  await page.getByLabel('Search cities').fill('boone nc');
  await pressButton(page, /^Boone/);
  await pressButton(page, 'Start playing');
}

test('a new player signs in, pays, follows the final live and gains rating', async ({
  createUser,
  openApp,
  mailbox,
  clock,
}) => {
  const organizer = await createUser({ displayName: 'Omar Diaz', roles: ['organizer'] });
  const opponent = await createUser({ displayName: 'Theo Lane' });
  const event = await createEvent(organizer, clock, {
    name: EVENT_NAME,
    cityId: BOONE_CITY_ID,
    teamSize: 1,
    capacity: 2,
    feeCents: 2500,
  });
  const hold = await opponent.api.post(`/api/events/${event.id}/registrations`, {});
  await payForPurchase(opponent, 'event', hold.id);
  const playerPage = await openApp(null);
  const organizerPage = await openApp(organizer, { link: `events/${event.id}` });

  await test.step('the player signs in and finds the tournament', async () => {
    await signUp(playerPage, mailbox);
    await pressButton(playerPage, new RegExp(EVENT_NAME));
  });

  await test.step('the player registers and pays', async () => {
    await pressButton(playerPage, 'Register');
    await pressButton(playerPage, 'Continue to payment');
    await fillCardForm(playerPage);
    await pressButton(playerPage, /^Pay \$25/);
    await pressButton(playerPage, 'View event');
  });

  await test.step('the organizer publishes the draw', async () => {
    await pressButton(organizerPage, 'Make the draw');
    await pressButton(organizerPage, 'Publish the draw');
    await pressButton(organizerPage, 'Publish');
    await playerPage.getByRole('tab', { name: 'Bracket' }).click();
  });

  await test.step("a saved set reaches the player's bracket", async () => {
    await pressButton(organizerPage, 'Manage event');
    await pressButton(organizerPage, 'Court board');
    await organizerPage.getByRole('button', { name: /^Theo Lane vs Nora Vance/ }).click();
    await organizerPage.getByRole('radio', { name: 'Enter sets' }).click();
    await saveSet(organizerPage, 1, { 'Theo Lane': 20, 'Nora Vance': 22 });
    await expect(playerPage.getByRole('button', { name: /live, 20–22/ })).toBeVisible();
  });

  await test.step('the organizer submits the final and completes the event', async () => {
    await saveSet(organizerPage, 2, { 'Theo Lane': 17, 'Nora Vance': 21 });
    await pressButton(organizerPage, 'Submit final');
    await expect(playerPage.getByRole('button', { name: /Nora Vance won/ })).toBeVisible();
    await pressButton(organizerPage, 'Complete event');
    await pressButton(organizerPage, 'Complete');
    await playerPage.getByRole('tab', { name: 'Overview' }).click();
    await expect(playerPage.getByText('1st', { exact: true }).locator('..')).toContainText('Nora');
  });

  await test.step("the player's rating has moved", async () => {
    await pressButton(playerPage, 'Back');
    await playerPage.getByRole('tab', { name: 'Rankings' }).click();
    await expect(playerPage.getByText('1,520').filter({ visible: true }).first()).toBeVisible();
  });
});
