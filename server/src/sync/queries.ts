import { GardenIndex } from '@dahlia/domain/records/gardenIndex';
import type { GardenRecord, RecordType } from '@dahlia/domain/records/record';
import type { Variety } from '@dahlia/domain/library/variety';
import { linksOf } from '@dahlia/domain/records/links';
import { and, eq, inArray } from 'drizzle-orm';
import { amongIds } from '../db/amongIds';
import type { Database } from '../db/database';
import { varieties } from '../library/tables';
import { toVariety } from '../library/varieties';
import { records } from './tables';

export const RECORD_COLUMNS = {
  type: records.type,
  id: records.id,
  deleted: records.deleted,
  fields: records.fields,
};

/** Fields were checked against their type when they were written. */
export const toRecord = ({
  type,
  id,
  deleted,
  fields,
}: Pick<typeof records.$inferSelect, keyof typeof RECORD_COLUMNS>) =>
  ({ type, id, deleted, fields }) as GardenRecord;

export async function varietiesNamedBy(
  db: Database,
  named: GardenRecord[]
): Promise<Variety[]> {
  const ids = new Set(
    named
      .flatMap(linksOf)
      .filter(link => link.to === 'variety')
      .map(link => link.id)
  );
  if (ids.size === 0) return [];
  const rows = await db
    .select()
    .from(varieties)
    .where(amongIds(varieties.id, ids));
  return rows.map(toVariety);
}

/** An account's live records, of all types or some, with their varieties. */
export async function loadGarden(
  db: Database,
  ownerId: string,
  types?: RecordType[]
): Promise<GardenIndex> {
  const rows = await db
    .select(RECORD_COLUMNS)
    .from(records)
    .where(
      and(
        eq(records.ownerId, ownerId),
        eq(records.deleted, false),
        types && inArray(records.type, types)
      )
    );
  const live = rows.map(toRecord);
  return new GardenIndex(live, await varietiesNamedBy(db, live));
}
