import { randomUUID } from 'node:crypto';
import { add } from '@dahlia/domain/sync/edit';
import { users } from '@dahlia/server/accounts/tables';
import { writeChanges } from '@dahlia/server/sync/push';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { addRecord } from './support/garden';
import { openSignedIn } from './support/signIn';
import { button, fillSheet } from './support/storage';

/** The page shows tubers, listed, stored and clumps as given. */
async function expectCount(page, [tubers, listed, stored, clumps]) {
  for (const [name, figure] of Object.entries({ tubers, listed, stored })) {
    await expect(page.getByTestId(`stock-${name}`)).toHaveText(`${figure}`);
  }
  await expect(page.getByTestId('stock-clumps')).toHaveText(
    clumps ? [new RegExp(`^. ${clumps} clump`)] : []
  );
}

const opening = (page, name) => async fields => {
  await button(page, name).tap();
  await fillSheet(page, fields);
};

test('one variety, one winter', async ({ page, server, account }) => {
  test.slow();
  await server.joinGardenPlus(account);
  const plantId = await addRecord(account, 'plant', { label: 'Ember' });
  await openSignedIn(page, account, `/plants/${plantId}/stock`);
  const dig = fields => opening(page, 'Log a dig')(fields);
  const enter = opening(page, 'Add entry');

  const { db } = server.services;
  const owner = (await db.select().from(users)).find(
    user => user.id === account.user.id
  );
  const ids = {
    listing: randomUUID(),
    order: randomUUID(),
    other: randomUUID(),
  };
  /** What the Market writes: how many a listing or order holds. */
  async function market(claims, shippedOn = null) {
    const changes = Object.entries(claims).map(([name, count]) =>
      add('stockClaim', ids[name], { plantId, count, shippedOn })
    );
    await db.transaction(tx =>
      writeChanges(tx, server.services, owner, changes, { writesClaims: true })
    );
    await page.reload();
  }
  async function plant() {
    const Planted = '2026-05-15';
    await page.goto(`/plants/${plantId}?year=2026`);
    await opening(page, 'Add a planting')({ Planted, 'How many': 8 });
    const another = opening(page, 'Add another');
    await another({ Planted, 'How many': 5, Cutting: true });
    await another({
      Planted,
      'How many': 2,
      Tuber: true,
      Source: 'Club sale',
    });
    await button(page, /See why/).tap();
  }

  const winter = [
    [
      () =>
        dig({ 'Dug on': '2025-11-01', 'Plants dug': 2, 'Tubers counted': 11 }),
      [11, 0, 11, 0],
    ],
    [
      () =>
        dig({ 'Dug on': '2025-11-15', 'Plants dug': 1, 'Tubers counted': 7 }),
      [18, 0, 18, 0],
    ],
    [
      () =>
        dig({ 'Dug on': '2026-01-09', 'Plants dug': 1, 'Whole clump': true }),
      [18, 0, 18, 1],
    ],
    [
      () => enter({ Date: '2026-01-20', 'How many': 3, Rot: true }),
      [15, 0, 15, 1],
    ],
    [() => market({ listing: 6 }), [15, 6, 9, 1]],
    [() => market({ listing: 4, order: 2 }), [15, 6, 9, 1]],
    [() => market({ listing: 3, other: 1 }), [15, 6, 9, 1]],
    [() => market({ listing: 4, other: 0 }), [15, 6, 9, 1]],
    [() => market({ listing: 0 }), [15, 2, 13, 1]],
    [
      () => enter({ Divided: true, Date: '2026-03-05', 'Tubers you got': 6 }),
      [21, 2, 19, 0],
    ],
    [
      () => enter({ 'Potted up': true, Date: '2026-03-10', 'How many': 1 }),
      [20, 2, 18, 0],
    ],
    [
      () => enter({ 'Given away': true, Date: '2026-03-20', 'How many': 3 }),
      [17, 2, 15, 0],
    ],
    // A refund after shipping leaves the claim as it is.
    [() => market({ order: 2 }, '2026-04-05'), [15, 0, 15, 0]],
    [
      () =>
        enter({ Recount: true, Date: '2026-04-20', 'How many are there': 14 }),
      [14, 0, 14, 0],
    ],
    [plant, [6, 0, 6, 0]],
    [
      () =>
        enter({
          Date: '2026-06-01',
          'How many': 6,
          'Composted or other': true,
        }),
      [0, 0, 0, 0],
    ],
  ];
  for (const [act, figures] of winter) {
    await act();
    await expectCount(page, figures);
  }
  await expect(page.getByText('1 fewer than recorded')).toBeVisible();
  await expectAccessible(page);
  await page.goto(`/plants/${plantId}?year=2025`);
  await expect(
    page.getByText('24 tubers · 6.0 per plant, from 4 plants')
  ).toBeVisible();
});

test('entries are corrected and undone, and what does not add up is mended', async ({
  page,
  server,
  account,
}) => {
  test.slow();
  await server.joinGardenPlus(account);
  const plantId = await addRecord(account, 'plant', { label: 'Ember' });
  await addRecord(account, 'digRecord', {
    plantId,
    dugOn: '2025-11-01',
    yieldCount: 10,
  });
  await openSignedIn(page, account, `/plants/${plantId}/stock`);
  const stored = page.getByTestId('stock-stored');
  const enter = opening(page, 'Add entry');

  await button(page, 'Add entry').tap();
  await page.getByLabel('How many').fill('2.5');
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toContainText('Enter a whole number.');
  await fillSheet(page, {
    'Given away': true,
    'How many': 3,
    Date: '2026-03-01',
    Note: 'For the club',
  });
  await expect(stored).toHaveText('7');
  await opening(page, /Gave away 3 tubers/)({ 'How many': 2 });
  await expect(stored).toHaveText('8');
  await button(page, /Gave away 2 tubers.*For the club/).tap();
  await fillSheet(page, {}, 'Undo this entry');
  await expect(stored).toHaveText('10');

  await opening(page, 'Log a dig')({ 'Tubers counted': '1,084' });
  await expect(stored).toHaveText('1,084');
  await button(page, /carry them over/).tap();
  await expect(stored).toHaveText('1,094');
  await enter({ 'How many': 4, Date: '2026-02-01' });
  await expect(stored).toHaveText('1,090');

  await enter({ 'How many': 1092 });
  await button(page, 'I had them: add the missing 2').tap();
  await expect(button(page, /Received 2 tubers/)).toBeVisible();
  await expect(page.getByText('2 short')).toBeHidden();

  await enter({ Recount: true, 'How many are there': 5 });
  await page.goto('/cuttings');
  await button(page, 'New round').tap();
  await button(page, /Ember/).tap();
  await page.getByLabel('Taken', { exact: true }).waitFor();
  await fillSheet(page, {
    Taken: 8,
    Rooted: 6,
    'Tubers potted up for 2027': 1,
  });
  await expect(page.getByText('75% rooted')).toBeVisible();
  await page.goto('/storage');
  await expect(stored).toHaveText('4');
});
