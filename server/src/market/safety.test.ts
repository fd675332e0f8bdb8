import { randomUUID } from 'node:crypto';
import { add } from '@dahlia/domain/sync/edit';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startTestApi } from '../testing/testApi';
import { saveChanges } from '../testing/testEdits';
import {
  bodyOf,
  buy,
  list,
  order,
  setUpPayouts,
  standInOf,
} from '../testing/testMarket';
import { uploadPicture } from '../testing/testPictures';
import { voidPracticeOrders } from './practiceOrders';

let api, moderator, seller, buyer;
beforeAll(async () => {
  api = await startTestApi();
  moderator = await api.makeModerator(await api.signIn());
});
afterAll(() => api.close());
beforeEach(async () => {
  seller = await api.signIn();
  buyer = await api.signIn();
});

const codeOf = async call => (await call).statusCode;
const step = (who, { id }, name, body) =>
  bodyOf(who.post(`/orders/${id}/${name}`, body));
const shipped = async listing =>
  step(
    seller,
    await buy(api.services, buyer, listing ?? (await list(seller))),
    'ship'
  );
const waiting = async () => (await bodyOf(moderator.get('/moderation'))).items;
const decide = (who, { kind, id }, decision) =>
  who.post(`/moderation/${kind}/${id}`, { decision });

async function takeDown(kind, targetId) {
  expect(
    await codeOf(buyer.post('/reports', { kind, targetId, reason: 'Spam' }))
  ).toBe(204);
  const [report] = await waiting();
  expect(report.title).toBe(`Reported ${kind}`);
  expect(await codeOf(decide(buyer, report, 'remove'))).toBe(403);
  await bodyOf(decide(moderator, report, 'remove'));
  expect(await waiting()).toEqual([]);
}

test.each([
  ['refund', 'refunded', { refunds: [1000], transfers: [] }],
  ['release', 'released', { refunds: [], transfers: [930] }],
])(
  'a dispute is decided once, by a moderator who is no party: %s',
  async (decision, status, moved) => {
    await setUpPayouts(api.services, seller);
    const sale = await step(buyer, await shipped(), 'dispute', {
      reason: 'Rot',
    });
    const [dispute] = await waiting();
    expect(dispute).toMatchObject({ kind: 'dispute', id: sale.id });
    expect(await codeOf(decide(buyer, dispute, decision))).toBe(403);
    await api.makeModerator(seller);
    expect(await codeOf(decide(seller, dispute, decision))).toBe(403);

    await bodyOf(decide(moderator, dispute, decision));
    for (const again of ['refund', 'release'])
      expect(await codeOf(decide(moderator, dispute, again))).toBe(409);
    expect(await bodyOf(buyer.get(`/orders/${sale.id}`))).toMatchObject({
      status,
      owed: null,
    });
    const standIn = standInOf(api.services);
    const { charge } = standIn.session(sale.paymentRef);
    for (const [kind, amounts] of Object.entries(moved))
      expect(
        standIn.ledger[kind]
          .filter(row => row.charge === charge)
          .map(row => row.amount)
      ).toEqual(amounts);
  }
);

test('an unshipped order stands only once its chargeback is won', async () => {
  const sale = await buy(api.services, buyer, await list(seller));
  const dispute = { kind: 'dispute', id: sale.id };
  async function letStand(status) {
    await standInOf(api.services).chargeBack(sale.paymentRef, status);
    return (await decide(moderator, dispute, 'release')).json().message;
  }
  expect(await letStand('needs_response')).toMatch('has not decided');
  expect(await letStand('lost')).toMatch('can only be refunded');
  expect(await codeOf(seller.post(`/orders/${sale.id}/ship`))).toBe(409);
  await letStand('won');
  expect(await step(seller, sale, 'ship')).toMatchObject({ status: 'shipped' });
});

test('deleting an account drops the reports on it, and no others', async () => {
  await setUpPayouts(api.services, seller);
  const mediaId = await uploadPicture(seller);
  const listing = await list(seller, { photoIds: [mediaId], quantity: 2 });
  const sale = await step(buyer, await shipped(listing), 'receive');
  const { review } = await step(buyer, sale, 'review', {
    stars: 1,
    text: 'Rude',
  });
  const targets = {
    listing: listing.id,
    photo: mediaId,
    storefront: seller.user.id,
    review: review.id,
  };
  for (const [kind, targetId] of Object.entries(targets))
    await moderator.post('/reports', { kind, targetId, reason: 'Spam' });
  expect(await waiting()).toHaveLength(4);
  await buyer.delete('/me');
  expect(await waiting()).toHaveLength(3);
  await seller.delete('/me');
  expect(await waiting()).toEqual([]);
});

