import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant } from '../db/columns';

const user = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** Kept apart from the wishlist, so that wishing again brings no second mail. */
export const wishlistAlerts = pgTable(
  'wishlist_alerts',
  {
    userId: user(),
    varietyId: uuid().notNull(),
    lastAlertAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.varietyId] })]
);

export const wishlistOptOuts = pgTable('wishlist_opt_outs', {
  userId: user().primaryKey(),
});
