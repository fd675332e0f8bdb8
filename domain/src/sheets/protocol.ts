import { z } from 'zod';
import { idSchema } from '../common/ids';
import { RECORD_TYPES } from '../records/record';

/** What a column of a grower's sheet can hold. */
export const MEANINGS = [
  'name',
  'year',
  'source',
  'plantedOn',
  'firstBloomOn',
  'startCount',
  'startType',
  'dugOn',
  'yieldCount',
  'plantsDug',
  'digForm',
  'inStore',
  'packing',
  'location',
  'form',
  'sizeClass',
  'colors',
  'hybridizer',
  'notes',
  'other',
  'skip',
] as const;
export type Meaning = (typeof MEANINGS)[number];

export const DAY_ORDERS = ['monthFirst', 'dayFirst'] as const;
export type DayOrder = (typeof DAY_ORDERS)[number];

/** The grower's answers to a preview. Whatever is left out is guessed. */
export const mappingSchema = z.strictObject({
  /** By heading. */
  columns: z.record(z.string(), z.enum(MEANINGS)).optional(),
  dayOrder: z.enum(DAY_ORDERS).optional(),
  /** Library varieties by the sheet's names. Null leaves a name unlinked. */
  links: z.record(z.string(), idSchema.nullable()).optional(),
  /** Without it, a file that has problems is refused whole. */
  acceptProblems: z.boolean().optional(),
});
export type Mapping = z.infer<typeof mappingSchema>;

const columnSchema = z.object({
  heading: z.string(),
  meaning: z.enum(MEANINGS),
  /** The season that its heading names. */
  year: z.int().nullable(),
  /** The heading could mean several things, so the preview asks. */
  unsure: z.boolean(),
  samples: z.array(z.string()),
});
export type Column = z.infer<typeof columnSchema>;

const namedVarietySchema = z.object({ id: z.string(), name: z.string() });
export type NamedVariety = z.infer<typeof namedVarietySchema>;

const nameMatchSchema = z.object({
  name: z.string(),
  variety: namedVarietySchema.nullable(),
  /** A near match, which is never linked unasked. */
  suggestion: namedVarietySchema.nullable(),
  /** Its rows go to a plant that the garden already has. */
  inGarden: z.boolean(),
});
export type NameMatch = z.infer<typeof nameMatchSchema>;

const rowProblemSchema = z.object({
  sheet: z.string(),
  row: z.int(),
  message: z.string(),
});
export type RowProblem = z.infer<typeof rowProblemSchema>;

const countsSchema = z.partialRecord(z.enum(RECORD_TYPES), z.int());
export type RecordCounts = z.infer<typeof countsSchema>;

export const PROBLEMS_LISTED = 1_000;

export const importReportSchema = z.object({
  /** Set once something was saved. It names the import to undo. */
  importId: z.string().nullable(),
  shape: z.enum(['rowPerSeason', 'columnPerYear', 'workbook']),
  columns: z.array(columnSchema),
  /** Null when no date could be read both ways, or the file settles it. */
  askedDayOrder: z.enum(DAY_ORDERS).nullable(),
  names: z.array(nameMatchSchema),
  added: countsSchema,
  /** Records that the garden has already, which are left as they are. */
  known: z.int(),
  /** What a free account cannot hold. Of a dig, it keeps the date. */
  withheld: countsSchema,
  assumptions: z.array(z.string()),
  problems: z.array(rowProblemSchema),
  problemCount: z.int(),
});
export type ImportReport = z.infer<typeof importReportSchema>;

export const undoReportSchema = z.object({ removed: z.int(), kept: z.int() });
export type UndoReport = z.infer<typeof undoReportSchema>;

export const importStatusSchema = z.object({
  /** How many records the import under way has saved. */
  progress: z.object({ done: z.int(), total: z.int() }).nullable(),
  /** The last import that was not undone. */
  latest: z
    .object({ id: z.string(), at: z.string(), records: z.int() })
    .nullable(),
});
export type ImportStatus = z.infer<typeof importStatusSchema>;

export const XLSX_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const workbookName = (today: string): string =>
  `dahlia-garden-${today}.xlsx`;

export const totalOf = (counts: RecordCounts): number =>
  Object.values(counts).reduce((sum, count) => sum + count, 0);
