import { utcDayOf } from '../common/days';
import { Refusal } from '../common/refusal';
import { settlePlacements } from '../map/settle';
import { survivorOf } from '../records/merged';
import type { GardenRecord } from '../records/record';
import type { GardenView } from '../records/view';
import { Draft } from './draft';
import type { Change, Edit } from './edit';
import { readFields, withDefaults, type Fields } from './fields';
import { mendLinks } from './mend';

/** Asked once for each field that an edit sets. False keeps the old value. */
export type FieldReferee = (recordId: string, field: string) => boolean;

/** Lays an edit over a garden. It checks each value, but no rule. */
export function draftEdit(
  garden: GardenView,
  edit: Edit,
  wins: FieldReferee = () => true
): Draft {
  const draft = new Draft(garden);
  for (const change of edit.changes) {
    draft.put(changedRecord(draft, change, edit.at, wins));
  }
  mendLinks(draft);
  settlePlacements(draft);
  return draft;
}

function changedRecord(
  garden: GardenView,
  change: Change,
  at: string,
  wins: FieldReferee
): GardenRecord {
  const { type } = change;
  const id = targetOf(garden, change);
  const existing = garden.lookUp(id);
  if (existing && existing.type !== type) {
    throw new Refusal('invalid', `The id ${id} is a ${existing.type}'s.`);
  }
  if (!existing && !change.fields) {
    throw new Refusal('missing_record', `This garden has no such ${type}.`);
  }

  const given = readFields(type, change.fields ?? {});
  const { createdAt = at } = given;
  if (type === 'plant') dateStatus(given, existing, at);
  const won: Fields = existing ? { ...existing.fields } : { createdAt };
  for (const field in given) {
    if (field !== 'createdAt' && wins(id, field)) won[field] = given[field];
  }
  const fields = existing ? won : withDefaults(type, won, at);
  // The record's first edit dates it, in whatever order edits arrive.
  if (String(createdAt) < String(fields.createdAt)) {
    fields.createdAt = createdAt;
  }

  let deleted = existing?.deleted ?? false;
  if (change.deleted !== undefined && wins(id, 'deleted')) {
    deleted = change.deleted;
  }
  // A merged plant is out of the garden, and unmerging brings it back.
  if (fields.mergedInto) deleted = true;
  else if (existing?.type === 'plant' && existing.fields.mergedInto) {
    deleted = false;
  }
  return { type, id, deleted, fields } as GardenRecord;
}

/** A late edit to a merged plant lands on its survivor. */
const targetOf = (garden: GardenView, { type, id, fields }: Change): string =>
  type === 'plant' && fields && !('mergedInto' in fields)
    ? survivorOf(garden, id)
    : id;

/** A status set by hand gets a date, to be weighed against later entries. */
function dateStatus(
  given: Fields,
  existing: GardenRecord | undefined,
  at: string
): void {
  if (!('status' in given) || 'statusSet' in given) return;
  if (existing || given.status !== 'growing') {
    given.statusSet = { on: utcDayOf(at), at };
  }
}
