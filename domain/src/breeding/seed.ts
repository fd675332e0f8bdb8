import { percentOf, sumOf } from '../common/counts';
import { compareText } from '../common/text';
import type { Cross, Sowing } from '../records/record';
import { linkedTo, type GardenView } from '../records/view';

export interface SeedFigures {
  /** Oldest first. */
  sowings: Sowing[];
  seedsPerPod: number | null;
  sown: number;
  germinated: number | null;
  /** Of the sowings that were counted: one still waiting is not a failure. */
  germination: number | null;
  left: number | null;
}

export function seedFiguresOf(garden: GardenView, cross: Cross): SeedFigures {
  const { podCount, seedCount } = cross.fields;
  const sowings = linkedTo(garden, cross.id, 'sowing').sort(
    ({ fields: a }, { fields: b }) =>
      compareText(a.sownOn ?? a.createdAt, b.sownOn ?? b.createdAt) ||
      compareText(a.createdAt, b.createdAt)
  );
  const counted = sowings.filter(({ fields }) => fields.germinated !== null);
  const sown = sumOf(sowings, ({ fields }) => fields.sown);
  const germinated = counted.length
    ? sumOf(counted, ({ fields }) => fields.germinated)
    : null;
  return {
    sowings,
    sown,
    germinated,
    germination: percentOf(
      germinated,
      sumOf(counted, ({ fields }) => fields.sown)
    ),
    seedsPerPod:
      podCount && seedCount !== null
        ? Math.round((10 * seedCount) / podCount) / 10
        : null,
    left: seedCount === null ? null : Math.max(0, seedCount - sown),
  };
}

export const STAGES = ['crossed', 'seed', 'sown', 'seedlings'] as const;
export type Stage = (typeof STAGES)[number] | 'noSeed';

/** How far a cross has come. */
export function stageOf(garden: GardenView, { id, fields }: Cross): Stage {
  const types = new Set(garden.referrers(id).map(record => record.type));
  if (types.has('seedling')) return 'seedlings';
  if (types.has('sowing')) return 'sown';
  if (fields.seedCount === 0) return 'noSeed';
  return fields.seedCount || !fields.seedParentId ? 'seed' : 'crossed';
}
