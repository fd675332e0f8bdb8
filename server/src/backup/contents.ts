import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Database } from '../db/database';
import { varieties } from '../library/tables';
import { orders } from '../market/tables';
import { media } from '../media/tables';
import { records } from '../sync/tables';

export type Contents = Awaited<ReturnType<typeof contentsOf>>;

/** What people have put in a database. The starter Library does not count. */
export const contentsOf = async (db: Database) => ({
  accounts: await db.$count(users),
  records: await db.$count(records),
  pictures: await db.$count(media),
  orders: await db.$count(orders),
  varieties: await db.$count(varieties, eq(varieties.imported, true)),
});

export const counted = (count: number, one: string, many = `${one}s`) =>
  `${count.toLocaleString('en-US')} ${count === 1 ? one : many}`;

export const inWords = (contents: Contents): string =>
  new Intl.ListFormat('en-US').format([
    counted(contents.accounts, 'account'),
    counted(contents.records, 'garden record'),
    counted(contents.pictures, 'picture'),
    counted(contents.orders, 'order'),
    counted(contents.varieties, 'imported variety', 'imported varieties'),
  ]);
