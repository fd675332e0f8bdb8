import type { GardenRecord } from './record';

/** A record's fields by name, for code that serves every type. */
export const fieldsByName = (record: GardenRecord): Record<string, unknown> =>
  record.fields;