test('a listing that was taken down stays down, even when an order restocks it', async () => {
  const varietyId = await api.addVariety('Taken Down');
  const listing = await list(seller, { varietyId, quantity: 2 });
  const path = `/listings/${listing.id}`;
  const sale = await buy(api.services, buyer, listing);
  await takeDown('listing', listing.id);
  await step(buyer, sale, 'cancel');
  expect(await codeOf(seller.patch(path, { status: 'active' }))).toBe(409);
  expect(await codeOf(api.guest.get(path))).toBe(404);
  expect(await bodyOf(api.guest.get(`/varieties/${varietyId}`))).toMatchObject({
    activeListingCount: 0,
  });
});

test('a review that was taken down leaves the rating, and takes no reply', async () => {
  const sale = await step(buyer, await shipped(), 'receive');
  const { review } = await step(buyer, sale, 'review', {
    stars: 1,
    text: 'Rude',
  });
  await takeDown('review', review.id);
  const shop = `/storefronts/${seller.user.id}`;
  expect((await bodyOf(api.guest.get(shop))).reviewCount).toBe(0);
  expect((await bodyOf(api.guest.get(`${shop}/reviews`))).items).toEqual([]);
  expect(
    await codeOf(seller.post(`/reviews/${review.id}/reply`, { text: 'No' }))
  ).toBe(404);
});

test('a storefront that was taken down loses its name, garden and listings', async () => {
  await bodyOf(seller.patch('/me', { displayName: 'Rude', showsGarden: true }));
  const { id } = await list(seller);
  await takeDown('storefront', seller.user.id);
  expect(
    await bodyOf(api.guest.get(`/storefronts/${seller.user.id}`))
  ).toMatchObject({ name: 'A dahlia grower', showsGarden: false });
  expect(await codeOf(api.guest.get(`/listings/${id}`))).toBe(404);
});

test('a Library photo that was taken down is hidden, and is no thumbnail', async () => {
  const path = `/varieties/${await api.addVariety('Pictured')}`;
  await bodyOf(
    seller.post(`${path}/photos`, { mediaId: await uploadPicture(seller) })
  );
  const [photo] = await waiting();
  await bodyOf(decide(moderator, photo, 'approve'));
  const [mediaId] = photo.mediaIds;
  expect((await api.guest.get(path)).body).toContain(mediaId);
  await takeDown('photo', mediaId);
  expect(await codeOf(api.guest.get(`/media/${mediaId}`))).toBe(404);
  expect((await api.guest.get(path)).body).not.toContain(mediaId);
});

test('deleting an account waits for open orders and money owed, and keeps past orders without its details', async () => {
  await bodyOf(buyer.patch('/me', { displayName: 'Shed Grower' }));
  const sale = await shipped();
  const refusal = async who => (await who.delete('/me')).json().message;
  expect(await refusal(buyer)).toMatch('still open');
  await step(buyer, sale, 'receive');
  await step(buyer, sale, 'review', { stars: 5, text: 'From Shed Grower' });
  expect(await refusal(seller)).toMatch('still open');
  await setUpPayouts(api.services, seller);
  await seller.get('/payout-account');

  expect(await codeOf(buyer.delete('/me'))).toBeLessThan(300);
  const kept = await seller.get(`/orders/${sale.id}`);
  expect(kept.json()).toMatchObject({
    buyerId: null,
    address: null,
    payoutCents: 930,
  });
  expect(kept.body).not.toContain('Shed Grower');
  expect(await codeOf(seller.delete('/me'))).toBeLessThan(300);
  expect(await bodyOf(moderator.get(`/orders/${sale.id}`))).toMatchObject({
    sellerId: null,
    status: 'released',
  });
});

test('production gives back, once, the stock that local orders held', async () => {
  await api.joinGardenPlus(seller);
  const plantId = randomUUID();
  await saveChanges(
    seller,
    add('plant', plantId, { label: 'Ember' }),
    add('digRecord', randomUUID(), {
      plantId,
      year: 2026,
      dugOn: '2026-10-10',
      yieldCount: 5,
    })
  );
  const listing = await list(seller, { plantId, quantity: 3 });
  await step(buyer, await buy(api.services, buyer, listing), 'cancel');
  await shipped(listing);
  await buy(api.services, buyer, listing);
  await bodyOf(order(buyer, listing));
  const reread = () => bodyOf(seller.get(`/listings/${listing.id}`));
  await voidPracticeOrders(api.services);
  expect(await reread()).toMatchObject({ status: 'soldOut' });

  const settings = { ...api.services.settings, mode: 'production' };
  await voidPracticeOrders({ ...api.services, settings });
  await voidPracticeOrders({ ...api.services, settings });
  expect(await reread()).toMatchObject({ status: 'active', quantity: 3 });
  expect(await bodyOf(seller.get(`/plants/${plantId}/stock`))).toMatchObject({
    tubers: 5,
    listed: 3,
    stored: 2,
  });
});
