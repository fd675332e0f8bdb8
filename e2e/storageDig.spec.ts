import { randomUUID } from 'node:crypto';
import { add } from '@dahlia/domain/sync/edit';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { gardenOnServer, saveChanges } from './support/garden';
import { goOffline, goOnline, openSignedIn } from './support/signIn';
import { button, countRow, enterCount, fillSheet } from './support/storage';
import { countTaps } from './support/taps';

const nameOf = index => `Dahlia ${String(index + 1).padStart(2, '0')}`;

async function growPlants(server, account, count) {
  await server.joinGardenPlus(account);
  const ids = Array.from({ length: count }, () => randomUUID());
  await saveChanges(
    account,
    ...ids.flatMap((plantId, index) => [
      add('plant', plantId, { label: nameOf(index) }),
      add('seasonRecord', randomUUID(), {
        plantId,
        plantedOn: '2026-05-10',
        startCount: 2,
        fromStore: false,
      }),
    ])
  );
  return async () => {
    const digs = (await gardenOnServer(server, account)).all('digRecord');
    return ids.map(id => digs.find(dig => dig.fields.plantId === id)?.fields);
  };
}

test('30 varieties are dug offline with a number and a tap each, through a killed page', async ({
  page,
  server,
  account,
}) => {
  test.slow();
  const digsOnServer = await growPlants(server, account, 30);
  const counts = Array.from({ length: 30 }, (_, index) => (index * 7) % 10);
  await openSignedIn(page, account, '/dig');
  await expect(page.getByText('0 of 30 dug')).toBeVisible();
  await goOffline(page);

  const setUp = await countTaps(page, async () => {
    await button(page, /Change$/).tap();
    await button(page, 'Vermiculite').tap();
    await page.getByLabel('Place', { exact: true }).tap();
    await fillSheet(page, { Place: 'Box 3' }, 'Done');
  });
  // Two more open the Garden tab and its Dig log.
  expect(setUp).toBeLessThanOrEqual(4);
  const taps = await countTaps(page, async () => {
    for (const count of counts.slice(0, 15)) await enterCount(page, count);
  });
  expect(taps).toBe(30);
  await expect(page.getByText('15 of 30 dug')).toBeVisible();

  const phone = page.context();
  await page.close();
  const reopened = await phone.newPage();
  await reopened.goto('/dig');
  await expect(reopened.getByTestId('count-current')).toHaveText(nameOf(15));
  await expect(countRow(reopened, nameOf(15))).toBeInViewport();

  // All in one turn of the page: faster than any render or save.
  const keys = [];
  for (const name of [...'0123456789', 'Skip'])
    keys.push(await button(reopened, name).elementHandle());
  await reopened.evaluate(
    ([keys, counts]) => {
      for (const count of counts) {
        keys[count].click();
        keys.at(-1).click();
      }
    },
    [keys, counts.slice(15)]
  );
  await expect(reopened.getByText('30 of 30 dug')).toBeVisible();

  await goOnline(reopened);
  await expect.poll(digsOnServer, { timeout: 20_000 }).toMatchObject(
    counts.map(yieldCount => ({
      yieldCount,
      plantsDug: 2,
      year: 2026,
      packing: 'Vermiculite',
      location: 'Box 3',
    }))
  );
});

test('a number stays with its row, then clumps are divided and the store checked', async ({
  page,
  server,
  account,
}) => {
  test.slow();
  const digsOnServer = await growPlants(server, account, 60);
  await openSignedIn(page, account, '/dig');
  await button(page, 'Find a plant').tap();
  await expectAccessible(page);
  const search = page.getByRole('searchbox');
  await search.fill('dahlia 41');
  await button(page, '7').tap();
  await search.fill('dahlia 12');
  await enterCount(page, 4);
  await button(page, 'End the search').tap();
  await countRow(page, nameOf(12)).hover();
  await page.mouse.wheel(0, 5000);
  await expect(countRow(page, nameOf(59))).toBeVisible();
  await page.mouse.wheel(0, -5000);
  await countRow(page, nameOf(0)).tap();

  await page.keyboard.type('129');
  await page.keyboard.press('Backspace');
  await page.keyboard.press('Enter');
  await enterCount(page, 99);
  await button(page, 'Undo the last entry').tap();
  await expect(page.getByTestId('count-current')).toHaveText(nameOf(1));
  await button(page, '2 clumps, uncounted').tap();
  await button(page, 'Leave in ground').tap();
  await expect(countRow(page, nameOf(2))).toContainText('Left in ground');
  const counted = async () =>
    Object.entries(await digsOnServer()).flatMap(([index, dig]) =>
      dig ? [[Number(index), dig.yieldCount]] : []
    );
  await expect.poll(counted).toEqual([
    [0, 12],
    [1, null],
    [11, 4],
    [40, 7],
  ]);

  await button(page, 'Divide clumps').tap();
  await enterCount(page, 9);
  await expect(page.getByText('1 of 1 divided')).toBeVisible();

  await page.goto('/storage');
  await expect(page.getByTestId('stock-stored')).toHaveText('32');
  await expectAccessible(page);
  await page.getByRole('radio', { name: /By place/ }).tap();
  await button(page, /Not checked yet/).tap();
  await button(page, 'Check this place').tap();
  // A loss that is called off must not become a recount on leaving the row.
  await enterCount(page, 3, 'Lost 3');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Close' })
    .first()
    .tap();
  await button(page, 'Still 12').tap();
  await enterCount(page, 8, 'Found 8');
  await enterCount(page, 2, 'Lost 2');
  await button(page, 'Rot').tap();
  await button(page, 'Still 7').tap();
  await expect(page.getByText('4 of 4 checked')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(page.getByText('29 tubers · Checked Oct 15')).toBeVisible();
});

test('someone who starts in midwinter joins, and counts what they have', async ({
  page,
  account,
}) => {
  await saveChanges(account, add('plant', randomUUID(), { label: 'Ember' }));
  await openSignedIn(page, account, '/storage');
  await button(page, 'Upgrade to Garden+').tap();
  await button(page, /Join Garden\+/).tap();
  await button(page, 'Count what I have').tap();
  // Leaving without Next loses nothing.
  await enterCount(page, 11, 'Back');
  await expect(page.getByTestId('stock-stored')).toHaveText('11');
});
