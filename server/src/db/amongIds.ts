import { type Column, type SQL, sql } from 'drizzle-orm';

/** Ids as one parameter, since a statement takes only 65,535. */
export const idArray = (ids: Iterable<string>): SQL =>
  sql`${`{${[...ids].join()}}`}::uuid[]`;

export const amongIds = (column: Column, ids: Iterable<string>): SQL =>
  sql`${column} = ANY(${idArray(ids)})`;
