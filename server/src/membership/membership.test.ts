import { expect, onTestFinished, test } from 'vitest';
import { users } from '../accounts/tables';
import { startTestApi } from '../testing/testApi';
import { PRODUCTION } from '../testing/testServices';

const receipt = { store: 'local', receipt: 'anything' };

test('a local receipt gives its sender a year', async () => {
  const api = await startTestApi();
  onTestFinished(api.close);
  const [buyer, other] = [await api.signIn(), await api.signIn()];
  expect(
    (await buyer.post('/membership/receipt', receipt)).json()
  ).toMatchObject({
    isMember: true,
    memberUntil: '2027-10-15T16:00:00.000Z',
  });
  expect((await other.get('/me')).json().isMember).toBe(false);
  expect(
    (await other.post('/membership/receipt', { ...receipt, store: 'apple' }))
      .statusCode
  ).toBe(422);

  api.clock.set('2027-10-16T00:00:00Z');
  expect((await api.signIn(buyer.user.email)).user.isMember).toBe(false);
});

test('in production a local membership cannot be bought, and counts for nothing', async () => {
  const api = await startTestApi({ env: PRODUCTION });
  onTestFinished(api.close);
  const account = await api.signIn();
  expect((await account.post('/membership/receipt', receipt)).json().code).toBe(
    'store_not_set_up'
  );

  await api.db
    .update(users)
    .set({ memberUntil: new Date('2030-01-01'), memberStore: 'local' });
  expect((await account.get('/me')).json()).toMatchObject({
    isMember: false,
    memberUntil: null,
  });
});
