import { expect, test } from './support/fixtures';
import { enterMailedCode, openSignedIn } from './support/signIn';

test('a wrong code says why and keeps the prompt open', async ({
  page,
  server,
  email,
}) => {
  await page.goto('/unsent');
  await page.getByRole('button', { name: 'Sign in' }).click();
  const prompt = page.getByRole('dialog', { name: 'Sign in' });
  await prompt.getByLabel('E-mail address').fill(email.toUpperCase());
  await prompt.getByRole('button', { name: 'Send me a code' }).click();
  await expect(prompt.getByText('printed in its terminal')).toBeVisible();
  const code = await server.mailedCode(email);
  await prompt
    .getByLabel('Six-digit code')
    .fill(code === '000000' ? '111111' : '000000');
  await expect(prompt.getByRole('alert')).toContainText('code');

  await prompt.getByLabel('Six-digit code').fill(code);
  await expect(page.getByText('Everything is sent')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Everything is sent')).toBeVisible();
});

test('a token is renewed before it lapses', async ({
  page,
  account,
  clock,
}) => {
  const day = 86_400_000;
  await clock.advance(80 * day);
  const renewed = page.waitForResponse('**/auth/renew');
  await openSignedIn(page, account, '/unsent');
  await renewed;
  await expect(page.getByText('Everything is sent')).toBeVisible();

  await clock.advance(20 * day);
  const asked = page.waitForResponse('**/api/me');
  await page.reload();
  expect((await asked).status()).toBe(200);
});

test('an ended token returns to the prompt', async ({
  page,
  server,
  account,
  email,
}) => {
  await account.post('/auth/sign-out', {});
  await openSignedIn(page, account, '/unsent');
  await expect(page.getByText('Your sign-in has ended')).toBeVisible();
  await enterMailedCode(page, server, email);
  await expect(page.getByText('Everything is sent')).toBeVisible();
});
