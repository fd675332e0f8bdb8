import { add, update } from '@dahlia/domain/sync/edit';
import { accountService } from '@/services/account.service';
import { newId } from '@/services/ids';
import { currentGarden } from '@/stores/garden/gardenState';
import { saveEdit } from '@/stores/garden/saveEdit';
import { keepSession, loadSession } from '@/stores/signIn';
import { startUp } from '@/stores/startUp';
import { CODE, startFakeApi } from '../support/fakeApi';

jest.mock('@/services/ids', () => ({
  newId: () => jest.requireActual('crypto').randomUUID(),
}));

const server = startFakeApi();
const save = (...changes) => saveEdit({ label: 'Saved', changes });

let stop;
beforeAll(async () => {
  stop = startUp();
  await loadSession();
});
afterAll(() => stop());

it('keeps a planting off the store when a mistyped count is undone', async () => {
  server.answerNormally();
  const { token, user } = await accountService.verify('a@example.com', CODE);
  const memberUntil = '2099-01-01T00:00:00.000Z';
  await keepSession({ token, user: { ...user, memberUntil } });
  const [plantId, digId, planId] = [newId(), newId(), newId()];
  await save(
    add('plant', plantId, { label: 'Cornel' }),
    add('digRecord', digId, {
      plantId,
      year: 2024,
      dugOn: '2024-11-01',
      yieldCount: 10,
    }),
    add('seasonRecord', planId, {
      plantId,
      year: 2025,
      startCount: 3,
      fromStore: false,
    })
  );
  const fieldsOf = id => currentGarden().lookUp(id).fields;
  const typo = await save(
    update(currentGarden().lookUp(digId), { yieldCount: 0 })
  );
  await typo.undo();
  expect(fieldsOf(digId).yieldCount).toBe(10);
  expect(fieldsOf(planId).fromStore).toBe(false);
});
