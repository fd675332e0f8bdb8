import { expect, type Page } from '@playwright/test';
import type { Account, TestServer } from './server';

export type Mailbox = Pick<TestServer, 'mailedCode'>;

/** Goes through the open sign-in prompt, as a grower does. */
export async function enterMailedCode(
  page: Page,
  server: Mailbox,
  email: string
) {
  const prompt = page.getByRole('dialog', { name: 'Sign in' });
  await prompt.getByLabel('E-mail address').fill(email);
  await prompt.getByRole('button', { name: 'Send me a code' }).click();
  const code = prompt.getByLabel('Six-digit code');
  await code.waitFor();
  await code.fill(await server.mailedCode(email));
  await prompt.waitFor({ state: 'hidden' });
}

/** Opens a path on a phone where this account has signed in before. */
export async function openSignedIn(
  page: Page,
  { token, user }: Account,
  path: string
) {
  await page.goto('/api/health');
  await page.evaluate(
    entries =>
      new Promise((resolve, reject) => {
        const opening = indexedDB.open('dahlia');
        opening.addEventListener('error', reject);
        opening.addEventListener('upgradeneeded', () =>
          opening.result.createObjectStore('texts')
        );
        opening.onsuccess = () => {
          const writing = opening.result.transaction('texts', 'readwrite');
          for (const [key, value] of entries)
            writing.objectStore('texts').put(value, key);
          writing.oncomplete = () => resolve(opening.result.close());
        };
      }),
    [
      ['signIn/token', token],
      ['signIn/user', JSON.stringify(user)],
    ]
  );
  await page.goto(path);
}

/** Cuts the signal, once the app has been stored for reloading without one. */
export async function goOffline(page: Page) {
  // `waitForFunction` polls by eval, which the site's policy forbids.
  await expect
    .poll(() => page.evaluate('!!navigator.serviceWorker.controller'), {
      timeout: 60_000,
    })
    .toBe(true);
  await page.context().setOffline(true);
}

export const goOnline = (page: Page) => page.context().setOffline(false);
