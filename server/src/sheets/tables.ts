import { bigint, index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../accounts/tables';
import { instant } from '../db/columns';

const seq = () => bigint({ mode: 'number' });

/**
 * Every write to a record gives it its garden's next number. So the records
 * numbered after `fromSeq` and up to `toSeq` are an import's, unedited since.
 */
export const sheetImports = pgTable(
  'sheet_imports',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: owner(),
    createdAt: instant().notNull(),
    records: integer().notNull(),
    fromSeq: seq().notNull(),
    toSeq: seq().notNull(),
    /** Likewise for the records that undoing it removed. */
    undoFromSeq: seq(),
    undoToSeq: seq(),
  },
  table => [index('sheet_imports_owner').on(table.ownerId, table.toSeq)]
);
