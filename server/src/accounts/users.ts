import { isMemberAt } from '@dahlia/domain/accounts/membership';
import type { Profile, User } from '@dahlia/domain/accounts/user';
import { eq } from 'drizzle-orm';
import { onlyRow } from '../db/database';
import { memberUntilOf } from '../membership/memberUntil';
import type { Services } from '../platform/services';
import { type UserRow, users } from './tables';

/** An account as its owner sees it. */
export function toUser(row: UserRow, { settings, clock }: Services): User {
  const memberUntil = memberUntilOf(row, settings);
  return {
    id: row.id,
    displayName: row.displayName,
    email: row.email,
    state: row.state,
    isMember: isMemberAt(memberUntil, clock.now().getTime()),
    memberUntil,
    role: row.role,
    showsGarden: row.showsGarden,
    createdAt: row.createdAt.toISOString(),
  };
}

/** The account of a proven address, made on its first sign-in. */
export const accountFor = (
  { db, clock }: Services,
  email: string
): Promise<UserRow> =>
  db
    .insert(users)
    .values({ email, createdAt: clock.now() })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning()
    .then(onlyRow);

export async function changeProfile(
  { db }: Services,
  user: UserRow,
  profile: Profile
): Promise<UserRow> {
  if (Object.keys(profile).length === 0) return user;
  return db
    .update(users)
    .set(profile)
    .where(eq(users.id, user.id))
    .returning()
    .then(onlyRow);
}
