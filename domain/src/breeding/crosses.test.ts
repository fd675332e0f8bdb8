import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { removePlant } from '../garden/changeStatus';
import { searchPlants } from '../garden/plantSummaries';
import { update } from '../sync/edit';
import { BreedersGarden } from '../testing/breedersGarden';
import {
  crossSummaries,
  deleteCross,
  editCross,
  entryOfCross,
} from './crosses';
import { growOn } from './growOn';
import { judge } from './judging';
import { parentChoices } from './parentChoices';
import { parentResults } from './parentResults';
import { crossName, isSelfing, parentOf, parentsOf } from './parents';
import { ancestorsOf, descendantsOf } from './pedigree';
import { seedFiguresOf, stageOf } from './seed';

let garden, a, b;
beforeEach(() => {
  garden = new BreedersGarden();
  [a, b] = ['A', 'B'].map(garden.plant);
});
const asParent = ({ type, id }) => parentOf(garden, { kind: type, id });
function promote(seedling) {
  const { plantId, changes } = growOn(garden, seedling, garden.moment);
  garden.edit(...changes);
  return garden.lookUp(plantId);
}

describe('a cross', () => {
  it('is named seed parent first, and never inherits a father', () => {
    const cross = garden.cross(b, a);
    expect(crossName(garden, cross)).toBe('B × A');
    const before = entryOfCross(cross);
    garden.edit(
      editCross(cross, before, {
        ...before,
        openPollinated: true,
        likelyPollen: 'C',
      })
    );
    expect(crossName(garden, garden.latest(cross))).toBe('B × probably C');
    expect(parentsOf(garden, garden.latest(cross)).pollen).toBeUndefined();
  });

  it('sends only the note when only the note was edited', () => {
    const cross = garden.cross(a, b);
    const before = entryOfCross(cross);
    garden.edit(update(cross, { podCount: 3 }));
    const change = editCross(garden.latest(cross), before, {
      ...before,
      notes: 'Bagged',
    });
    expect(change.fields).toEqual({ notes: 'Bagged' });
  });

  it('is a selfing between plants of one variety, or a seedling and its plant', () => {
    const varietyId = garden.newId();
    const [one, two] = [1, 2].map(() => garden.add('plant', { varietyId }));
    const seedling = garden.seedling(garden.cross(a, b), '26-1');
    const selfed = (seed, pollen) =>
      isSelfing(parentsOf(garden, garden.cross(seed, pollen)));
    expect(selfed(one, two)).toBe(true);
    expect(selfed(seedling, promote(seedling))).toBe(true);
    expect(selfed(a, b)).toBe(false);
  });

  it('adds up its seed and sowings', () => {
    let cross = garden.cross(a, b);
    expect(stageOf(garden, cross)).toBe('crossed');
    garden.edit(update(cross, { podCount: 3, seedCount: 42 }));
    cross = garden.latest(cross);
    garden.add('sowing', { crossId: cross.id, sown: 30, germinated: 24 });
    const later = garden.add('sowing', { crossId: cross.id, sown: 12 });
    expect(seedFiguresOf(garden, cross).germination).toBe(80);
    garden.edit(update(later, { germinated: 7 }));
    expect(seedFiguresOf(garden, cross)).toMatchObject({
      seedsPerPod: 14,
      germination: 74,
      left: 0,
    });
    expect(stageOf(garden, cross)).toBe('sown');
    garden.edit(...deleteCross(garden, cross));
    expect(garden.count('cross')).toBe(0);
  });

  it('still names a parent that has left the garden, and is found by it', () => {
    garden.seedling(garden.cross(a, garden.plant('Café au Lait')), '26-1');
    garden.cross(b);
    garden.edit(removePlant(garden, a, garden.moment));
    expect(searchPlants(crossSummaries(garden), 'cafe')).toMatchObject([
      { name: 'A × Café au Lait' },
    ]);
  });
});

