import { yearOf, type Day } from '../common/days';
import { plantName, plantStatus, plantTraits } from '../garden/plantFacts';
import type { Traits } from '../library/variety';
import type { Placement, Plant } from '../records/record';
import { find, linkedTo, type Garden } from '../records/view';

export interface MapFlower {
  placement: Placement;
  name: string;
  traits: Traits;
}

const UNKNOWN: Traits = { form: null, colors: [], sizeClass: null };

export const mapFlowers = (garden: Garden): MapFlower[] =>
  garden.all('placement').map(placement => {
    const plant = find(garden, 'plant', placement.fields.plantId);
    const variety = garden.variety(placement.fields.varietyId);
    return {
      placement,
      name: plant ? plantName(garden, plant) : (variety?.name ?? ''),
      traits: plant ? plantTraits(garden, plant) : (variety ?? UNKNOWN),
    };
  });

/**
 * The whole percent of placed plants that are growing and have bloomed this
 * year, or null with nothing placed. A plant placed twice counts once, and a
 * placed variety stands for the garden's plants of it, if it has any.
 */
export function bloomShare(garden: Garden, today: Day): number | null {
  const isInBloom = (plant: Plant) =>
    linkedTo(garden, plant.id, 'seasonRecord').some(
      ({ fields: { firstBloomOn } }) =>
        firstBloomOn && yearOf(firstBloomOn) === yearOf(today)
    ) && plantStatus(garden, plant, today) === 'growing';

  const placed = new Map<string, boolean>();
  for (const { fields } of garden.all('placement')) {
    const varietyId = fields.varietyId ?? '';
    const own = find(garden, 'plant', fields.plantId);
    const plants = own ? [own] : linkedTo(garden, varietyId, 'plant');
    const key = (plants.length === 1 && plants[0]?.id) || varietyId;
    if (!placed.has(key)) placed.set(key, plants.some(isInBloom));
  }
  if (placed.size === 0) return null;
  const inBloom = Array.from(placed.values()).filter(Boolean).length;
  return Math.round((100 * inBloom) / placed.size);
}
