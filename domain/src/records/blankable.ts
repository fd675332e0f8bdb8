import type { z } from 'zod';

/** A field that may be left out or cleared, and is then null. */
export const blankable = <Schema extends z.ZodType>(schema: Schema) =>
  schema.nullable().default(null);
