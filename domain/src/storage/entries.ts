import type { Day } from '../common/days';
import type { FieldsOf } from '../records/record';
import { refuse } from '../rules/rule';
import type { MoveLine } from '../stock/history';
import { countIn } from '../stock/lots';
import type { Stock } from '../stock/stock';
import { update, type Change } from '../sync/edit';

type MoveFields = Omit<FieldsOf<'stockMove'>, 'createdAt' | 'leftover'>;

/** A stock entry as a form holds it, with blanks not yet refused. */
export type EntryValues = Omit<MoveFields, 'on' | 'count'> & {
  on: Day | null;
  count: number | null;
};

export function newEntry(plantId: string, stock: Stock, on: Day): EntryValues {
  return {
    plantId,
    on,
    kind: stock.lots.length > 0 ? 'lost' : 'received',
    count: null,
    unit: stock.tubers === 0 && stock.clumps > 0 ? 'clump' : 'tuber',
    location: null,
    toLocation: null,
    tubers: null,
    reason: 'rot',
    note: '',
  };
}

export function entryOf({ record, change }: MoveLine): EntryValues {
  const { createdAt: _, leftover, ...fields } = record.fields;
  return fields.count === leftover
    ? { ...fields, count: countIn(change, fields.unit) }
    : fields;
}

/** The fields to save: only those that the chosen kind of entry has. */
export function moveFieldsOf(values: EntryValues): MoveFields {
  const { on, kind, count, location, toLocation } = values;
  if (count === null) refuse('count', 'Enter how many.');
  if (count === 0 && kind !== 'recount') refuse('count', 'Enter 1 or more.');
  if (!on) refuse('on', 'Enter a date.');
  const goesSomewhere = kind === 'moved' || kind === 'divided';
  return {
    ...values,
    on,
    count,
    unit: kind === 'divided' ? 'clump' : values.unit,
    location: kind === 'received' ? location?.trim() || null : location,
    toLocation: (goesSomewhere && toLocation?.trim()) || null,
    tubers: kind === 'divided' ? values.tubers : null,
    reason: kind === 'lost' ? values.reason : null,
  };
}

/** Changes only what was touched. A count typed on a carry-over stands. */
export function correctEntry(line: MoveLine, values: EntryValues): Change {
  const before = entryOf(line);
  const { count, tubers, ...rest } = moveFieldsOf(values);
  const isRecounted = count !== before.count || rest.kind !== before.kind;
  return update(line.record, {
    ...rest,
    ...(isRecounted && { count, leftover: null }),
    ...((rest.kind === 'divided' || rest.kind !== before.kind) && { tubers }),
  });
}
