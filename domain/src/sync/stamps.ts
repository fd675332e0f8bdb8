import type { Edit } from './edit';

/** Which edit last set each of a record's fields: the fields, by stamp. */
export type Stamps = Record<string, string[]>;

/** Stamps compare as text: the later time wins, then the higher edit id. */
export const stampOf = (edit: Edit): string => `${edit.at} ${edit.id}`;

/** The stamps with this field set by this edit, or null if a later one has. */
export function restamp(
  stamps: Stamps,
  field: string,
  stamp: string
): Stamps | null {
  const next: Stamps = {};
  for (const [earlier, fields] of Object.entries(stamps)) {
    if (!fields.includes(field)) next[earlier] = fields;
    else if (earlier > stamp) return null;
    else if (fields.length > 1) next[earlier] = fields.filter(f => f !== field);
  }
  next[stamp] = [...(next[stamp] ?? []), field];
  return next;
}

/** A phone's next edit time: now, but after everything that it has seen. */
export const nextEditTime = (now: number, latestSeen: number): number =>
  Math.max(now, latestSeen + 1);

/**
 * A time ahead of the server's clock counts as now. It stays after the
 * account's latest edit, so a queue from a fast clock keeps its order.
 */
export const trustedTime = (at: number, now: number, latest: number): number =>
  Math.min(at, nextEditTime(now, latest));

/**
 * An edit that the server took, dated no later than it can have counted. Sent
 * again after a restore, a time still ahead would beat every edit made since.
 */
export const datedBy = (edit: Edit, latest: number): Edit =>
  Date.parse(edit.at) > latest
    ? { ...edit, at: new Date(latest).toISOString() }
    : edit;
