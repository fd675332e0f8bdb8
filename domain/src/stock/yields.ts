import type { DigRecord } from '../records/record';
import type { HistoryLine } from './history';
import { countOf } from './lots';

export interface SeasonYield {
  readonly year: number;
  /** 0 is a fact; null is "dug, but nothing counted". */
  readonly tubers: number | null;
  /** The counts whose number of plants is known. Sum these for an average. */
  readonly basis: { readonly tubers: number; readonly plants: number };
  /** Tubers per plant over `basis`, or null if it holds no plant. */
  readonly perPlant: number | null;
  /** Plants dug whose tubers have not been counted. */
  readonly uncountedPlants: number;
}

/** What one line of history says about a season's yield. */
interface Tally {
  year: number;
  tubers: number | null;
  plants: number;
  uncounted: number;
}

/** The clumps that a dig stores. A whole clump with no number is one. */
export const uncountedClumpsOf = ({ fields }: DigRecord): number =>
  fields.form === 'wholeClump' && fields.yieldCount === null
    ? (fields.plantsDug ?? 1)
    : 0;

function tallyOf(line: HistoryLine): Tally | undefined {
  if (line.kind === 'dug') {
    const { year, yieldCount: tubers, plantsDug } = line.record.fields;
    const plants = plantsDug ?? uncountedClumpsOf(line.record);
    return tubers === null
      ? { year, tubers, plants: 0, uncounted: plants }
      : { year, tubers, plants, uncounted: 0 };
  }
  if (line.kind !== 'move') return undefined;
  const { kind, tubers } = line.record.fields;
  const [first] = line.taken;
  if (kind !== 'divided' || tubers === null || !first?.dugHere)
    return undefined;
  const ownClumps = line.taken.filter(lot => lot.dugHere);
  return {
    year: first.season,
    tubers,
    plants: countOf(line.taken, 'clump'),
    uncounted: -countOf(ownClumps, 'clump'),
  };
}

function addTally(season: SeasonYield | undefined, tally: Tally): SeasonYield {
  const { year, tubers, plants, uncounted } = tally;
  const before = season?.tubers ?? null;
  const basis = {
    tubers: (season?.basis.tubers ?? 0) + (plants > 0 ? (tubers ?? 0) : 0),
    plants: (season?.basis.plants ?? 0) + plants,
  };
  return {
    year,
    tubers: tubers === null ? before : (before ?? 0) + tubers,
    basis,
    perPlant: basis.plants > 0 ? basis.tubers / basis.plants : null,
    uncountedPlants: (season?.uncountedPlants ?? 0) + uncounted,
  };
}

/** Every season that has a dig, oldest first. */
export function yieldsOf(history: readonly HistoryLine[]): SeasonYield[] {
  const seasons = new Map<number, SeasonYield>();
  for (const line of history) {
    const tally = tallyOf(line);
    if (tally)
      seasons.set(tally.year, addTally(seasons.get(tally.year), tally));
  }
  return [...seasons.values()].sort((a, b) => a.year - b.year);
}
