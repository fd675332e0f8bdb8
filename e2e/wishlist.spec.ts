import { varieties } from '@dahlia/server/library/tables';
import { eq } from 'drizzle-orm';
import { expect, test } from './support/fixtures';
import { addRecord, gardenOnServer, varietyNamed } from './support/garden';
import { goOffline, goOnline, openSignedIn } from './support/signIn';
import { touchScreenOf } from './support/touch';

test('a wish is added, marked for sale, and removed with no signal', async ({
  page,
  server,
  account,
}) => {
  const cafe = await varietyNamed(server, 'cafe au lait');
  const bishop = await varietyNamed(server, 'bishop of llandaff');
  const wishes = async () =>
    (await gardenOnServer(server, account)).count('wishlistItem');
  const setListings = activeListingCount =>
    server.services.db
      .update(varieties)
      .set({ activeListingCount })
      .where(eq(varieties.id, bishop.id));
  const card = ({ name }) =>
    page.getByRole('button', { name: new RegExp(`^${name}`) });

  await addRecord(account, 'wishlistItem', { varietyId: bishop.id });
  await openSignedIn(page, account, `/varieties/${cafe.id}`);
  await page.getByRole('button', { name: 'Add to wishlist' }).click();
  await expect.poll(wishes).toBe(2);

  await setListings(1);
  await page.goto('/wishlist');
  await expect(card(bishop)).toContainText('For sale');
  await expect(card(cafe)).not.toContainText('For sale');
  await setListings(bishop.activeListingCount);

  await goOffline(page);
  const touch = await touchScreenOf(page);
  const box = await card(bishop).boundingBox();
  const y = box.y + box.height / 2;
  await touch.drag({ x: 280, y }, { x: 60, y });
  await expect(card(bishop)).toBeHidden();
  await page.getByRole('button', { name: `Remove ${cafe.name}` }).click();
  await expect(page.getByText('Nothing on your wishlist yet')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(card(cafe)).toBeVisible();

  await goOnline(page);
  await expect.poll(wishes).toBe(1);
});

test('a swipe with a mouse removes a wish without opening it', async ({
  page,
  server,
  account,
}) => {
  const cafe = await varietyNamed(server, 'cafe au lait');
  await addRecord(account, 'wishlistItem', { varietyId: cafe.id });
  await openSignedIn(page, account, '/wishlist');
  const card = page.getByRole('button', { name: new RegExp(`^${cafe.name}`) });
  const y = (await card.boundingBox()).y + 8;

  await page.mouse.move(280, y);
  await page.mouse.down();
  await page.mouse.move(60, y, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByText('Nothing on your wishlist yet')).toBeVisible();
  await expect(page).toHaveURL(/wishlist/);
});
