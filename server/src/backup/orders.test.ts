import { randomUUID } from 'node:crypto';
import { add } from '@dahlia/domain/sync/edit';
import { expect, test } from 'vitest';
import { settleDue } from '../market/settle';
import { DAY_MS, MINUTE_MS } from '../platform/clock';
import { saveChanges } from '../testing/testEdits';
import {
  bodyOf,
  buy,
  list,
  order,
  setUpPayouts,
  standInOf,
} from '../testing/testMarket';
import { backUp } from './backUp';
import { restore } from './restore';
import { scratchApi, scratchFile } from './testing/backupTools';

async function openShop() {
  const errors = [];
  const api = await scratchApi({
    log: { info() {}, error: text => errors.push(text) },
  });
  const { services } = api;
  const [seller, buyer, moderator] = [
    await api.joinGardenPlus(await api.signIn()),
    await api.signIn(),
    await api.makeModerator(await api.signIn()),
  ];
  await setUpPayouts(services, seller);
  const plantId = randomUUID();
  await saveChanges(
    seller,
    add('plant', plantId, { label: 'Ember' }),
    add('digRecord', randomUUID(), {
      plantId,
      dugOn: '2026-10-10',
      yieldCount: 30,
      form: 'divided',
    })
  );
  const listing = await list(seller, { quantity: 20, plantId });
  const file = scratchFile();

  const steps = {
    ship: id => seller.post(`/orders/${id}/ship`),
    cancel: id => buyer.post(`/orders/${id}/cancel`),
    receive: id => buyer.post(`/orders/${id}/receive`),
    dispute: id => buyer.post(`/orders/${id}/dispute`),
    refund: id =>
      moderator.post(`/moderation/dispute/${id}`, { decision: 'refund' }),
  };
  return {
    ...{ api, errors, seller, buyer, moderator, listing, plantId, steps },
    standIn: standInOf(services),
    buy: () => buy(services, buyer, listing),
    async take({ id }, ...names) {
      for (const name of names) {
        const reply = await steps[name](id);
        expect(reply.statusCode, reply.body).toBeLessThan(300);
      }
    },
    read: ({ id }) => bodyOf(buyer.get(`/orders/${id}`)),
    backUp: () => backUp(services, file),
    async restore() {
      await restore(services, file, { replace: true });
      for (const account of [seller, buyer, moderator])
        Object.assign(account, await api.signIn(account.user.email));
    },
  };
}

test('money that moved after the backup does not move again', async () => {
  const shop = await openShop();
  const { api, standIn } = shop;
  // Steps before the backup, steps after it, and where the order must end.
  const stories = [
    [[], ['ship', 'receive'], 'released'],
    [[], ['cancel'], 'refunded'],
    [['ship'], ['receive'], 'released'],
    [['ship'], ['dispute', 'refund'], 'refunded'],
    [['ship', 'dispute'], ['refund'], 'refunded'],
    [['ship', 'receive'], [], 'released'],
    [['ship'], [], 'released'],
    [[], [], 'paid'],
  ];
  const orders = [];
  for (const [before] of stories) {
    orders.push(await shop.buy());
    await shop.take(orders.at(-1), ...before);
  }
  orders.push(await bodyOf(order(shop.buyer, shop.listing)));
  stories.push([[], ['ship', 'receive'], 'released']);
  await shop.backUp();
  await standIn.pay(orders.at(-1).paymentRef);
  for (const [index, [, after]] of stories.entries())
    await shop.take(orders[index], ...after);

  // By now the processor has dropped its idempotency keys, and protection is over.
  api.clock.advance(15 * DAY_MS);
  standIn.ledger.replies = {};
  await shop.restore();
  const moved = structuredClone([
    standIn.ledger.transfers,
    standIn.ledger.refunds,
  ]);
  expect((await shop.steps.cancel(orders[0].id)).json().message).toMatch(
    'being checked'
  );

  standIn.faultFor = () => 'refuse';
  await api.sweep('orders');
  expect((await shop.steps.receive(orders[3].id)).statusCode).toBe(409);
  standIn.faultFor = undefined;
  api.clock.advance(5 * MINUTE_MS);
  await api.sweep('orders');
  expect([standIn.ledger.transfers, standIn.ledger.refunds]).toEqual(moved);
  const asked = (await api.mailTo(shop.buyer.user.email)).filter(
    ({ subject }) => subject.startsWith('Please check this order')
  );
  expect(asked).toHaveLength(2);

  api.clock.advance(7 * DAY_MS);
  await api.sweep('orders');
  for (const [index, [, , status]] of stories.entries()) {
    const { id, paymentRef } = orders[index];
    const on = rows =>
      rows.filter(row => row.charge === standIn.session(paymentRef).charge)
        .length;
    expect({
      status: (await shop.read({ id })).status,
      transfers: on(standIn.ledger.transfers),
      refunds: on(standIn.ledger.refunds),
    }).toEqual({
      status,
      transfers: Number(status === 'released'),
      refunds: Number(status === 'refunded'),
    });
  }
  // Seven were shipped, and the canceled one is for sale again.
  expect(
    await bodyOf(shop.seller.get(`/plants/${shop.plantId}/stock`))
  ).toMatchObject({ tubers: 23, listed: 13 });
});

