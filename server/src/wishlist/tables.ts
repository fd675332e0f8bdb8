import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../accounts/tables';
import { instant } from '../db/columns';

/** Kept apart from the wishlist, so that wishing again brings no second mail. */
export const wishlistAlerts = pgTable(
  'wishlist_alerts',
  {
    userId: owner(),
    varietyId: uuid().notNull(),
    lastAlertAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.varietyId] })]
);

export const wishlistOptOuts = pgTable('wishlist_opt_outs', {
  userId: owner().primaryKey(),
});
