import { expect, test } from './support/fixtures';
import { sampleGrower } from './support/garden';
import { openSignedIn } from './support/signIn';

// The worker would fetch every script, and answer in place of the routes here.
test.use({ serviceWorkers: 'block' });

const SHARED_SCRIPT = '**/__common-*.js';

test('a guest sees the Library without the code for schemas and forms', async ({
  page,
}) => {
  const scripts = [];
  page.on('response', reply => {
    if (reply.url().endsWith('.js')) scripts.push(reply.text());
  });
  const hasLoaded = async mark =>
    (await Promise.all(scripts)).some(text => text.includes(mark));
  const marks = ['$ZodError', 'shouldUnregister'];

  await page.goto('/');
  await expect(page.getByTestId('variety').first()).toBeVisible();
  for (const mark of marks) expect(await hasLoaded(mark), mark).toBe(false);

  await page.getByRole('tab', { name: 'Garden' }).tap();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  for (const mark of marks) expect(await hasLoaded(mark), mark).toBe(true);
});

test('the garden opens on a second try if its code did not arrive', async ({
  page,
  server,
}) => {
  const account = await sampleGrower(server, 'ordinary');
  await page.route(SHARED_SCRIPT, route => route.abort());
  await openSignedIn(page, account, '/garden');
  const retry = page.getByRole('button', { name: 'Try again' });
  await expect(retry).toBeVisible();

  await page.unroute(SHARED_SCRIPT);
  await retry.tap();
  await expect(page.getByTestId('garden-tile').first()).toBeVisible();
});