test('a dispute or chargeback that the backup lacks can still hold the money', async () => {
  const shop = await openShop();
  const [disputed, chargedBack] = [await shop.buy(), await shop.buy()];
  await shop.take(disputed, 'ship');
  await shop.backUp();
  await shop.take(disputed, 'dispute');
  await shop.standIn.chargeBack(chargedBack.paymentRef, 'needs_response');

  shop.api.clock.advance(15 * DAY_MS);
  await shop.restore();
  await shop.api.sweep('orders');
  await shop.take(disputed, 'dispute');
  expect((await shop.read(chargedBack)).status).toBe('disputed');
  expect(shop.standIn.ledger.transfers).toEqual([]);
});

test('the operator hears once of payments for orders that the backup lacks', async () => {
  const shop = await openShop();
  const { api, standIn } = shop;
  const known = await shop.buy();
  await shop.backUp();
  api.clock.advance(MINUTE_MS);
  const [held, paidOut, refunded] = [
    await shop.buy(),
    await shop.buy(),
    await shop.buy(),
  ];
  await shop.take(paidOut, 'ship', 'receive');
  await shop.take(refunded, 'cancel');
  const unpaid = await bodyOf(order(shop.buyer, shop.listing));
  // More than a page of what the operator sells elsewhere.
  for (let n = 0; n < 120; n++)
    standIn.ledger.sessions.push({
      ...standIn.session(held.paymentRef),
      ...{
        id: `cs_${n}`,
        client_reference_id: `invoice-${n}`,
        charge: `ch_${n}`,
      },
    });

  await shop.restore();
  const fresh = await bodyOf(order(shop.buyer, shop.listing, 2));
  standIn.faultFor = () => 'refuse';
  await expect(api.sweep('payments')).rejects.toThrow();
  standIn.faultFor = undefined;
  await api.sweep('payments', 'payments');

  expect(shop.errors).toHaveLength(1);
  expect(shop.errors[0].match(/order \S+: .*/g)).toEqual([
    `order ${refunded.id}: the buyer has been refunded.`,
    `order ${paidOut.id}: the seller has been paid.`,
    `order ${held.id}: STILL HELD: refund the buyer, or pay the seller.`,
  ]);
  expect(shop.errors[0]).not.toContain(known.id);
  const mailed = await api.mailTo(shop.moderator.user.email);
  expect(
    mailed.filter(({ subject }) => subject.startsWith('Payments for'))
  ).toHaveLength(1);
  expect(standIn.session(unpaid.paymentRef).status).toBe('expired');
  expect(standIn.session(fresh.paymentRef).status).toBe('open');
});

test('a charge that was refunded by hand is never paid out', async () => {
  const shop = await openShop();
  const sold = await shop.buy();
  const { charge, amount_total: amount } = shop.standIn.session(
    sold.paymentRef
  );
  await shop.take(sold, 'ship');
  shop.standIn.ledger.refunds.push({
    id: 're_1',
    charge,
    amount,
    status: 'succeeded',
  });
  await shop.take(sold, 'receive');
  shop.api.clock.advance(DAY_MS);
  await shop.api.sweep('orders');
  expect((await shop.read(sold)).status).toBe('refunded');
  expect(shop.standIn.ledger).toMatchObject({
    transfers: [],
    refunds: [{ id: 're_1' }],
  });
});

test('an account that came back for its orders outlives the next restore', async () => {
  const shop = await openShop();
  const { api, buyer } = shop;
  const { id } = buyer.user;
  const bought = await shop.buy();
  await shop.backUp();
  await shop.take(bought, 'cancel');
  await settleDue(api.services);
  expect((await buyer.delete('/me')).statusCode).toBeLessThan(300);
  await shop.restore();
  expect(buyer.user.id).toBe(id);

  await settleDue(api.services);
  await saveChanges(buyer, add('plant', randomUUID(), { label: 'Since' }));
  const file = scratchFile();
  await backUp(api.services, file);
  const { contents } = await restore(api.services, file, { replace: true });
  expect(contents.accounts).toBe(3);
});
