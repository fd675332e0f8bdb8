import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { photosOf, plantStatus } from '../garden/plantFacts';
import { byName, plantSummaries, searchPlants } from '../garden/plantSummaries';
import { linkedTo } from '../records/view';
import { remove, update } from '../sync/edit';
import { undoOf } from '../sync/undo';
import { BreedersGarden } from '../testing/breedersGarden';
import { deleteSeedling, editSeedling } from './editSeedlings';
import { growOn } from './growOn';
import { judge, nextToJudge, startOfWalk, walkOf } from './judging';
import { crossesOf, crossName } from './parents';
import {
  broodOf,
  SeedlingSummary,
  seedlingSummaries,
} from './seedlingSummaries';
import { verdictOf, verdictsOf } from './verdicts';

let garden, cross, seedling;
beforeEach(() => {
  garden = new BreedersGarden();
  cross = garden.cross(garden.plant('A'), garden.plant('B'));
  seedling = garden.seedling(cross, '26-014');
});
const give = (verdict, to = seedling, reasons?) =>
  garden.edit(...judge(garden, to, verdict, garden.moment, reasons));
function promote(which = seedling) {
  const { plantId, changes } = growOn(garden, which, garden.moment);
  garden.edit(...changes);
  return garden.lookUp(plantId);
}
const photo = fields =>
  garden.add('photo', { takenAt: '2026-08-01T00:00:00Z', ...fields });

describe('verdicts', () => {
  it('keeps the history, and the latest day decides', () => {
    give('cull', seedling, ['Weak stems']);
    garden.add('verdict', {
      seedlingId: seedling.id,
      on: '2025-09-01',
      verdict: 'keep',
    });
    expect(verdictOf(garden, seedling)).toBe('cull');
    expect(
      verdictsOf(garden, seedling.id).map(each => each.fields)
    ).toMatchObject([
      { verdict: 'cull', reasons: ['Weak stems'] },
      { verdict: 'keep' },
    ]);
    expect(broodOf(garden, cross.id)).toMatchObject([{ verdict: 'cull' }]);
  });

  it('corrects a verdict of the same day, and drops its reasons', () => {
    give('cull', seedling, ['Weak stems']);
    give('keep');
    expect(verdictsOf(garden, seedling.id)).toMatchObject([
      { fields: { verdict: 'keep', reasons: [] } },
    ]);
  });

  it('culls its plant, and brings it back with an undo or a change of mind', () => {
    const plant = promote();
    const status = () =>
      plantStatus(garden, garden.latest(plant), '2026-12-01');
    const culled = give('cull');
    expect(status()).toBe('culled');
    garden.edit(...undoOf(garden, culled));
    expect(status()).toBe('growing');
    give('cull');
    give('watch');
    expect(status()).toBe('growing');
  });

  it('walks past those judged today, and resumes where it stopped', () => {
    const [second, third] = ['26-015', '26-016'].map(code =>
      garden.seedling(cross, code)
    );
    give('cull', second);
    const walk = today => walkOf(seedlingSummaries(garden), 2026, today);
    const today = '2026-12-01';
    expect(nextToJudge(walk(today), 0, today).id).toBe(third.id);
    expect(nextToJudge(walk(today), 2, today).id).toBe(seedling.id);
    expect(startOfWalk(walk(today), today).id).toBe(third.id);
    expect(walk('2026-12-02')).toHaveLength(2);
  });
});

