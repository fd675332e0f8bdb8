import { users } from '@dahlia/server/accounts/tables';
import { eq } from 'drizzle-orm';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { addRecord, varietyNamed } from './support/garden';
import { uploadPictures } from './support/pictures';
import { goOffline, openSignedIn } from './support/signIn';

const button = (page, name) => page.getByRole('button', { name });
const search = (page, text) => page.getByLabel('Search the Library').fill(text);

test('acceptance check 1: a guest searches "cafe", and adding asks them to sign in', async ({
  page,
  server,
}) => {
  const { count } = await server.guest.get('/varieties', { q: 'cafe' });
  expect(count).toBeGreaterThan(0);
  await page.goto('/');
  await search(page, 'cafe');
  await expect(page.getByText(new RegExp(`^${count} variet`))).toBeVisible();
  await expect(
    page.getByTestId('variety').filter({ visible: true })
  ).toHaveCount(count);
  await expectAccessible(page);

  await search(page, 'caffe au lat');
  await expect(page.getByText('These are the nearest')).toBeVisible();
  await button(page, /^Café au Lait/)
    .first()
    .tap();
  await button(page, 'Add to garden').tap();
  await expect(page.getByRole('dialog', { name: 'Sign in' })).toBeVisible();
  await expectAccessible(page);
});

test('acceptance check 2: with form = ball, the count equals the rows listed', async ({
  page,
}) => {
  await page.goto('/library');
  await button(page, 'Filters').tap();
  await page.getByRole('radio', { name: 'Ball', exact: true }).tap();
  await expect(
    page.getByRole('button', {
      name: 'Remove the filter Ball',
      includeHidden: true,
    })
  ).toBeAttached();
  await expectAccessible(page);
  const show = button(page, /^Show \d+ varieties/);
  const count = Number(/\d+/.exec(await show.innerText())[0]);
  await show.tap();
  expect(count).toBeGreaterThan(50);

  const rows = new Set<string>();
  const drawn = page.getByTestId('variety').filter({ visible: true });
  async function scrollOn() {
    for (const row of await drawn.allInnerTexts()) rows.add(row);
    await page.mouse.wheel(0, 500);
    return rows.size;
  }
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.mouse.move(200, 500);
  await expect
    .poll(scrollOn, { intervals: [150], timeout: 60_000 })
    .toBeGreaterThanOrEqual(count);
  // No further page is on its way.
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  expect(await scrollOn()).toBe(count);
  expect([...rows].filter(row => !row.includes('Ball'))).toEqual([]);
  await expect(
    page.getByText(`${count} varieties`, { exact: true })
  ).toBeVisible();
});

test('acceptance check 3: a variety that nobody sells says so', async ({
  page,
  server,
}) => {
  const { id } = await varietyNamed(server, 'Bishop of Llandaff');
  await page.goto(`/varieties/${id}`);
  await expect(
    page.getByText('No one is selling this right now')
  ).toBeVisible();
  await expect(page.getByText('Unverified')).toBeVisible();
  await expectAccessible(page);
});

test('pages already seen open with no signal, and others say why not', async ({
  page,
}) => {
  await page.goto('/library');
  await page.getByRole('radio', { name: 'I', exact: true }).tap();
  const row = button(page, /^I[a-z]+/).first();
  await expect(row).toBeVisible();
  await goOffline(page);
  await page.reload();

  await page.getByRole('radio', { name: 'B', exact: true }).tap();
  await expect(page.getByText('This did not load')).toBeVisible();
  await page.getByRole('radio', { name: 'I', exact: true }).tap();
  await expect(page.getByText('as you last saw it')).toBeVisible();
  await row.tap();
  await expect(page.getByRole('heading', { name: 'About' })).toBeVisible();
});

test('a photo and a name go through a moderator to a guest', async ({
  page,
  server,
  account,
  newPhone,
}) => {
  const variety = await varietyNamed(server, 'Kelvin Floodlight');
  const [mediaId] = await uploadPictures(account, 1);
  await account.patch('/me', { displayName: 'Hill Farm' });
  await addRecord(account, 'photo', { mediaId });
  const plantId = await addRecord(account, 'plant', { label: 'Test Row Nine' });
  await openSignedIn(page, account, `/varieties/${variety.id}`);
  await button(page, 'Contribute photo').tap();
  await page.getByRole('dialog').getByRole('checkbox').tap();
  await button(page, 'Send this photo').tap();
  await expect(page.getByText('Waiting', { exact: true })).toBeVisible();
  await page.goto(`/plants/${plantId}`);
  await button(page, 'Suggest for the Library').tap();
  await expect(button(page, 'Sent to the moderators')).toBeVisible();

  const guest = await newPhone();
  await guest.goto(`/varieties/${variety.id}`);
  await expect(guest.getByText('No grower has shared a photo')).toBeVisible();

  const moderator = await server.signIn();
  await server.services.db
    .update(users)
    .set({ role: 'moderator' })
    .where(eq(users.id, moderator.user.id));
  const desk = await newPhone();
  await openSignedIn(desk, moderator, '/account');
  await button(desk, 'Moderation queue').tap();
  await expect(button(desk, 'Approve')).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Approve').tap();
  await expect(button(desk, 'Approve')).toBeHidden();
  await button(desk, 'Accept').tap();
  await expect(button(desk, 'Accept')).toBeHidden();

  await guest.reload();
  const photo = button(guest, 'Photo: Hill Farm').locator('img');
  await expect
    .poll(() => photo.evaluate(image => image.naturalWidth))
    .toBeGreaterThan(0);
  await guest.goto('/library');
  await search(guest, 'test row nine');
  await expect(button(guest, /^Test Row Nine/)).toBeVisible();
});
