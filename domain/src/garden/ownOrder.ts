import { update, type Change } from '../sync/edit';
import { byName, type PlantSummary } from './plantSummaries';

const STEP = 1024;
/** Coarse enough to tell apart beside a time in milliseconds. */
const LEAST_GAP = 1 / 256;

/** A plant that was never moved stands where the time of its adding puts it. */
const placeOf = ({ plant: { fields } }: PlantSummary): number =>
  fields.position ?? Date.parse(fields.createdAt);

export const hasOwnOrder = (plants: readonly PlantSummary[]): boolean =>
  plants.some(({ plant }) => plant.fields.position !== null);

export const inOwnOrder = (plants: readonly PlantSummary[]): PlantSummary[] =>
  plants
    .map(plant => ({ plant, place: placeOf(plant) }))
    .sort((a, b) => a.place - b.place || byName(a.plant, b.plant))
    .map(({ plant }) => plant);

/**
 * Moves a plant to an index of a list in its own order. One record changes,
 * unless its new neighbors share a place: then as few as make room.
 */
export function movePlant(
  ordered: readonly PlantSummary[],
  plantId: string,
  to: number
): Change[] {
  const moved = ordered.find(plant => plant.id === plantId);
  const at = Math.max(0, Math.min(to, ordered.length - 1));
  if (!moved || ordered[at] === moved) return [];
  const list = ordered.filter(plant => plant !== moved);
  list.splice(at, 0, moved);
  const places = list.map(placeOf);

  for (let count = 1; ; count += 1) {
    for (const first of [at, at - count + 1]) {
      const [before, after] = [places[first - 1], places[first + count]];
      const span = STEP * (count + 1);
      const low = before ?? (after ?? span) - span;
      const gap = ((after ?? low + span) - low) / (count + 1);
      if (gap < LEAST_GAP) continue;
      return list
        .slice(first, first + count)
        .map(({ plant }, index) =>
          update(plant, { position: low + gap * (index + 1) })
        );
    }
  }
}

/** Makes the order given the grower's own. */
export const numberPlants = (plants: readonly PlantSummary[]): Change[] =>
  plants.map(({ plant }, index) => update(plant, { position: index * STEP }));
