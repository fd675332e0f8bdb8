import { type Column, type SQL, sql } from 'drizzle-orm';
import { blocks } from './tables';

/** Neither has blocked the other. A guest blocks nobody. */
export const notBlocked = (
  userId: string | undefined,
  other: Column
): SQL | undefined =>
  userId === undefined
    ? undefined
    : sql`NOT EXISTS (SELECT FROM ${blocks} WHERE
        (${blocks.userId} = ${userId} AND ${blocks.blockedId} = ${other}) OR
        (${blocks.blockedId} = ${userId} AND ${blocks.userId} = ${other}))`;
