import { dequal } from 'dequal/lite';
import { isGardenLink, linksOf } from '../records/links';
import { fieldsByName } from '../records/fieldsByName';
import type { GardenRecord } from '../records/record';
import type { GardenView } from '../records/view';
import { Draft, type Revision } from './draft';
import { changesSomething, remove, type Change } from './edit';

/** Set by the machinery, so they never count as the grower's later work. */
const BOOKKEEPING = new Set(['createdAt', 'mediaId', 'uploadState']);

const differingFields = (a: GardenRecord, b: GardenRecord): string[] =>
  Object.keys(a.fields).filter(
    name =>
      !BOOKKEEPING.has(name) &&
      !dequal(fieldsByName(a)[name], fieldsByName(b)[name])
  );

/**
 * The changes that take an edit back. Whatever was done since stays: a field
 * changed again, and a new record that was filled in or gained children.
 */
export function undoOf(garden: GardenView, revisions: Revision[]): Change[] {
  const reverted = new Draft(garden);
  const reverts: Change[] = [];
  const removals = new Map<string, GardenRecord>();

  for (const { before, after } of revisions) {
    const current = garden.lookUp(after.id);
    if (!current) continue;
    const changedSince = differingFields(after, current);
    if (!before || (before.deleted && !after.deleted)) {
      if (!current.deleted && changedSince.length === 0) {
        removals.set(current.id, current);
      }
      continue;
    }
    const fields = Object.fromEntries(
      differingFields(before, after)
        .filter(name => !changedSince.includes(name))
        .map(name => [name, fieldsByName(before)[name]])
    );
    // Sent alone, a status would be dated afresh.
    if ('status' in fields && !('statusSet' in fields)) delete fields.status;
    const comesBack = !before.deleted && after.deleted && current.deleted;
    const { type, id } = current;
    reverts.push({ type, id, fields, ...(comesBack && { deleted: false }) });
    reverted.put({
      ...current,
      deleted: current.deleted && !comesBack,
      fields: { ...current.fields, ...fields },
    } as GardenRecord);
  }

  spareParents(reverted, removals);
  return reverts
    .filter(changesSomething)
    .concat(Array.from(removals.values(), remove));
}

/** Takes out of `removals` each record that a surviving one refers to. */
function spareParents(
  garden: GardenView,
  removals: Map<string, GardenRecord>
): void {
  const spared = Array.from(removals.keys()).filter(id =>
    garden.referrers(id).some(child => !removals.has(child.id))
  );
  for (const id of spared) {
    const record = removals.get(id);
    if (!record) continue;
    removals.delete(id);
    for (const link of linksOf(record).filter(isGardenLink)) {
      spared.push(link.id);
    }
  }
}
