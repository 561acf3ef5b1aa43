import { randomUUID } from 'node:crypto';

async function requestCode(page) {
  const email = `casey.${randomUUID().slice(0, 4)}@example.com`;
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Email me a sign-in link' }).click();
  await page.getByText('Check your email').waitFor();
  return email;
}

async function openProfileSetup(page) {
  const recipient = await requestCode(page);
  const apiUrl = new URL(page.url()).searchParams.get('api');
  const mailbox = await page.request.get(`${apiUrl}/dev/mailbox/messages`, {
    params: { recipient },
  });
  const [{ subject }] = await mailbox.json();
  await page.getByLabel('6-digit code').fill(subject);
  await page.getByText('Your profile').waitFor();
}

export default [
  { name: 'sign-in' },
  { name: 'sign-in-link-expired', link: 'sign-in/expired' },
  {
    name: 'verify-code',
    async act(page) {
      await requestCode(page);
      await page.getByLabel('6-digit code').fill('482');
    },
  },
  { name: 'profile-setup', act: openProfileSetup },
  {
    name: 'city-picker',
    async act(page) {
      await openProfileSetup(page);
      await page.getByRole('button', { name: /Home city/ }).click();
      await page.getByLabel('Search cities').fill('ral');
      await page.getByRole('button', { name: /, NC$/ }).first().waitFor();
    },
  },
];