describe('parents', () => {
  it('are offered recent first, each once, and culled ones only to a search', () => {
    const c = garden.plant('C');
    const cross = garden.cross(b);
    const [grown, culled, young] = ['26-1', '26-2', '26-3'].map(code =>
      garden.seedling(cross, code)
    );
    const plant = promote(grown);
    garden.edit(...judge(garden, culled, 'cull', garden.moment));
    const offered = typed =>
      parentChoices(garden, '2026-12-01', typed).map(each => each.id);
    expect(offered('')).toEqual([b, plant, a, c, young].map(each => each.id));
    expect(offered('26-2')).toEqual([culled.id]);
  });

  it('rank by proven share, counting a selfing and a promoted seedling once', () => {
    const raise = (cross, raised, kept) =>
      Array.from({ length: raised }, (_, n) => {
        const seedling = garden.seedling(cross, `26-${n}`);
        garden.edit(
          ...judge(garden, seedling, n < kept ? 'keep' : 'cull', garden.moment)
        );
        return seedling;
      });
    const [lucky] = raise(garden.cross(a), 1, 1);
    raise(garden.cross(lucky), 20, 10);
    raise(garden.cross(promote(lucky), lucky), 20, 6);
    expect(parentResults(garden)).toMatchObject([
      {
        parent: { identity: lucky.id },
        crosses: 2,
        tally: { raised: 40, keep: 16 },
      },
      { parent: { name: 'A' }, tally: { raised: 1, keep: 1 } },
    ]);
  });
});

describe('a pedigree', () => {
  it('shows an ancestor in each place, and refuses a loop', () => {
    const first = garden.cross(a, b);
    const s1 = garden.seedling(first, 'S1');
    const s2 = garden.seedling(garden.cross(promote(s1), a), 'S2');
    const tree = ancestorsOf(garden, asParent(s2));
    expect(tree.map(node => `${node.path}:${node.name}`)).toEqual([
      ':S2',
      's:S1',
      'ss:A',
      'sp:B',
      'p:A',
    ]);
    expect(
      descendantsOf(garden, b.id, () => true).map(row => row.seedling?.name)
    ).toEqual([undefined, 'S1', undefined, 'S2']);
    expect(() =>
      garden.edit(
        update(first, { seedParentId: s2.id, seedParentKind: 'seedling' })
      )
    ).toThrow('its own ancestor');
  });

  it('draws four generations of fifty, and says that there are more', () => {
    let pair = [a, b];
    for (let generation = 0; generation < 50; generation += 1) {
      const cross = garden.cross(...pair);
      pair = ['x', 'y'].map(code => garden.seedling(cross, code + generation));
    }
    const tree = ancestorsOf(garden, asParent(pair[0]));
    expect(tree).toHaveLength(31);
    expect(tree.filter(node => node.goesOn)).toHaveLength(16);
  });

  it('refuses a change of parent exactly when it would close a loop', () => {
    const move = fc.tuple(fc.nat(5), fc.nat(5), fc.boolean());
    fc.assert(
      fc.property(fc.array(move, { minLength: 8, maxLength: 25 }), moves => {
        garden = new BreedersGarden();
        const root = garden.plant('A');
        const crosses = Array.from({ length: 6 }, () => garden.cross(root));
        const seedlings = crosses.map((cross, n) =>
          garden.seedling(cross, `S${n}`)
        );
        const mothers = new Map();
        for (const [child, mother, asPlant] of moves) {
          let above = mother;
          while (above !== undefined && above !== child)
            above = mothers.get(above);
          const { id, type } = asPlant
            ? promote(seedlings[mother])
            : seedlings[mother];
          const change = () =>
            garden.edit(
              update(garden.latest(crosses[child]), {
                seedParentId: id,
                seedParentKind: type,
              })
            );
          if (above === child) expect(change).toThrow('its own ancestor');
          else {
            change();
            mothers.set(child, mother);
          }
        }
      }),
      { seed: 4, numRuns: 50 }
    );
  });
});
