import { createCourt, getBookingDay, holdSlot } from './support/courts.js';
import { expect, test } from './support/fixtures.js';
import { goOffline } from './support/network.js';
import { payForPurchase } from './support/payments.js';

const COURTS_TAB = { screen: 'Tabs', params: { screen: 'Courts' } };

function getCourtRows(page) {
  return page.getByRole('button', { name: /, (Sand|Indoor|Grass), / });
}

function listRowLabels(page) {
  return getCourtRows(page).evaluateAll((rows) =>
    rows.map((row) => row.getAttribute('aria-label')),
  );
}

test('acceptance 1: a new user sees an empty Discover and the bundled courts', async ({
  openApp,
  mailbox,
}) => {
  const email = 'first.visit@example.com';
  const page = await openApp(null);
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Email me a sign-in link' }).click();
  const [code] = /\b\d{6}\b/.exec((await mailbox.waitForMessage(email)).subject);
  await page.getByLabel('6-digit code').fill(code);
  await page.getByLabel('Name', { exact: true }).fill('Noor Haddad');
  await page.getByLabel('Username').fill('noor.first');
  // The other tests share this database, and none holds an event near Asheville.
  await page.getByRole('button', { name: /Home city/ }).click();
  await page.getByLabel('Search cities').fill('Asheville');
  await page.getByRole('button', { name: 'Asheville, NC' }).click();
  await page.getByRole('button', { name: 'Start playing' }).click();

  await expect(page.getByText('No events match; widen the radius.')).toBeVisible();
  await page.getByRole('tab', { name: 'Courts' }).click();
  await expect(page.getByRole('button', { name: /^Apex Community Park, / })).toBeVisible();
});

test('acceptance 2: near Raleigh, Sand and Lights list lit sand courts by distance', async ({
  createUser,
  openApp,
}) => {
  const admin = await createUser({ roles: ['admin'] });
  const litSand = { surface: 'sand', amenities: ['lights'] };
  await createCourt(admin, { name: 'Wharf Sand', lat: 35.79, lng: -78.63, ...litSand });
  await createCourt(admin, { name: 'Anchor Sand', lat: 35.85, lng: -78.6, ...litSand });
  await createCourt(admin, { name: 'Lit Gym', amenities: ['lights'] });
  const page = await openApp(await createUser(), COURTS_TAB);

  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByRole('checkbox', { name: 'Sand' }).click();
  await page.getByRole('checkbox', { name: 'Lights' }).click();

  await expect(getCourtRows(page)).toHaveText([
    /^Wharf Sand0\.9 mi/,
    /^Anchor Sand5\.3 mi/,
    /^Green Hope Elementary Park/,
  ]);
});

test('acceptance 3: with location denied, courts are sorted by name and searchable', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(), { ...COURTS_TAB, location: 'denied' });
  await expect(page.getByText('Location is off. Search by city instead.')).toBeVisible();
  await expect(getCourtRows(page).nth(3)).toBeAttached();
  const labels = await listRowLabels(page);
  expect(labels).toEqual(labels.toSorted((first, second) => first.localeCompare(second)));

  await page.getByLabel('Search by city or court').fill(' ÁPEX ');

  await expect(getCourtRows(page)).toHaveText([
    /^Apex Community Park/,
    /^Apex Nature Park/,
    /^Crowder County Park/,
  ]);
});

test('a pin scrolls to its row, and a row selects its pin', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), { ...COURTS_TAB, location: 'denied' });
  await page.getByLabel('Search by city or court').fill('Charlotte');
  await page.getByRole('button', { name: 'Show Freedom Park on the map' }).click();
  await expect(
    page.getByRole('button', { name: 'Pin: Freedom Park', pressed: true }),
  ).toBeInViewport();

  await page.getByRole('button', { name: 'Pin: Renaissance Park' }).click();

  await expect(page.getByRole('button', { name: /^Renaissance Park, / })).toBeInViewport({
    ratio: 0.9,
  });
});

test('dragging the list header expands the list', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), COURTS_TAB);
  await page.getByRole('button', { name: 'Expand the list' }).hover();

  await page.mouse.down();
  await page.mouse.move(200, 150, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Show the map' })).toBeVisible();
});

test('offline, a court opens from the saved directory', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), COURTS_TAB);
  const row = page.getByRole('button', { name: /^Apex Community Park, / });
  await expect(row).toBeVisible();

  await goOffline(page);
  await row.click();

  await expect(page.getByText('6:30 AM – 10 PM').first()).toBeVisible();
});

test('an admin uploads a photo, which the server then serves', async ({ createUser, openApp }) => {
  const admin = await createUser({ roles: ['admin'] });
  const court = await createCourt(admin, { name: 'Photo Hall' });
  const page = await openApp(admin, {
    screen: 'CourtEditor',
    params: { courtId: court.id, tab: 'photos' },
  });
  const fileChooser = page.waitForEvent('filechooser');
  const photoResponse = page.waitForResponse(/\/uploads\//);

  await page.getByRole('button', { name: 'Add a photo' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'court.png', mimeType: 'image/png', buffer: await page.screenshot() });

  expect((await photoResponse).headers()['content-type']).toBe('image/jpeg');
});

test('retiring a booked court lists the booking and refunds it', async ({
  createUser,
  openApp,
}) => {
  const admin = await createUser({ roles: ['admin'] });
  const player = await createUser({ displayName: 'Ines Ward' });
  const court = await createCourt(admin, { name: 'Closing Hall' });
  const booking = await holdSlot(player, court, (await getBookingDay(player, court)).slots[0]);
  await payForPurchase(player, 'court', booking.id);
  const page = await openApp(admin, { screen: 'CourtEditor', params: { courtId: court.id } });

  await page.getByRole('switch', { name: 'Retire this court' }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText('Ines Ward')).toBeVisible();
  await page.getByRole('button', { name: 'Cancel and refund $40' }).click();

  await expect(page.getByText('Court saved.')).toBeVisible();
  expect((await player.api.get(`/api/bookings/${booking.id}`)).status).toBe('refunded');
});
