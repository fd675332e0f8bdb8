import { DAY_MS } from '../common/durations';

const LATE_EDIT_MS = 30 * DAY_MS;

export const isMemberAt = (memberUntil: string | null, time: number): boolean =>
  memberUntil !== null && time <= Date.parse(memberUntil);

/** An edit made offline before a lapse counts as a member's for 30 days. */
export const isMembersEdit = (
  memberUntil: string | null,
  editedAt: string,
  now: number
): boolean =>
  isMemberAt(memberUntil, Math.min(Date.parse(editedAt), now)) &&
  isMemberAt(memberUntil, now - LATE_EDIT_MS);
