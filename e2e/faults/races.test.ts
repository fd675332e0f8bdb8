import { randomUUID } from 'node:crypto';
import { SIGN_IN } from '@dahlia/domain/accounts/signIn';
import { FREE_LIMITS } from '@dahlia/domain/common/limits';
import { add } from '@dahlia/domain/sync/edit';
import { editOf } from '@dahlia/server/testing/testEdits';
import { ADDRESS, OFFER } from '@dahlia/server/testing/testMarket';
import { pictureForm, plainPicture } from '@dahlia/server/testing/testPictures';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { startCluster } from './cluster';
import { eventually, fetchPicture } from './serverProcess';

const { TEST_DATABASE_URL, TEST_S3_URL } = process.env;

const times = (count, each) =>
  Promise.all(Array.from({ length: count }, (_, turn) => each(turn)));
const statusOf = call =>
  call.then(
    () => 200,
    error => error.status ?? Promise.reject(error)
  );
/** Makes all the calls at once, and counts their replies by status. */
async function race(count, call) {
  const tally = {};
  for (const status of await times(count, turn => statusOf(call(turn))))
    tally[status] = (tally[status] ?? 0) + 1;
  return tally;
}
const save = (client, ...changes) =>
  client.post('/sync/edits', { edits: [editOf(changes)] });

