import { Refusal } from '@dahlia/domain/common/refusal';
import { RECORD_TYPES } from '@dahlia/domain/records/record';
import { undoOf } from '@dahlia/domain/sync/undo';
import { Chance } from '@dahlia/server/sample/chance';
import { startNewEpoch } from '@dahlia/server/sync/cursor';
import { loadGarden } from '@dahlia/server/sync/queries';
import {
  appliedEdits,
  gardens,
  recordLinks,
  records,
} from '@dahlia/server/sync/tables';
import { startTestApi } from '@dahlia/server/testing/testApi';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { randomChanges } from './randomChanges';
import { Fault, SimulatedPhone } from './simulatedPhone';

const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 6);
const STEPS = 120;
const RULES = { today: '2026-10-15', isMember: true };

const api = await startTestApi();
afterAll(api.close);

const contentsOf = garden =>
  Object.fromEntries(
    RECORD_TYPES.flatMap(type => garden.all(type)).map(record => [
      record.id,
      record,
    ])
  );

function expected(error) {
  if (!(error instanceof Fault || error instanceof Refusal)) throw error;
}

/** Takes a backup of one garden, and gives the function that restores it. */
async function backUp(ownerId) {
  const tables = [gardens, records, recordLinks, appliedEdits];
  const saved = [];
  for (const table of tables)
    saved.push(
      await api.db.select().from(table).where(eq(table.ownerId, ownerId))
    );
  return async () => {
    for (const [index, table] of tables.entries()) {
      await api.db.delete(table).where(eq(table.ownerId, ownerId));
      if (saved[index].length > 0)
        await api.db.insert(table).values(saved[index]);
    }
    await startNewEpoch(api.db);
  };
}

test.each(Array.from({ length: SEEDS }, (_, index) => index + 1))(
  'three phones converge and lose no edit, with seed %i',
  async seed => {
    const chance = new Chance(seed);
    const account = await api.joinGardenPlus(await api.signIn());
    const phones = [0, 3_600_000, -600_000].map(clockError =>
      Object.assign(new SimulatedPhone(api, account, chance), {
        clockError,
        faultRate: 8,
      })
    );
    const saved = new Set();
    const lastRevisions = new Map();
    let restore;

    async function save(phone, changesOf) {
      const build = garden => ({ label: '', changes: changesOf(garden) });
      lastRevisions.set(phone, await phone.replica.save(build, RULES));
      for (const { edit } of waitingOn(phone)) saved.add(edit.id);
    }

    for (let step = 0; step < STEPS; step++) {
      api.clock.advance(chance.between(0, 2_000));
      if (step === 40) restore = await backUp(account.user.id);
      if (step === 80 && seed % 2 === 0) await restore();
      const phone = chance.oneOf(phones);
      const [held] = phone.replica.held;
      const edit = () => save(phone, garden => randomChanges(garden, chance));
      const actions = [
        ...[edit, edit, edit, edit],
        () =>
          save(phone, garden => undoOf(garden, lastRevisions.get(phone) ?? [])),
        () => phone.sync(),
        () =>
          Promise.all([phone.sync().catch(expected), edit().catch(expected)]),
        () => phone.restart(),
        async () => held && phone.replica.retry(held),
      ];
      await chance.oneOf(actions)().catch(expected);
    }

    for (const phone of phones) phone.faultRate = 0;
    for (const phone of [...phones, ...phones]) await phone.sync();
    const onServer = contentsOf(await loadGarden(api.db, account.user.id));
    for (const phone of phones) {
      expect(phone.replica.ready).toEqual([]);
      expect(contentsOf(phone.replica.garden)).toEqual(onServer);
      await phone.restart();
      expect(contentsOf(phone.replica.garden)).toEqual(onServer);
    }

    const applied = await api.db
      .select()
      .from(appliedEdits)
      .where(eq(appliedEdits.ownerId, account.user.id));
    const inView = phones.flatMap(waitingOn).map(({ edit }) => edit);
    const accountedFor = new Set([...applied, ...inView].map(({ id }) => id));
    expect(saved.size).toBeGreaterThan(20);
    expect([...saved].filter(id => !accountedFor.has(id))).toEqual([]);
  }
);

const waitingOn = ({ replica }) => [
  ...replica.ready,
  ...replica.held.flatMap(({ entry, dependents }) => [entry, ...dependents]),
];
