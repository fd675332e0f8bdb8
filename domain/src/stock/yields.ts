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

type YieldPart = Omit<SeasonYield, 'perPlant'>;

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

function addYield(sum: SeasonYield | undefined, part: YieldPart): SeasonYield {
  const before = sum?.tubers ?? null;
  const basis = {
    tubers: (sum?.basis.tubers ?? 0) + part.basis.tubers,
    plants: (sum?.basis.plants ?? 0) + part.basis.plants,
  };
  return {
    year: part.year,
    tubers: part.tubers === null ? before : (before ?? 0) + part.tubers,
    basis,
    perPlant: basis.plants > 0 ? basis.tubers / basis.plants : null,
    uncountedPlants: (sum?.uncountedPlants ?? 0) + part.uncountedPlants,
  };
}

/** Every season that has a dig, oldest first. */
export const yieldsOf = (history: readonly HistoryLine[]): SeasonYield[] =>
  sumYields(
    history
      .map(tallyOf)
      .filter(tally => tally !== undefined)
      .map(({ year, tubers, plants, uncounted }) => ({
        year,
        tubers,
        basis: { tubers: plants > 0 ? (tubers ?? 0) : 0, plants },
        uncountedPlants: uncounted,
      }))
  );

/** Several plants' seasons as one list, oldest first. */
export function sumYields(yields: readonly YieldPart[]): SeasonYield[] {
  const seasons = new Map<number, SeasonYield>();
  for (const each of yields) {
    seasons.set(each.year, addYield(seasons.get(each.year), each));
  }
  return [...seasons.values()].sort((a, b) => a.year - b.year);
}
