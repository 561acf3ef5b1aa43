import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures.js';
import { pressButton } from './support/screens.js';

test('a new user signs in by email link, sets up a profile and reaches the link they came for', async ({
  openApp,
  mailbox,
}) => {
  const username = `zoe_${randomUUID().slice(0, 8)}`;
  const page = await openApp(null, { link: 'profile' });
  await page.getByLabel('Email address').fill(` ${username}@Example.com `);
  await pressButton(page, 'Email me a sign-in link');

  const { actionUrl } = await mailbox.waitForMessage(`${username}@example.com`);
  await page.evaluate(
    (url) => globalThis.cutshot.services.deepLinks.emitUrl(url),
    `cutshot:/${new URL(actionUrl).pathname}`,
  );
  await page.getByLabel('Name', { exact: true }).fill('Zoë Park');
  await page.getByLabel('Username').fill(username);
  await pressButton(page, /Home city/);
  await page.getByLabel('Search cities').fill('durham nc');
  await pressButton(page, /^Durham, NC/);
  await pressButton(page, 'Start playing');

  await expect(page.getByText(`@${username} · Durham, NC`)).toBeVisible();
});

test("an admin's approval gives the applicant the Organizer Hub without a refresh", async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(), { link: 'profile' });
  await pressButton(page, /Become an organizer/);
  await pressButton(page, 'Send request');
  await expect(page.getByText('In review.')).toBeVisible();

  const adminPage = await openApp(await createUser({ roles: ['admin'] }), { link: 'admin' });
  await adminPage.getByRole('button', { name: 'Approve' }).last().click();
  await pressButton(adminPage, 'Approve and notify');

  await expect(page.getByRole('button', { name: /Organizer Hub/ })).toBeVisible();
});

test('deleting the account leaves nothing of it on the phone', async ({ createUser, openApp }) => {
  const user = await createUser({ displayName: 'Zora Quill' });
  const page = await openApp(user, { screen: 'DeleteAccount' });

  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete forever');

  await expect(page.getByLabel('Email address')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(globalThis.localStorage)))
    .not.toMatch(/Zora|SessionToken/);
});
