import { expect, test } from './support/fixtures.js';
import { goOffline, goOnline } from './support/network.js';

test('shows the offline banner only while the network is down', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser({ displayName: 'Ana Reyes' }), { link: 'profile' });
  const offlineBanner = page.getByRole('status').getByText(/offline/i);
  await expect(page.getByText('Ana Reyes')).toBeVisible();

  await goOffline(page);
  await expect(offlineBanner).toBeVisible();

  await goOnline(page);
  await expect(offlineBanner).toBeHidden();
});
