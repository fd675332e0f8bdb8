import { decodeJwt } from 'jose';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { queuedMail } from '../mail/tables';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../platform/clock';
import { startTestApi, type TestApi } from '../testing/testApi';
import { sessions, signInCodes } from './tables';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
});
afterAll(() => api.close());

const ask = (email: string) => api.guest.post('/auth/code', { email });
const verify = (email: string, code: string) =>
  api.guest.post('/auth/verify', { email, code });
const codeFor = async (email: string) => {
  await ask(email);
  return api.mailedCode(email);
};
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

describe('sign-in codes', () => {
  test('open one account however the address is typed', async () => {
    const first = await api.signIn('Rose@Example.com');
    const second = await api.signIn(' rose@EXAMPLE.com ');
    expect(second.user).toEqual(first.user);
    expect(first.user).toMatchObject({
      email: 'rose@example.com',
      displayName: '',
      isMember: false,
    });
    expect((await first.get('/me')).json()).toEqual(first.user);
  });

  test('stand in no reply and no table', async () => {
    const reply = await ask('hidden@example.com');
    const code = await api.mailedCode('hidden@example.com');
    expect(reply.json()).toEqual({});
    expect(await api.db.select().from(queuedMail)).toEqual([]);
    expect(JSON.stringify(await api.db.select().from(signInCodes))).not.toMatch(
      new RegExp(`\\b${code}\\b`)
    );
  });

  test('work once, even when sent twice together', async () => {
    const code = await codeFor('once@example.com');
    const replies = await Promise.all([
      verify('once@example.com', code),
      verify('once@example.com', code),
    ]);
    expect(replies.map(reply => reply.statusCode).sort()).toEqual([200, 422]);
  });

  test('may be pasted with spaces', async () => {
    const code = await codeFor('paste@example.com');
    const reply = await verify(
      'paste@example.com',
      ` ${code.slice(0, 3)} ${code.slice(3)}`
    );
    expect(reply.statusCode).toBe(200);
  });

  test('open only their own address', async () => {
    const code = await codeFor('mine@example.com');
    expect((await verify('theirs@example.com', code)).statusCode).toBe(422);
  });

  test('last ten minutes', async () => {
    const code = await codeFor('slow@example.com');
    api.clock.advance(10 * MINUTE_MS);
    expect((await verify('slow@example.com', code)).json()).toMatchObject({
      code: 'code_expired',
      field: 'code',
    });
  });

  test.each([
    [4, 200],
    [5, 422],
  ])('after %i wrong tries the right code gets %i', async (tries, status) => {
    const email = `tries${tries}@example.com`;
    const code = await codeFor(email);
    const wrong = await Promise.all(
      Array.from({ length: tries }, () => verify(email, otherThan(code)))
    );
    for (const reply of wrong)
      expect([reply.statusCode, reply.json().code]).toEqual([
        422,
        'wrong_code',
      ]);
    expect((await verify(email, code)).statusCode).toBe(status);
  });

  test('are limited to five an hour for an address', async () => {
    const replies = await Promise.all(
      Array.from({ length: 7 }, () => ask('eager@example.com'))
    );
    expect(replies.map(reply => reply.statusCode).sort()).toEqual([
      200, 200, 200, 200, 200, 429, 429,
    ]);
    api.clock.advance(HOUR_MS);
    expect((await ask('eager@example.com')).statusCode).toBe(200);
  });

  test.each([
    'rose',
    'rose@example',
    'a@example.com, b@example.com',
    'a@example.com\nBcc: b@example.com',
  ])('are not sent to %j', async email => {
    const reply = await ask(email);
    expect([reply.statusCode, reply.json().field]).toEqual([422, 'email']);
  });
});

describe('tokens', () => {
  test('last 90 days, and can be renewed before then', async () => {
    const account = await api.signIn();
    expect(decodeJwt(account.token).exp).toBe(
      (api.clock.now().getTime() + 90 * DAY_MS) / 1000
    );
    api.clock.advance(89 * DAY_MS);
    const renewed = api.withToken(
      (await account.post('/auth/renew')).json().token
    );
    expect((await account.get('/me')).statusCode).toBe(200);
    api.clock.advance(2 * DAY_MS);
    await api.sweep();
    expect((await account.get('/me')).statusCode).toBe(401);
    expect((await renewed.get('/me')).statusCode).toBe(200);
    expect(await api.db.$count(sessions)).toBe(1);
    expect(await api.db.$count(signInCodes)).toBe(0);
  });

  test('end at sign-out, on that device alone', async () => {
    const phone = await api.signIn('two@example.com');
    const desk = await api.signIn('two@example.com');
    const renewed = api.withToken(
      (await phone.post('/auth/renew')).json().token
    );
    await renewed.post('/auth/sign-out');
    expect((await renewed.get('/me')).statusCode).toBe(401);
    expect((await phone.post('/auth/renew')).statusCode).toBe(401);
    expect((await desk.get('/me')).statusCode).toBe(200);
  });

  test('are refused when cut short or missing', async () => {
    const { token } = await api.signIn();
    for (const client of [api.guest, api.withToken(token.slice(0, -4))]) {
      const reply = await client.get('/me');
      expect([reply.statusCode, reply.json().code]).toEqual([
        401,
        'sign_in_needed',
      ]);
    }
  });
});
