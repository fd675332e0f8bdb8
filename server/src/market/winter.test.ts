import { randomUUID } from 'node:crypto';
import { add } from '@dahlia/domain/sync/edit';
import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { users } from '../accounts/tables';
import { startTestApi } from '../testing/testApi';
import { saveChanges } from '../testing/testEdits';
import { bodyOf, buy, list } from '../testing/testMarket';
import { decideDispute } from './disputes';

test('one variety through one winter, by the API', async () => {
  const api = await startTestApi();
  onTestFinished(() => api.close());
  const plantId = randomUUID();
  let seller, buyer, listing, sale, today;
  const record = (type, fields) =>
    saveChanges(seller, add(type, randomUUID(), { plantId, ...fields }));
  const dig = fields =>
    record('digRecord', { year: 2025, dugOn: today, ...fields });
  const move = (kind, count, fields) =>
    record('stockMove', { on: today, kind, count, ...fields });
  const plant = (startCount, startType, fromStore) =>
    record('seasonRecord', {
      year: 2026,
      plantedOn: today,
      startCount,
      startType,
      fromStore,
    });
  const stock = () => bodyOf(seller.get(`/plants/${plantId}/stock`));

  // Each row ends with tubers, listed, stored and clumps.
  const winter = [
    [
      '2025-11-01',
      async () => {
        await api.joinGardenPlus(seller);
        await saveChanges(seller, add('plant', plantId, { label: 'Ember' }));
        await dig({ plantsDug: 2, yieldCount: 11 });
      },
      [11, 0, 11, 0],
    ],
    ['2025-11-15', () => dig({ plantsDug: 1, yieldCount: 7 }), [18, 0, 18, 0]],
    [
      '2026-01-09',
      () => dig({ plantsDug: 1, form: 'wholeClump' }),
      [18, 0, 18, 1],
    ],
    ['2026-01-20', () => move('lost', 3, { reason: 'rot' }), [15, 0, 15, 1]],
    [
      '2026-02-01',
      async () => (listing = await list(seller, { plantId, quantity: 6 })),
      [15, 6, 9, 1],
    ],
    [
      '2026-02-10',
      async () => (sale = await buy(api.services, buyer, listing, 2)),
      [15, 6, 9, 1],
    ],
    [
      '2026-02-14',
      async () => {
        const { id } = await buy(api.services, buyer, listing);
        await bodyOf(seller.post(`/orders/${id}/cancel`));
      },
      [15, 6, 9, 1],
    ],
    [
      '2026-03-01',
      () => seller.patch(`/listings/${listing.id}`, { status: 'withdrawn' }),
      [15, 2, 13, 1],
    ],
    [
      '2026-03-05',
      () => move('divided', 1, { unit: 'clump', tubers: 6 }),
      [21, 2, 19, 0],
    ],
    ['2026-03-10', () => move('potted', 1), [20, 2, 18, 0]],
    ['2026-03-20', () => move('given', 3), [17, 2, 15, 0]],
    [
      '2026-04-05',
      () => bodyOf(seller.post(`/orders/${sale.id}/ship`)),
      [15, 0, 15, 0],
    ],
    [
      '2026-04-12',
      async () => {
        await bodyOf(
          buyer.post(`/orders/${sale.id}/dispute`, { reason: 'Frozen' })
        );
        const { user } = await api.makeModerator(await api.signIn());
        const [moderator] = await api.db
          .select()
          .from(users)
          .where(eq(users.id, user.id));
        await decideDispute(api.services, moderator, sale.id, 'refund');
      },
      [15, 0, 15, 0],
    ],
    ['2026-04-20', () => move('recount', 14), [14, 0, 14, 0]],
    [
      '2026-05-15',
      async () => {
        await plant(8, 'tuber', true);
        await plant(5, 'cutting', false);
        await plant(2, 'tuber', false);
      },
      [6, 0, 6, 0],
    ],
    ['2026-06-01', () => move('lost', 6, { reason: 'other' }), [0, 0, 0, 0]],
  ];

  for (const [day, entry, figures] of winter) {
    today = day;
    api.clock.set(`${day}T18:00:00Z`);
    seller = await api.signIn('seller@example.com');
    buyer = await api.signIn('buyer@example.com');
    await entry();
    const { tubers, listed, stored, clumps } = await stock();
    expect([tubers, listed, stored, clumps], day).toEqual(figures);
  }
  expect((await stock()).yieldByYear).toEqual({ 2025: 24 });
});
