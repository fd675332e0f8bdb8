import {
  sampleSheet,
  sheetForm,
} from '@dahlia/server/sheets/testing/sheetCalls';
import readXlsxFile from 'read-excel-file/node';
import { expect, test } from './support/fixtures';
import { addRecord, gardenOnServer } from './support/garden';
import { chooseSheet } from './support/sheets';
import { openSignedIn } from './support/signIn';

test('a grower previews a sheet, answers its questions, imports it and undoes that', async ({
  page,
  server,
  account,
}) => {
  await server.joinGardenPlus(account);
  await openSignedIn(page, account, '/import');
  await chooseSheet(page, Buffer.from([0xff, 0xd8, 0xff, 0]));
  await expect(page.getByText('This file is not a spreadsheet')).toBeVisible();

  await chooseSheet(
    page,
    'Name,Planted,Tubers,First bloom\nCornell Bronze,5/6/25,3,\nOld Red,1/6/25,2,soon'
  );
  await expect(page.getByText('"soon" is not a full date')).toBeVisible();
  await page.getByRole('radio', { name: 'June 5' }).click();
  await page
    .getByRole('combobox', { name: 'Tubers' })
    .selectOption({ label: 'Tubers dug' });
  await page.getByRole('checkbox', { name: /Cornell Bronze/ }).click();
  await expect(
    page.getByText('Adds 2 plants, 2 plantings, 2 digs')
  ).toBeVisible();
  await page.getByRole('button', { name: 'Import despite 1 problem' }).click();
  await expect(
    page.getByRole('button', { name: 'See my garden' })
  ).toBeVisible();

  const garden = await gardenOnServer(server, account);
  expect(
    garden
      .all('seasonRecord')
      .map(each => each.fields.plantedOn)
      .sort()
  ).toEqual(['2025-06-01', '2025-06-05']);
  expect(
    garden.all('plant').filter(each => each.fields.varietyId)
  ).toHaveLength(1);

  await page.getByRole('button', { name: 'Undo import' }).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Undo import' })
    .click();
  await expect(page.getByText('Import undone')).toBeVisible();
  expect((await gardenOnServer(server, account)).count('plant')).toBe(0);
});

test('acceptance check 11: a member exports one row per plant per season', async ({
  page,
  server,
  account,
}) => {
  await server.joinGardenPlus(account);
  await account.post('/import', sheetForm(sampleSheet('by-season.csv')));
  await addRecord(account, 'plant', { label: 'Never planted' });
  await openSignedIn(page, account, '/export');
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export my garden' }).click();
  const download = await downloading;

  expect(download.suggestedFilename()).toBe('dahlia-garden-2026-10-15.xlsx');
  const [first] = await readXlsxFile(await download.path());
  expect(first?.data.map(row => row.slice(0, 2))).toEqual([
    ['Name', 'Season'],
    ['25-003', 2025],
    ['Café au Lait', 2024],
    ['Café au Lait', 2025],
    ['Cornel Bronze', 2025],
    ["Grandma's Red", 2025],
    ['Never planted', null],
  ]);
});
