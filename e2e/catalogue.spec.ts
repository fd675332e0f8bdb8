import { randomUUID } from 'node:crypto';
import { add } from '@dahlia/domain/sync/edit';
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import {
  addRecord,
  gardenOnServer,
  saveChanges,
  varietyNamed,
} from './support/garden';
import { goOffline, goOnline, openSignedIn } from './support/signIn';
import { button } from './support/storage';

const shelf = (page: Page, name: string) =>
  page.getByRole('radio', { name: new RegExp(`^${name}`) });
const tiles = (page: Page) => page.getByTestId('garden-tile');
const answer = (page: Page, name: string) =>
  page.getByRole('alertdialog').getByRole('button', { name }).click();

async function choose(page: Page, action: string) {
  await button(page, 'Plant actions').click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}

test('a new grower adds varieties, and a name of their own with no signal', async ({
  page,
  server,
  account,
}) => {
  await openSignedIn(page, account, '/garden');
  await expectAccessible(page);
  await button(page, 'Find it in the Library').click();

  const search = page.getByRole('searchbox', { name: 'Search the Library' });
  await search.fill('cornel');
  await button(page, 'Add Cornel').click();
  await expect(page.getByRole('status')).toContainText('Added Cornel');
  await button(page, 'Add Cornel').click();
  await answer(page, 'Separate stock');
  await expect(page.getByRole('status')).toContainText('Added Cornel (2)');

  await goOffline(page);
  await search.fill('Sue’s pink');
  await expect(page.getByText('The Library needs a connection')).toBeVisible();
  await button(page, 'Add “Sue’s pink” as my own name').click();
  await page.getByRole('checkbox', { name: 'Pink', exact: true }).click();
  await button(page, 'Add to garden').click();
  await expect(page.getByRole('status')).toContainText('Added Sue’s pink');

  await page.goto('/garden');
  await expect(tiles(page)).toHaveCount(3);
  await expectAccessible(page);
  await page.getByRole('searchbox').fill('SUES');
  await expect(tiles(page)).toHaveText([/Sue’s pink/]);
  await expect(shelf(page, 'All')).toHaveText('All1');

  await goOnline(page);
  await tiles(page).click();
  await choose(page, 'Mark as stored');
  await choose(page, 'Link to a Library variety');
  await page.getByRole('dialog').getByRole('searchbox').fill('wizard of oz');
  await page.getByRole('button', { name: /^Wizard of Oz/ }).click();
  await answer(page, 'The Library’s');
  await expect(
    page.getByRole('heading', { name: 'Wizard of Oz', level: 1 })
  ).toBeVisible();

  const { id } = await varietyNamed(server, 'wizard of oz');
  await expect
    .poll(async () => {
      const garden = await gardenOnServer(server, account);
      const [plant] = garden.referrers(id);
      return plant && garden.referrers(plant.id).map(({ fields }) => fields);
    })
    .toMatchObject([{ dugOn: '2026-10-15', yieldCount: null }]);
});

test('two plants are merged, removed with their stock, and brought back', async ({
  page,
  server,
  account,
}) => {
  await server.joinGardenPlus(account);
  const ids = [];
  for (const label of ['Back bed', 'Front bed']) {
    const plantId = await addRecord(account, 'plant', { label });
    const dig = { year: 2026, dugOn: '2026-10-10', yieldCount: 4 };
    await addRecord(account, 'digRecord', { plantId, ...dig });
    ids.push(plantId);
  }
  await openSignedIn(page, account, `/plants/${ids[0]}`);

  await choose(page, 'Merge with another plant');
  await page.getByRole('button', { name: /^Front bed/ }).click();
  await button(page, 'Keep the other name').click();
  const preview = page.getByRole('dialog', { name: 'Merge two plants' });
  await expect(preview).toContainText('Front bed will have');
  await expect(preview).toContainText('8 tubers');
  await button(page, 'Merge').click();
  await expect(page).toHaveURL(new RegExp(ids[1]));

  await choose(page, 'Rename or edit');
  await page.getByRole('textbox', { name: 'Name' }).fill('Ember');
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await choose(page, 'Remove from garden');
  await expect(page.getByRole('alertdialog')).toContainText('8 tubers');
  await page.getByRole('alertdialog').getByRole('button').first().click();

  await expect(shelf(page, 'Gone')).toHaveText('Gone1');
  await button(page, 'Undo').click();
  await expect(tiles(page)).toHaveText([/Ember.*Stored.*8 tubers/]);

  await button(page, 'Select plants').click();
  await tiles(page).click();
  await button(page, 'Remove').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Remove' })
    .click();
  await page.getByRole('alertdialog').getByRole('button').first().click();
  await shelf(page, 'Gone').click();
  await tiles(page).click();
  await choose(page, 'Bring back to the garden');
  await button(page, 'Back').click();
  await shelf(page, 'All').click();
  await expect(tiles(page)).toHaveText([/Ember.*Growing$/]);
});

test('ten plants are planted two days ago in one action', async ({
  page,
  server,
  account,
  clock,
}) => {
  await clock.set('2026-05-16T16:00:00Z');
  await server.joinGardenPlus(account);
  const ids = Array.from({ length: 11 }, () => randomUUID());
  await saveChanges(
    account,
    ...ids.flatMap((plantId, index) => [
      add('plant', plantId, {
        label: `25-${index + 1}`,
        form: index < 10 ? 'ball' : 'cactus',
      }),
      add('digRecord', randomUUID(), {
        plantId,
        year: 2025,
        dugOn: '2025-11-01',
        yieldCount: 5,
      }),
    ])
  );
  const stored = () =>
    Promise.all(
      ids.map(async id => {
        const path = `/plants/${id}/stock`;
        return (await account.get(path, { on: '2026-05-14' })).tubers;
      })
    );

  await openSignedIn(page, account, '/garden');
  await button(page, 'Sort and filter').click();
  await page.getByRole('radio', { name: 'Ball' }).click();
  await button(page, 'Show 10').click();
  await button(page, 'Select plants').click();
  await button(page, 'Select all').click();
  await button(page, 'Plant').click();
  const sheet = page.getByRole('dialog', { name: 'Plant 10 plants' });
  await sheet.getByLabel('Planted on').fill('2026-05-14');
  await sheet.getByRole('button', { name: 'Plant', exact: true }).click();

  await expect(shelf(page, 'Growing')).toHaveText('Growing10');
  await expect(shelf(page, 'Stored')).toHaveText('Stored10');
  await expect.poll(stored).toEqual([...Array(10).fill(4), 5]);
  await button(page, 'Undo').click();
  await expect(shelf(page, 'Growing')).toHaveText('Growing0');
  await expect.poll(stored).toEqual(Array(11).fill(5));
});
