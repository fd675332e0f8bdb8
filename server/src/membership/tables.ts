import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { owner } from '../accounts/tables';
import { instant } from '../db/columns';

export const subscriptions = pgTable(
  'subscriptions',
  {
    store: text({ enum: ['apple', 'google'] }).notNull(),
    /** Apple's original transaction id, or Google's purchase token. */
    purchaseId: text().notNull(),
    userId: owner(),
    expiresAt: instant().notNull(),
    /** When to ask the store again. Null once it has long ended. */
    checkAt: instant(),
  },
  table => [
    primaryKey({ columns: [table.store, table.purchaseId] }),
    index('subscriptions_user').on(table.userId),
    index('subscriptions_due').on(table.checkAt),
  ]
);
export type Subscription = typeof subscriptions.$inferSelect;