describe.runIf(TEST_DATABASE_URL && TEST_S3_URL)('two API processes', () => {
  let cluster;
  let varietyId;
  beforeAll(async () => {
    cluster = await startCluster(TEST_DATABASE_URL, 2);
    varietyId = (await cluster.caller()(0).get('/varieties')).items[0].id;
  });
  afterEach(() => expect(cluster.errors()).toBe(''));
  afterAll(() => cluster?.close());

  const count = async (from, ...values) =>
    (await cluster.sql.query(`select 1 from ${from}`, values)).rowCount;
  const order = (client, listingId) =>
    client.post('/orders', { listingId, qty: 1, address: ADDRESS });

  test('that start together migrate and load the Library once', async () => {
    const { rows } = await cluster.sql.query(
      'select count(*) = count(distinct hash) as once from drizzle.__drizzle_migrations'
    );
    expect(rows).toEqual([{ once: true }]);
    const guest = cluster.caller();
    const pages = await times(2, turn => guest(turn).get('/varieties'));
    expect(pages[0].count).toBeGreaterThan(100);
    expect(pages[1]).toEqual(pages[0]);
  });

  test.each(['placement', 'seedling'])(
    'keep a free account to its %s limit',
    async type => {
      const grower = await cluster.signIn();
      const [bedId, crossId] = [randomUUID(), randomUUID()];
      const points = [0, 0, 9, 9].map((x, n) => ({ x, y: n % 3 ? 9 : 0 }));
      const another = () =>
        add(
          type,
          randomUUID(),
          type === 'placement'
            ? { bedId, varietyId, x: 1, y: 1 }
            : { crossId, code: randomUUID() }
        );
      await save(
        grower.on(0),
        add('bed', bedId, { name: 'Long bed', points }),
        add('cross', crossId, { seedSource: 'A swap', openPollinated: true }),
        ...Array.from({ length: FREE_LIMITS[type] - 5 }, another)
      );

      const replies = await race(20, turn => save(grower.on(turn), another()));
      expect(replies).toEqual({ 200: 5, 422: 15 });
      expect(
        await count(
          'records where owner_id = $1 and type = $2',
          grower.user.id,
          type
        )
      ).toBe(FREE_LIMITS[type]);
    }
  );

  test('apply an edit that reaches both only once', async () => {
    const grower = await cluster.signIn();
    const edits = [editOf([add('plant', randomUUID(), { label: 'Ember' })])];
    const send = turn => grower.on(turn).post('/sync/edits', { edits });
    expect(await race(10, send)).toEqual({ 200: 10 });
    expect(
      await count('gardens where owner_id = $1 and seq = 1', grower.user.id)
    ).toBe(1);
  });

  test('sell the last tuber once', async () => {
    const [seller, ...buyers] = await times(9, cluster.signIn);
    for (let round = 0; round < 5; round++) {
      const { id } = await seller.on(round).post('/listings', OFFER);
      const replies = await race(8, turn => order(buyers[turn].on(turn), id));
      expect(replies[200]).toBe(1);
      expect(await count('orders where listing_id = $1', id)).toBe(1);
      expect(await seller.on(0).get(`/listings/${id}`)).toMatchObject({
        quantity: 0,
        status: 'soldOut',
      });
    }
  });

  describe('release or refund a payment, and never both,', () => {
    let seller, buyer, moderator;
    beforeAll(async () => {
      [seller, buyer, moderator] = await times(3, cluster.signIn);
      await cluster.sql.query(
        `update users set role = 'moderator' where id = $1`,
        [moderator.user.id]
      );
      const { url } = await seller.on(0).post('/payout-account');
      cluster.processor.onboard(url.split('/').at(-1));
    });

    const act = (who, turn, id, action) =>
      who.on(turn).post(`/orders/${id}/${action}`, {});
    const decide = (turn, id, decision) =>
      moderator.on(turn).post(`/moderation/dispute/${id}`, { decision });

    const RACES = {
      'when moderators disagree': async (id, turn) => {
        await act(seller, turn, id, 'ship');
        await act(buyer, turn, id, 'dispute');
        const decisions = ['release', 'refund', 'refund', 'release'];
        const replies = await race(4, n => decide(turn + n, id, decisions[n]));
        expect(replies).toEqual({ 200: 1, 409: 3 });
      },
      'when a sale is shipped as it is canceled': async (id, turn) => {
        const replies = await race(2, n =>
          act(seller, turn + n, id, ['ship', 'cancel'][n])
        );
        expect(replies).toEqual({ 200: 1, 409: 1 });
        await race(2, n => act(buyer, n, id, 'receive'));
      },
      'when receipt meets a dispute': async (id, turn) => {
        await act(seller, turn, id, 'ship');
        await race(2, n => act(buyer, turn + n, id, ['receive', 'dispute'][n]));
        await statusOf(decide(turn, id, 'refund'));
      },
    };

    test.each(Object.keys(RACES))('%s', async name => {
      const listing = await seller
        .on(0)
        .post('/listings', { ...OFFER, quantity: 6 });
      for (let turn = 0; turn < 6; turn++) {
        const { id, paymentRef } = await order(buyer.on(turn), listing.id);
        await cluster.processor.pay(paymentRef);
        await RACES[name](id, turn);

        await eventually('the money to move', () =>
          count('orders where id = $1 and settlement_ref is not null', id)
        );
        const { charge } = cluster.processor.session(paymentRef);
        const { transfers, refunds } = cluster.processor.ledger;
        const moved = [transfers, refunds].map(rows =>
          rows.filter(row => row.charge === charge).map(row => row.amount)
        );
        const { status } = await buyer.on(turn).get(`/orders/${id}`);
        expect(moved).toEqual(
          status === 'released' ? [[930], []] : [[], [1000]]
        );
      }
    });
  });

  test('send one wishlist mail for listings made on both', async () => {
    const wishers = await times(5, cluster.signIn);
    const sellers = await times(6, cluster.signIn);
    for (const wisher of wishers)
      await save(
        wisher.on(0),
        add('wishlistItem', randomUUID(), { varietyId })
      );

    // Both processes sweep on the same second of the clock.
    await times(6, turn =>
      sellers[turn].on(turn).post('/listings', { ...OFFER, varietyId })
    );
    await eventually(
      'the mail to go',
      async () =>
        !(await count('listings where alert_due')) &&
        !(await count('queued_mail'))
    );
    for (const { user } of wishers)
      expect(
        cluster.mailbox.subjectsTo(user.email).filter(s => /for sale/.test(s))
      ).toHaveLength(1);
  });

  describe('share the limit of', () => {
    const call = (turn, route, body) =>
      cluster.caller()(turn).post(`/auth/${route}`, body);
    async function newCode() {
      const email = `${randomUUID()}@example.com`;
      await call(0, 'code', { email });
      return { email, code: await cluster.codeFor(email) };
    }

    test('codes for one address', async () => {
      const email = `${randomUUID()}@example.com`;
      expect(await race(16, turn => call(turn, 'code', { email }))).toEqual({
        200: SIGN_IN.codesPerHour,
        429: 16 - SIGN_IN.codesPerHour,
      });
    });

    test('tries for one code', async () => {
      const { email, code } = await newCode();
      const wrong = { email, code: code === '000000' ? '111111' : '000000' };
      const messages = await times(16, turn =>
        call(turn, 'verify', wrong).catch(error => error.message)
      );
      expect(messages.filter(text => /wrong_code/.test(text))).toHaveLength(
        SIGN_IN.triesPerCode
      );
      await expect(call(1, 'verify', { email, code })).rejects.toThrow(
        'code_expired'
      );
    });

    test('one use of a code', async () => {
      const right = await newCode();
      expect(await race(8, turn => call(turn, 'verify', right))).toEqual({
        200: 1,
        422: 7,
      });
    });
  });

  test('serve a photo that the other one took in', async () => {
    const [grower, stranger] = await times(2, cluster.signIn);
    const form = pictureForm(await plainPicture().toBuffer());
    const { mediaId } = await grower.on(0).post('/media', form);
    const [first, second] = await Promise.all(
      cluster.urls.map(url => fetchPicture(url, grower.token, mediaId))
    );
    expect(second.headers.get('content-type')).toBe('image/jpeg');
    expect(await second.bytes()).toEqual(await first.bytes());
    const refused = await fetchPicture(
      cluster.urls[1],
      stranger.token,
      mediaId
    );
    expect(refused.status).toBe(404);
  });

  test('end on both a token that was signed out on one', async () => {
    const grower = await cluster.signIn();
    await grower.on(1).get('/me');
    await grower.on(0).post('/auth/sign-out');
    expect(await statusOf(grower.on(1).get('/me'))).toBe(401);
  });
});
