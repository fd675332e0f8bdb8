import type { UserRow } from '../accounts/tables';
import type { Settings } from '../platform/settings';

/** When Garden+ ends for a user. A local one counts for nothing in production. */
export function memberUntilOf(
  user: Pick<UserRow, 'memberUntil' | 'memberStore'>,
  { mode }: Pick<Settings, 'mode'>
): string | null {
  if (user.memberStore === 'local' && mode === 'production') return null;
  return user.memberUntil?.toISOString() ?? null;
}
