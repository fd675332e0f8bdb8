import { expect, test } from './support/fixtures';
import { sampleGrower } from './support/garden';
import { goOffline, openSignedIn } from './support/signIn';

/** A screen from each feature that the Garden tab leads to, by its heading. */
const SCREENS = {
  '/gallery': 'Gallery',
  '/bloom-walk': 'Bloom walk',
  '/crosses': 'Crosses',
  '/dig': 'Dig log',
  '/storage': 'Storage',
  '/cuttings': 'Cuttings',
};

test('after one visit, garden screens that were never opened open with no signal', async ({
  page,
  server,
}) => {
  const account = await sampleGrower(server, 'ordinary');
  await openSignedIn(page, account, '/');
  await expect(page.getByTestId('variety').first()).toBeVisible();
  await page.getByRole('tab', { name: 'Garden' }).tap();
  await expect(page.getByTestId('garden-tile').first()).toBeVisible();
  await goOffline(page);

  for (const [path, title] of Object.entries(SCREENS)) {
    await page.goto(path);
    await expect(page.getByRole('heading', { level: 1 })).toContainText(title);
  }
});
