import type { RecordOf, RecordType } from '@dahlia/domain/records/record';
import type { Garden } from '@dahlia/domain/records/view';
import { add, type Change, remove, update } from '@dahlia/domain/sync/edit';
import type { Chance } from '@dahlia/server/sample/chance';
import { POISON } from './simulatedServer';

/** Something that a grower might do. It may well clash with another phone. */
export function randomChanges(garden: Garden, chance: Chance): Change[] {
  const newPlant = () =>
    add('plant', chance.id(), { label: `No. ${chance.between(1, 99)}` });
  /** Acts on any record of a type, or makes one if there is none. */
  const onAny =
    <Type extends RecordType>(
      type: Type,
      act: (record: RecordOf<Type>) => Change | Change[],
      otherwise: () => Change | Change[] = newPlant
    ) =>
    () => {
      // By id, since the order in memory depends on how the records arrived.
      const all = [...garden.all(type)].sort((a, b) => (a.id < b.id ? -1 : 1));
      return all.length > 0 ? act(chance.oneOf(all)) : otherwise();
    };
  const day = () => chance.dayAfter('2026-05-01', 0, 60);
  // No two are alike, so the text tells which edit wrote it.
  const notes = () => `${chance.percent(4) ? POISON : 'Note'} ${chance.id()}`;

  const newSeason = onAny('plant', ({ id }) =>
    add('seasonRecord', chance.id(), { plantId: id, year: 2026, startCount: 2 })
  );
  const newCross = onAny('plant', ({ id }) =>
    add('cross', chance.id(), {
      year: 2025,
      seedParentId: id,
      openPollinated: true,
    })
  );
  const newSeedlings = onAny(
    'cross',
    ({ id }) =>
      Array.from({ length: chance.between(1, 9) }, () =>
        add('seedling', chance.id(), {
          crossId: id,
          code: `26-${chance.between(1, 999)}`,
        })
      ),
    newCross
  );

  const choices = [
    newPlant,
    newSeason,
    newCross,
    newSeedlings,
    onAny('plant', plant => update(plant, { notes: notes() })),
    onAny('plant', remove),
    onAny('plant', plant =>
      onAny('plant', other => update(plant, { mergedInto: other.id }))()
    ),
    onAny('seasonRecord', one => update(one, { plantedOn: day() }), newSeason),
    onAny('seasonRecord', one => update(one, { firstBloomOn: day() })),
    onAny('seasonRecord', one => update(one, { notes: notes() }), newSeason),
    onAny('seasonRecord', remove),
    onAny('cross', cross => update(cross, { notes: notes() }), newCross),
    onAny('cross', remove),
    onAny('seedling', remove, newSeedlings),
    onAny(
      'seedling',
      ({ id }) =>
        add('verdict', chance.id(), {
          seedlingId: id,
          on: day(),
          verdict: chance.oneOf(['keep', 'watch', 'cull'] as const),
        }),
      newSeedlings
    ),
    onAny('plant', ({ id }) =>
      add('digRecord', chance.id(), {
        plantId: id,
        year: 2025,
        dugOn: '2025-11-01',
        yieldCount: 9,
      })
    ),
    onAny('plant', ({ id }) =>
      add('stockMove', chance.id(), {
        plantId: id,
        on: day(),
        kind: 'lost',
        count: 1,
      })
    ),
  ];
  return Array.from({ length: chance.between(1, 2) }, () =>
    chance.oneOf(choices)()
  ).flat();
}
