import { yearOf, type Day } from '@dahlia/domain/common/days';
import { add, type Change } from '@dahlia/domain/sync/edit';
import type { Chance } from './chance';

const BEDS = ['Cutting bed', 'Middle bed', 'Fence bed', 'Show bed'];
/** In meters: two rows to a bed, and a path between beds. */
const SPACING = 0.6;
const BED_WIDTH = 1.4;
const BED_PITCH = 2.2;
const WISHES = 6;
const PLANTS_WITH_CUTTINGS = 5;

function sampleMap(chance: Chance, plantIds: string[]): Change[] {
  const perBed = Math.ceil(plantIds.length / BEDS.length);
  const length = (Math.ceil(perBed / 2) + 0.5) * SPACING;
  return BEDS.flatMap((name, index) => {
    const bedId = chance.id();
    const left = index * BED_PITCH;
    const points = [
      { x: left, y: 0 },
      { x: left + BED_WIDTH, y: 0 },
      { x: left + BED_WIDTH, y: length },
      { x: left, y: length },
    ];
    const placements = plantIds
      .slice(index * perBed, (index + 1) * perBed)
      .map((plantId, place) =>
        add('placement', chance.id(), {
          bedId,
          plantId,
          x: left + BED_WIDTH * (place % 2 ? 0.75 : 0.25),
          y: (Math.floor(place / 2) + 0.75) * SPACING,
        })
      );
    return [add('bed', bedId, { name, points }), ...placements];
  });
}

/** A map, a wishlist and last spring's cuttings, for a sample garden. */
export function sampleExtras(
  chance: Chance,
  plants: Change[],
  varietyIds: string[],
  today: Day
): Change[] {
  const plantIds = plants.map(({ id }) => id);
  const grown = new Set(plants.map(({ fields }) => fields?.varietyId));
  const others = varietyIds.filter(id => !grown.has(id));
  const year = yearOf(today) - (today.slice(5) < '05-01' ? 1 : 0);

  const wishes = others
    .slice(0, WISHES)
    .map(varietyId => add('wishlistItem', chance.id(), { varietyId }));
  const rounds = plantIds.slice(0, PLANTS_WITH_CUTTINGS).map(plantId => {
    const taken = chance.between(4, 9);
    const rooted = taken - chance.between(0, 3);
    const counts = { round: 1, taken, rooted, planted: 0 };
    return add('cuttingRound', chance.id(), { plantId, year, ...counts });
  });
  return [...sampleMap(chance, plantIds), ...wishes, ...rounds];
}
