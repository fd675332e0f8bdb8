import type { Garden } from '@dahlia/domain/records/view';
import { add, type Change, remove, update } from '@dahlia/domain/sync/edit';
import type { Chance } from '@dahlia/server/sample/chance';

/** Something that a grower might do. It may well clash with another phone. */
export function randomChanges(garden: Garden, chance: Chance): Change[] {
  const newPlant = () =>
    add('plant', chance.id(), { label: `No. ${chance.between(1, 99)}` });
  const plant = garden.count('plant') > 0 && chance.oneOf(garden.all('plant'));
  if (!plant) return [newPlant()];
  const plantId = plant.id;
  const day = () => chance.dayAfter('2026-05-01', 0, 60);
  const season =
    garden.count('seasonRecord') > 0 &&
    chance.oneOf(garden.all('seasonRecord'));
  const newSeason = () =>
    add('seasonRecord', chance.id(), { plantId, year: 2026, startCount: 2 });

  const choices = [
    newPlant,
    newSeason,
    () => update(plant, { notes: `Note ${chance.between(1, 999)}` }),
    () => remove(plant),
    () => update(plant, { mergedInto: chance.oneOf(garden.all('plant')).id }),
    () => (season ? update(season, { plantedOn: day() }) : newSeason()),
    () => (season ? update(season, { firstBloomOn: day() }) : newSeason()),
    () => (season ? remove(season) : newPlant()),
    () =>
      add('digRecord', chance.id(), {
        plantId,
        year: 2025,
        dugOn: '2025-11-01',
        yieldCount: 9,
      }),
    () =>
      add('stockMove', chance.id(), {
        plantId,
        on: day(),
        kind: 'lost',
        count: 1,
      }),
  ];
  return Array.from({ length: chance.between(1, 2) }, () =>
    chance.oneOf(choices)()
  );
}
