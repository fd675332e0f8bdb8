import { FREE_LIMITS } from '@dahlia/domain/common/limits';
import { Refusal } from '@dahlia/domain/common/refusal';
import { isGardenLink, linksOf } from '@dahlia/domain/records/links';
import { RECORD_TYPES } from '@dahlia/domain/records/record';
import { undoOf } from '@dahlia/domain/sync/undo';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@dahlia/server/platform/clock';
import { Chance } from '@dahlia/server/sample/chance';
import { loadGarden } from '@dahlia/server/sync/queries';
import { TEST_TIME } from '@dahlia/server/testing/settableClock';
import { pullRecords } from '@dahlia/server/testing/testEdits';
import { afterAll, afterEach, expect, test } from 'vitest';
import { randomChanges } from './randomChanges';
import { Fault, SimulatedPhone } from './simulatedPhone';
import {
  appliedEditIds,
  backUp,
  emptyGardens,
  failOnPoison,
  newGrower,
  startSimulatedServer,
} from './simulatedServer';

// `npm run test:simulation` asks for the long run.
const SEEDS = import.meta.env.MODE === 'long' ? 1_000 : 8;
const STEPS = 150;
const CLOCK_ERRORS = [0, HOUR_MS, -10 * MINUTE_MS, 400 * DAY_MS, -40 * DAY_MS];

const { api, surprises } = await startSimulatedServer();
await failOnPoison(api, true);
afterEach(() => emptyGardens(api));
afterAll(api.close);

const recordsOf = garden => RECORD_TYPES.flatMap(type => garden.all(type));
const contentsOf = garden =>
  Object.fromEntries(recordsOf(garden).map(record => [record.id, record]));

function expected(error) {
  if (!(error instanceof Fault || error instanceof Refusal)) throw error;
}

/** Three phones' day, and what their grower was told and did on purpose. */
async function simulate(seed, { isMember, isRestored }) {
  api.clock.set(TEST_TIME);
  const chance = new Chance(seed);
  const grower = await newGrower(api, isMember);
  const phones = CLOCK_ERRORS.slice(0, 3).map(clockError =>
    Object.assign(new SimulatedPhone(api, grower, chance), {
      clockError,
      faultRate: 8,
    })
  );
  const saved = new Map();
  const everHeld = new Set();
  const discarded = new Set();
  const lastRevisions = new Map();
  let restore;

  async function save(phone, changesOf) {
    const label = chance.id();
    const revisions = await phone.replica.save(
      garden => ({ label, changes: changesOf(garden) }),
      { today: '2026-10-15', isMember }
    );
    lastRevisions.set(phone, revisions);
    const entry = [...phone.replica.ready, ...phone.heldEntries].find(
      each => each.label === label
    );
    if (revisions.length > 0)
      saved.set(entry.edit.id, { ...entry.edit, revisions });
  }

  function discard({ replica }, held) {
    for (const { edit } of [held.entry, ...held.dependents])
      discarded.add(edit.id);
    return replica.discard(held);
  }

  for (let step = 0; step < STEPS; step++) {
    api.clock.advance(chance.between(0, 2_000));
    if (isRestored && step === 50) restore = await backUp(api, grower.id);
    if (isRestored && step === 100) await restore();
    const phone = chance.oneOf(phones);
    const [held] = phone.replica.held;
    const edit = () => save(phone, garden => randomChanges(garden, chance));
    const sync = () => phone.sync();
    const actions = [
      ...[edit, edit, edit, edit, edit, edit, sync, sync],
      () =>
        save(phone, garden => undoOf(garden, lastRevisions.get(phone) ?? [])),
      () => Promise.all([sync().catch(expected), edit().catch(expected)]),
      () => phone.restart(),
      () => phone.echo(),
      async () =>
        held &&
        (chance.percent(25) ? discard(phone, held) : phone.replica.retry(held)),
      async () => {
        phone.clockError = chance.oneOf(CLOCK_ERRORS);
        phone.isFull = chance.percent(20);
        phone.isTokenExpired = chance.percent(20);
      },
    ];
    await chance.oneOf(actions)().catch(expected);
    for (const { edit } of phone.heldEntries) everHeld.add(edit.id);
  }

  for (const phone of phones) phone.recover();
  // A round ends early at an edit that the server fails on, and what one phone
  // sends can free another's edit, so rounds go on until nothing moves.
  for (let round = 0, isCalm = false; round < 30 && !isCalm; round++) {
    isCalm = true;
    for (const phone of phones) {
      const { cursor } = phone.replica;
      const worked = await phone.sync().then(() => true, expected);
      const { ready, cursor: next } = phone.replica;
      if (!worked || ready.length > 0 || next !== cursor) isCalm = false;
      for (const { edit } of phone.heldEntries) everHeld.add(edit.id);
    }
  }
  return { grower, phones, saved, everHeld, discarded };
}

/** A note stands only if no applied edit was made in order to replace it. */
function expectLatestNotes(records, saved, applied, everHeld) {
  const written = [...saved.values()].flatMap(({ id, changes, revisions }) =>
    changes
      .filter(({ type, fields }) => type !== 'plant' && fields?.notes)
      .map(({ id: recordId, fields }) => ({
        id,
        recordId,
        notes: fields.notes,
        replaced: revisions.find(({ after }) => after.id === recordId)?.before
          ?.fields.notes,
      }))
  );
  for (const { id, recordId, replaced } of written) {
    if (!applied.has(id)) continue;
    const { notes } = records.get(recordId).fields;
    const writers = written.filter(each => each.notes === notes);
    // Undo writes a text again, and a retry counts as a new decision.
    if (writers.length === 1 && !everHeld.has(writers[0].id))
      expect(notes, `the edit ${id}`).not.toBe(replaced);
  }
}

test.each(Array.from({ length: SEEDS }, (_, index) => index + 1))(
  'three phones converge and lose no edit, with seed %i',
  async seed => {
    const terms = { isMember: seed % 4 < 2, isRestored: seed % 2 === 0 };
    const { grower, phones, saved, everHeld, discarded } = await simulate(
      seed,
      terms
    );
    expect(surprises.splice(0)).toEqual([]);

    const garden = await loadGarden(api.db, grower.id);
    for (const phone of phones) {
      expect(phone.replica.ready).toEqual([]);
      expect(contentsOf(phone.replica.garden)).toEqual(contentsOf(garden));
      await phone.restart();
      expect(contentsOf(phone.replica.garden)).toEqual(contentsOf(garden));
    }

    const applied = await appliedEditIds(api);
    const inView = phones.flatMap(phone => phone.heldEntries);
    const accountedFor = new Set([
      ...applied,
      ...inView.map(({ edit }) => edit.id),
      ...discarded,
    ]);
    expect(saved.size).toBeGreaterThan(10);
    expect([...saved.keys()].filter(id => !accountedFor.has(id))).toEqual([]);

    const records = await pullRecords(grower.client);
    const edits = [...saved.values()].filter(({ id }) => applied.has(id));
    const changed = edits.flatMap(edit => edit.changes);
    expect(changed.filter(({ id }) => !records.has(id))).toEqual([]);
    if (!terms.isRestored) expectLatestNotes(records, saved, applied, everHeld);

    const links = recordsOf(garden).flatMap(linksOf).filter(isGardenLink);
    expect(links.filter(({ id }) => records.get(id).deleted)).toEqual([]);
    if (!terms.isMember)
      expect(garden.count('seedling')).toBeLessThanOrEqual(
        FREE_LIMITS.seedling
      );
  }
);
