import { Refusal } from '../common/refusal';
import { countGrowerHeadings, guessColumns, yearIn } from './headings';
import type { Column, Mapping } from './protocol';
import { answerTo, quoted } from './reading';
import { bodyOf, headerIndexOf, saysNothing, tidy, type Table } from './table';

const SAMPLED_ROWS = 200;
const REPEATABLE = ['notes', 'other', 'skip'];

export interface Layout {
  table: Table;
  headerIndex: number;
  columns: Column[];
  /** The season that the tab's name or the title gives. */
  year: number | null;
}

/** Headings are the keys of a mapping, so each is made to differ. */
function headingsOf(cells: string[]): string[] {
  const seen = new Set<string>();
  return cells.map(tidy).map((cell, index) => {
    const fallback = `Column ${index + 1}`;
    const heading = seen.has(cell) ? `${cell} (${fallback})` : cell || fallback;
    seen.add(heading);
    return heading;
  });
}

function refuseClashes(columns: Column[]): void {
  const taken = new Map<string, string>();
  for (const { heading, meaning, year } of columns) {
    const earlier = taken.get(`${meaning} ${year}`);
    if (earlier && !REPEATABLE.includes(meaning))
      throw new Refusal(
        'invalid',
        `${quoted(earlier)} and ${quoted(heading)} are set to hold the same thing. Change one.`
      );
    taken.set(`${meaning} ${year}`, heading);
  }
}

/** With no heading that we know, the first row of two cells is the header. */
const firstWideRow = ({ rows }: Table): number =>
  headerIndexOf(rows, cells => Number(cells.filter(tidy).length > 1));

function layoutOf(table: Table, headerIndex: number, mapping: Mapping): Layout {
  const { rows, name } = table;
  const top = rows.slice(0, headerIndex + SAMPLED_ROWS);
  const body = [...bodyOf(top, headerIndex)];
  const samplesOf = (index: number) =>
    [...new Set(body.map(({ cells }) => tidy(cells[index])))].filter(
      cell => !saysNothing(cell)
    );
  const columns = guessColumns(
    headingsOf(rows[headerIndex] ?? []),
    samplesOf
  ).map(column => {
    const meaning = answerTo(mapping.columns, column.heading);
    return meaning ? { ...column, meaning, unsure: false } : column;
  });
  refuseClashes(columns);
  // "Exported 2026-01-05" above the header is no season.
  const titles = rows
    .slice(0, headerIndex)
    .flat()
    .filter(cell => !/\d[/.-]\d/.test(cell));
  const year = yearIn(name) ?? yearIn(titles.join(' '));
  return { table, headerIndex, columns, year };
}

/** Every tab that has a column of names, or else the first with any header. */
export function layoutsOf(tables: Table[], mapping: Mapping): Layout[] {
  const found = (indexOf: (table: Table) => number) =>
    tables.flatMap(table => {
      const index = indexOf(table);
      return index < 0 ? [] : [layoutOf(table, index, mapping)];
    });
  const named = found(({ rows }) => headerIndexOf(rows, countGrowerHeadings));
  const layouts = named.length > 0 ? named : found(firstWideRow).slice(0, 1);
  if (layouts.length > 0) return layouts;
  throw new Refusal(
    'invalid',
    'No header row was found. A sheet needs a row of headings, with one such as "Name" or "Variety".'
  );
}
