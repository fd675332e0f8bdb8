import { startNewEpoch } from '@dahlia/server/sync/cursor';
import { appliedEdits, recordLinks, records } from '@dahlia/server/sync/tables';
import { and, eq } from 'drizzle-orm';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { addRecord, gardenOnServer, saveChanges } from './support/garden';
import {
  enterMailedCode,
  goOffline,
  goOnline,
  openSignedIn,
} from './support/signIn';
import { button, fillSheet } from './support/storage';

async function plantFrom(page, Source) {
  await button(page, /^Add (a planting|another)/).tap();
  await fillSheet(page, { Source });
}
const sourcesOn = async (server, account) =>
  (await gardenOnServer(server, account))
    .all('seasonRecord')
    .map(({ fields }) => fields.source)
    .sort();

async function openPlant(page, account) {
  const plantId = await addRecord(account, 'plant', { label: 'Ember' });
  await openSignedIn(page, account, `/plants/${plantId}`);
  await expect(page.getByRole('heading', { name: 'Ember' })).toBeVisible();
  return plantId;
}

test('two tabs with no signal lose nothing, and see each other', async ({
  page,
  server,
  account,
}) => {
  await openPlant(page, account);
  await goOffline(page);
  const tab = await page.context().newPage();
  await tab.goto(page.url());
  await plantFrom(tab, 'Swap');
  await plantFrom(page, 'Club sale');
  await expect(page.getByText('Swap').first()).toBeVisible();
  await expect(tab.getByText('Club sale').first()).toBeVisible();

  await page.close();
  await goOnline(tab);
  await expect
    .poll(() => sourcesOn(server, account))
    .toEqual(['Club sale', 'Swap']);
});

test('a refused edit waits under Needs attention, and blocks nothing', async ({
  page,
  server,
  account,
}) => {
  const plantId = await addRecord(account, 'plant', { label: 'Ember' });
  const id = await addRecord(account, 'seasonRecord', {
    plantId,
    plantedOn: '2026-05-01',
    source: 'Swap',
  });
  const replant = plantedOn =>
    saveChanges(account, { type: 'seasonRecord', id, fields: { plantedOn } });
  await openSignedIn(page, account, `/plants/${plantId}`);
  await button(page, /^Edit planting/).tap();
  await goOffline(page);
  await fillSheet(page, { 'First bloom': '2026-07-20' });
  await plantFrom(page, 'Club sale');
  await replant('2026-08-01');

  await goOnline(page);
  await button(page, '1 change needs attention').tap();
  await expect(
    page.getByText('First bloom cannot be before planting.')
  ).toBeVisible();
  await expectAccessible(page);
  await expect
    .poll(() => sourcesOn(server, account))
    .toEqual(['Club sale', 'Swap']);

  await replant('2026-05-02');
  await button(page, 'Try again').tap();
  await expect(page.getByText('Everything is sent')).toBeVisible();
  const { fields } = (await gardenOnServer(server, account)).lookUp(id);
  expect(fields).toMatchObject({
    plantedOn: '2026-05-02',
    firstBloomOn: '2026-07-20',
  });
});

test("unsent work outlasts signing out, and is not the next account's", async ({
  page,
  server,
  account,
  email,
}) => {
  await openPlant(page, account);
  await goOffline(page);
  await plantFrom(page, 'Swap');
  await page.goto('/account');
  await button(page, 'Sign out').tap();
  await expect(page.getByRole('alertdialog')).toContainText(
    '1 change is only on this device'
  );
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Sign out' })
    .tap();
  await expect(button(page, 'Sign in')).toBeVisible();
  await goOnline(page);

  await button(page, 'Sign in').tap();
  await enterMailedCode(page, server, `other-${email}`);
  await page.getByRole('tab', { name: 'Garden' }).tap();
  await expect(page.getByText('Add your first dahlia')).toBeVisible();
  await page.getByRole('tab', { name: 'Account' }).tap();
  await expectAccessible(page);
  await button(page, 'Sign out').tap();
  expect(await sourcesOn(server, account)).toEqual([]);

  await button(page, 'Sign in').tap();
  await enterMailedCode(page, server, email);
  await expect.poll(() => sourcesOn(server, account)).toEqual(['Swap']);
});

test('a phone that is ahead of a restored server sends its edits again', async ({
  page,
  server,
  account,
}) => {
  await openPlant(page, account);
  await plantFrom(page, 'Swap');
  await page.goto('/unsent');
  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect(await sourcesOn(server, account)).toEqual(['Swap']);

  const { db } = server.services;
  await db
    .delete(records)
    .where(
      and(
        eq(records.ownerId, account.user.id),
        eq(records.type, 'seasonRecord')
      )
    );
  await db.delete(recordLinks).where(eq(recordLinks.ownerId, account.user.id));
  await db
    .delete(appliedEdits)
    .where(eq(appliedEdits.ownerId, account.user.id));
  await startNewEpoch(db);
  await page.reload();
  await expect.poll(() => sourcesOn(server, account)).toEqual(['Swap']);
});

test('the account can be changed, upgraded and deleted from a link', async ({
  page,
  account,
}) => {
  await openSignedIn(page, account, '/account');
  await button(page, 'Edit profile').tap();
  await page
    .getByLabel('State', { exact: true })
    .selectOption({ label: 'Oregon' });
  await fillSheet(page, { 'Display name': 'Hill Farm' });
  expect(await account.get('/me')).toMatchObject({
    displayName: 'Hill Farm',
    state: 'OR',
  });
  await button(page, 'Garden+').tap();
  await button(page, 'Join Garden+').tap();
  await expect(
    page.getByText('You are a member until Oct 15, 2027')
  ).toBeVisible();
  await expectAccessible(page);

  await page.goto('/account/delete');
  await button(page, 'Delete my account').tap();
  await button(page, 'Delete for good').tap();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(account.get('/me')).rejects.toThrow('401');
});

test('a form keeps its text through a sign-in that ends', async ({
  page,
  server,
  account,
  email,
}) => {
  await openPlant(page, account);
  await goOffline(page);
  await button(page, 'Add a planting').tap();
  await page.getByLabel('Source', { exact: true }).fill('Swap');
  await account.post('/auth/sign-out', {});
  await goOnline(page);

  await enterMailedCode(page, server, email);
  await fillSheet(page, {});
  await expect.poll(() => sourcesOn(server, account)).toEqual(['Swap']);
});
