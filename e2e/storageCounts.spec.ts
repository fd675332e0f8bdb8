import { expect, test } from './support/fixtures';
import { addRecord, gardenOnServer } from './support/garden';
import { openSignedIn } from './support/signIn';
import { button, countRow, fillSheet } from './support/storage';

test('a plan, a partial dig and a potting each reach the count once', async ({
  page,
  server,
  account,
}) => {
  test.slow();
  await server.joinGardenPlus(account);
  const plantId = await addRecord(account, 'plant', { label: 'Ember' });
  for (const year of [2026, 2027]) {
    const planting = { plantId, year, startCount: 3, fromStore: false };
    await addRecord(account, 'seasonRecord', planting);
  }
  await openSignedIn(page, account, '/dig');
  await button(page, '9').tap();
  await button(page, '1 left in ground').tap();
  await expect(countRow(page, 'Ember')).toContainText('9 tubers');

  await page.goto('/cuttings');
  await button(page, 'New round').tap();
  await button(page, /Ember/).tap();
  await page.getByLabel('Taken', { exact: true }).waitFor();
  await fillSheet(page, { 'Tubers potted up for 2027': 2 });

  await page.goto(`/plants/${plantId}/stock`);
  await expect(page.getByTestId('stock-stored')).toHaveText('4');
  await button(page, 'Add entry').tap();
  await page.getByRole('radio', { name: 'Potted up' }).tap();
  await page.getByLabel('How many').fill('3');
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toContainText('Choose one');
  await fillSheet(page, { 'The same potting': true });
  await expect(page.getByTestId('stock-stored')).toHaveText('3');
  await expect
    .poll(async () => (await gardenOnServer(server, account)).all('digRecord'))
    .toMatchObject([{ fields: { plantsDug: 2, someInGround: true } }]);
});

test('planting counted clumps asks what they held, and a removal is backdated', async ({
  page,
  server,
  account,
}) => {
  await server.joinGardenPlus(account);
  const plantId = await addRecord(account, 'plant', { label: 'Ember' });
  await addRecord(account, 'digRecord', {
    plantId,
    dugOn: '2025-11-01',
    form: 'wholeClump',
    yieldCount: 12,
    plantsDug: 3,
  });
  await openSignedIn(page, account, '/garden');
  async function selectAllAnd(action: string) {
    await button(page, 'Select plants').tap();
    await button(page, 'Select all').tap();
    await button(page, action).tap();
  }

  await selectAllAnd('Plant');
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio', { name: /^Clump/ }).tap();
  await sheet.getByRole('button', { name: 'Plant', exact: true }).tap();
  await expect(sheet.getByRole('alert')).toContainText('how many tubers');
  await fillSheet(
    page,
    { 'Planted on': '2026-05-10', 'Ember: tubers on the clump': 7 },
    'Plant'
  );

  await selectAllAnd('Remove');
  await sheet.getByLabel('Date', { exact: true }).fill('2026-06-01');
  await sheet.getByRole('button', { name: 'Remove' }).tap();
  await button(page, 'Given away').tap();
  await expect
    .poll(async () => (await gardenOnServer(server, account)).all('stockMove'))
    .toMatchObject([{ fields: { kind: 'given', count: 5, on: '2026-06-01' } }]);
});
