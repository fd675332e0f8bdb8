import { type Column, type SQL, sql } from 'drizzle-orm';

/** Like `inArray`, but as one parameter, since a statement takes only 65,535. */
export const amongIds = (column: Column, ids: Iterable<string>): SQL =>
  sql`${column} = ANY(${`{${[...ids].join()}}`}::uuid[])`;
