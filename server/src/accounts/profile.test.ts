import { afterAll, expect, test } from 'vitest';
import { startTestApi } from '../testing/testApi';

const api = await startTestApi();
afterAll(api.close);

test('a grower changes only the fields they send, on their own account', async () => {
  const [grower, other] = [await api.signIn(), await api.signIn()];
  await grower.patch('/me', { displayName: ' Hill Farm ', state: 'or' });
  await grower.patch('/me', { showsGarden: true, role: 'moderator' });

  expect((await grower.patch('/me', {})).json()).toEqual({
    ...grower.user,
    displayName: 'Hill Farm',
    state: 'OR',
    showsGarden: true,
  });
  expect((await other.get('/me')).json()).toEqual(other.user);
  expect((await grower.patch('/me', { state: '' })).json().state).toBe('');
});

test.each([
  [{ state: 'ZZ' }, 'state'],
  [{ displayName: 'Two\nlines' }, 'displayName'],
  [{ displayName: 'x'.repeat(61) }, 'displayName'],
])('%j is refused at its field', async (body, field) => {
  const reply = await (await api.signIn()).patch('/me', body);
  expect([reply.statusCode, reply.json().field]).toEqual([422, field]);
});
