import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant } from '../db/columns';

export const appleIdentities = pgTable('apple_identities', {
  subject: text().primaryKey(),
  /** Null once the account is deleted, until Apple's token has been revoked. */
  userId: uuid().references(() => users.id, { onDelete: 'set null' }),
  refreshToken: text(),
});

export const appleNonces = pgTable('apple_nonces', {
  nonce: text().primaryKey(),
  expiresAt: instant().notNull(),
});
