import { add, update } from '@dahlia/domain/sync/edit';
import { HOUR_MS } from '@dahlia/server/platform/clock';
import { Chance } from '@dahlia/server/sample/chance';
import { afterAll, expect, test } from 'vitest';
import { Fault, SimulatedPhone } from './simulatedPhone';
import { newGrower, startSimulatedServer } from './simulatedServer';

const { api } = await startSimulatedServer();
afterAll(api.close);

test('a slow clock still outranks what a half-stored pull put on show', async () => {
  const chance = new Chance(1);
  const grower = await newGrower(api, true);
  const [desk, slow] = [0, -HOUR_MS].map(clockError =>
    Object.assign(new SimulatedPhone(api, grower, chance), { clockError })
  );
  const plantOn = ({ replica }) => replica.garden.all('plant')[0];
  async function send(phone, change) {
    await phone.replica.save(() => ({ label: '', changes: [change] }), {
      today: '2026-10-15',
      isMember: true,
    });
    await phone.sync();
  }
  await send(desk, add('plant', chance.id(), { label: 'Ember' }));
  await slow.sync();
  api.clock.advance(60_000);
  await send(desk, update(plantOn(desk), { notes: 'First' }));

  // The app dies just after it has stored the record.
  const { store } = slow.ports;
  const { write } = store;
  store.write = async entries => {
    await write(entries);
    if (entries.join().includes('First')) throw new Fault('Killed.');
  };
  await expect(slow.sync()).rejects.toThrow(Fault);
  store.write = write;
  await slow.restart();
  expect(plantOn(slow).fields.notes).toBe('First');

  await send(slow, update(plantOn(slow), { notes: 'Second' }));
  await desk.sync();
  expect(plantOn(desk).fields.notes).toBe('Second');
});
