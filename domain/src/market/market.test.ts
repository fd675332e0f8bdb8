import fc from 'fast-check';
import { expect, test } from 'vitest';
import { amountsOf, feeOf, formatMoney, priceText, readPrice } from './money';
import { allows, ORDER_STATUSES, statusAfter } from './orderMachine';

test('the fee is 7% of the items, rounded half up, and spares shipping', () => {
  expect([1, 7, 8, 50, 150, 1000].map(feeOf)).toEqual([0, 0, 1, 4, 11, 70]);
  expect(amountsOf({ priceCents: 1000, shippingCents: 850 }, 3)).toEqual({
    totalCents: 3850,
    feeCents: 210,
    payoutCents: 3640,
  });
});

test.each([
  ['12,50', 1250],
  ['12.5', 1250],
  [' $ 12 ', 1200],
  ['.99', 99],
  ['12.', 1200],
  ['19.99', 1999],
  ['1,000', 100_000],
  ['1,000.00', 100_000],
  ['', null],
  ['12.505', NaN],
  ['0,500', NaN],
  ['1,000,50', NaN],
  ['-3', NaN],
  ['1e3', NaN],
  ['$', NaN],
  ['.', NaN],
])('the price "%s" is %s cents', (typed, cents) => {
  expect(readPrice(typed)).toBe(cents);
});

test('any amount that is shown reads back the same', () => {
  fc.assert(
    fc.property(fc.nat(100_000_000), cents => {
      expect(readPrice(priceText(cents))).toBe(cents);
      expect(readPrice(formatMoney(cents))).toBe(cents);
    }),
    { seed: 8 }
  );
});

test('nobody can move an order once its money is promised', () => {
  const open = ORDER_STATUSES.filter(status =>
    ['cancel', 'ship', 'receive', 'dispute', 'refund', 'release'].some(event =>
      ['buyer', 'seller', 'moderator'].some(by =>
        allows({ status, shippedAt: null }, event, by)
      )
    )
  );
  expect(open).toEqual(['paid', 'shipped', 'disputed']);
});

test('releasing an order that never shipped does not pay the seller', () => {
  const order = { status: 'disputed', shippedAt: null };
  expect(statusAfter(order, 'release', 'moderator')).toBe('paid');
  expect(() => statusAfter(order, 'release', 'seller')).toThrow('moderator');
});
