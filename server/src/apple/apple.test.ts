import { generateKeyPair } from 'jose';
import { afterAll, expect, test } from 'vitest';
import { startStoresStandIn } from '../testing/storesStandIn';
import { startTestApi } from '../testing/testApi';

const apple = await startStoresStandIn(() => api.clock);
const api = await startTestApi({ env: apple.env });
afterAll(() => Promise.all([api.close(), apple.close()]));

async function tokenWith(claims, key?) {
  const { nonce } = (await api.guest.post('/auth/apple/nonce', {})).json();
  const usual = {
    iss: 'https://appleid.apple.com',
    aud: apple.appId,
    exp: api.clock.now().getTime() / 1000 + 600,
    sub: 'stranger',
    email: 'stranger@example.com',
    email_verified: 'true',
    nonce,
  };
  return apple.signAsApple({ ...usual, ...claims }, key);
}
const signIn = (identityToken, more = {}) =>
  api.guest.post('/auth/apple', { identityToken, ...more });

test("while Apple's keys cannot be read, the sign-in is not blamed", async () => {
  apple.isDown = true;
  const reply = await signIn(await tokenWith({}));
  apple.isDown = false;
  expect(reply.json().code).toBe('provider_down');
});

test('a verified address opens its account, and a token works once', async () => {
  const { user } = await api.signIn('bed.one@example.com');
  const token = await tokenWith({ sub: 'one', email: 'Bed.One@example.com' });
  expect(
    (await signIn(token, { name: 'Hill Farm' })).json().user
  ).toMatchObject({ id: user.id, displayName: 'Hill Farm' });
  expect((await signIn(token)).statusCode).toBe(422);

  const again = await signIn(await tokenWith({ sub: 'one', email: undefined }));
  expect(again.json().user.id).toBe(user.id);
});

test.each([
  ['another app', { aud: 'another.app' }],
  ['another issuer', { iss: 'https://dahlias.example' }],
  ['an expired token', { exp: 1 }],
  ['a nonce that we did not issue', { nonce: 'mine' }],
  ['an unverified address', { email_verified: 'false' }],
])('%s is refused with a reason', async (_, claims) => {
  const reply = await signIn(await tokenWith(claims));
  expect([reply.statusCode, reply.json().code]).toEqual([422, 'apple_refused']);
});

test('a token signed by another key is refused', async () => {
  const { privateKey } = await generateKeyPair('RS256');
  expect((await signIn(await tokenWith({}, privateKey))).json().code).toBe(
    'apple_refused'
  );
});

test("deleting the account revokes Apple's token", async () => {
  const identity = await tokenWith({
    sub: 'two',
    email: 'bed.two@example.com',
  });
  const { token } = (
    await signIn(identity, { authorizationCode: 'c2' })
  ).json();
  await api.withToken(token).delete('/me');
  await api.sweep('apple');
  await api.sweep('apple');
  expect(apple.revoked).toEqual(['refresh for c2']);
});
