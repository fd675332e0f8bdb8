import type { Day } from '../common/days';
import type { RecordType } from '../records/record';
import type { Garden } from '../records/view';
import type { Fields } from '../sync/fields';
import type { ImportReport, Mapping, NamedVariety } from './protocol';

export interface Place {
  sheet: string;
  row: number;
}

/** A record that a file asks for. Its id is the same at every reading. */
export interface Proposal {
  type: RecordType;
  id: string;
  fields: Fields;
  from: Place;
}

/** What a file says, before the garden's rules have seen it. */
export interface Reading extends Pick<
  ImportReport,
  'shape' | 'columns' | 'askedDayOrder' | 'names' | 'assumptions' | 'problems'
> {
  proposals: Proposal[];
}

export interface ImportTerms {
  /** With its deleted records, so that they do not come back. */
  garden: Garden;
  /** Deleted by undoing an import, so a file may bring them again. */
  undone: ReadonlySet<string>;
  /** The Library, by the match key of each name. */
  library: ReadonlyMap<string, NamedVariety>;
  mapping: Mapping;
  today: Day;
  /** An ISO 8601 time. */
  now: string;
  isMember: boolean;
}

export const isKnown = ({ garden, undone }: ImportTerms, id: string): boolean =>
  garden.lookUp(id) !== undefined && !undone.has(id);

/** Keys come from the sheet, where "constructor" is a heading like any other. */
export const answerTo = <Value>(
  answers: Record<string, Value> | undefined,
  key: string
): Value | undefined =>
  answers && Object.hasOwn(answers, key) ? answers[key] : undefined;

export const quoted = (cell: string): string =>
  `"${cell.length > 60 ? `${cell.slice(0, 60)}…` : cell}"`;