describe('one identity', () => {
  it('makes one plant and one season when two phones promote it', () => {
    const { changes, plantId } = growOn(garden, seedling, garden.moment);
    garden.edit(...changes);
    garden.edit(...changes);
    expect(linkedTo(garden, seedling.id, 'plant')).toHaveLength(1);
    expect(linkedTo(garden, plantId, 'seasonRecord')).toHaveLength(1);
  });

  it('moves its season from seed when its year is corrected', () => {
    const plant = promote();
    garden.edit(...editSeedling(garden, seedling, { year: 2025 }));
    expect(linkedTo(garden, plant.id, 'seasonRecord')).toMatchObject([
      { fields: { year: 2025, startType: 'seed' } },
    ]);
  });

  it('keeps seasons, photos and a child when it is named', () => {
    const child = garden.cross(seedling);
    photo({ seedlingId: seedling.id });
    const plant = promote();
    garden.add('seasonRecord', { plantId: plant.id, year: 2027 });
    photo({ plantId: plant.id });
    photo({ plantId: plant.id });
    garden.edit(...editSeedling(garden, seedling, { name: 'Ember' }));

    expect(photosOf(garden, seedling)).toHaveLength(3);
    expect(linkedTo(garden, plant.id, 'seasonRecord')).toHaveLength(2);
    expect(crossesOf(garden, seedling.id)).toEqual([child]);
    expect(crossName(garden, child)).toBe('Ember × open pollinated');
    for (const typed of ['ember', '26-014']) {
      for (const list of [
        seedlingSummaries(garden),
        plantSummaries(garden, '2026-12-01'),
      ]) {
        expect(searchPlants(list, typed)).toMatchObject([{ name: 'Ember' }]);
      }
    }
  });

  it.each([
    ['a verdict', () => give('cull')],
    ['a plant', () => promote()],
    ['offspring', () => garden.cross(seedling)],
  ])('is not deleted once it has %s', (_, gain) => {
    gain();
    expect(() => garden.edit(...deleteSeedling(garden, seedling))).toThrow(
      'Cull it instead'
    );
  });

  it('leaves its photos in the gallery when it was a mistake', () => {
    const taken = photo({ seedlingId: seedling.id });
    garden.edit(...deleteSeedling(garden, seedling));
    expect(garden.latest(taken)).toMatchObject({
      deleted: false,
      fields: { seedlingId: null },
    });
  });
});

describe('the list of seedlings', () => {
  it('works out only the one that was judged', () => {
    const other = garden.seedling(cross, '26-015');
    const before = seedlingSummaries(garden);
    garden.plant('C');
    expect(seedlingSummaries(garden)).toBe(before);
    give('keep', other);
    const after = seedlingSummaries(garden);
    expect(after[0]).toBe(before[0]);
    expect([before[1].verdict, after[1].verdict]).toEqual(['none', 'keep']);
  });

  it('always equals one made afresh', () => {
    const steps = {
      add: (_, n) => garden.seedling(cross, `26-${n}`),
      keep: one => give('keep', one),
      cull: one => give('cull', one),
      promote,
      recode: (one, n) => garden.edit(update(one, { code: `25-${n}` })),
      label: (one, n) => garden.edit(update(promote(one), { label: `L${n}` })),
      unjudge: one => garden.edit(...verdictsOf(garden, one.id).map(remove)),
      delete: one =>
        garden.referrers(one.id).length || garden.edit(remove(one)),
    };
    const step = fc.tuple(
      fc.constantFrom(...Object.keys(steps)),
      fc.nat(20),
      fc.boolean()
    );
    const shown = ({ id, name, verdict, plantId }) => ({
      id,
      name,
      verdict,
      plantId,
    });
    fc.assert(
      fc.property(fc.array(step, { minLength: 20, maxLength: 60 }), script => {
        garden = new BreedersGarden();
        cross = garden.cross(garden.plant('A'));
        for (const [name, n, looks] of script) {
          const all = garden.all('seedling');
          steps[all.length ? name : 'add'](all[n % all.length], n);
          if (!looks) continue;
          const fresh = garden
            .all('seedling')
            .map(one => new SeedlingSummary(garden, one));
          expect(seedlingSummaries(garden).map(shown)).toEqual(
            fresh.sort(byName).map(shown)
          );
        }
      }),
      { seed: 4, numRuns: 50 }
    );
  });
});
