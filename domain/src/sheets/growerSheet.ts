import { Refusal } from '../common/refusal';
import { dayOrderOf } from './dates';
import { joinGarden } from './joinGarden';
import type { Column, RowProblem } from './protocol';
import { quoted, type ImportTerms, type Reading } from './reading';
import { layoutsOf, type Layout } from './sheetLayout';
import { nameKeyOf, SheetPlant } from './sheetPlant';
import { readRow } from './sheetRow';
import {
  bodyOf,
  saysTotal,
  tidy,
  TOO_MANY_CELLS,
  type Table,
  type Work,
} from './table';

const nameIndexOf = ({ columns }: Layout) =>
  columns.findIndex(column => column.meaning === 'name');

/** The rows that name a plant. Any other is a total, or a problem. */
function* namedRows(layouts: Layout[], problems: RowProblem[]) {
  const named = [];
  for (const layout of layouts) {
    const { table, headerIndex, columns } = layout;
    const nameIndex = nameIndexOf(layout);
    if (nameIndex < 0) {
      const message = 'Choose the column that holds the names.';
      problems.push({ sheet: table.name, row: headerIndex + 1, message });
      continue;
    }
    for (const { row, cells } of bodyOf(table.rows, headerIndex)) {
      const from = { sheet: table.name, row };
      const name = tidy(cells[nameIndex]);
      if (saysTotal(name || tidy(cells.find(tidy)))) continue;
      if (cells.slice(columns.length).some(tidy))
        problems.push({ ...from, message: `This row ${TOO_MANY_CELLS}` });
      else if (nameKeyOf(name))
        named.push({ layout, from, name, key: nameKeyOf(name), cells });
      else problems.push({ ...from, message: 'This row has no name.' });
      yield;
    }
  }
  return named;
}

function datesIn(rows: { layout: Layout; cells: string[] }[]): Set<string> {
  const dates = new Set<string>();
  for (const { layout, cells } of rows)
    for (const [index, { meaning }] of layout.columns.entries())
      if (meaning.endsWith('On')) dates.add(cells[index] ?? '');
  return dates;
}

/** Tabs share the meaning of a heading, so the preview shows each once. */
function columnsOf(layouts: Layout[]): Column[] {
  const columns = new Map<string, Column>();
  for (const column of layouts.flatMap(layout => layout.columns)) {
    const isSpacer =
      /^Column \d+$/.test(column.heading) && column.samples.length === 0;
    if (!isSpacer && !columns.has(column.heading))
      columns.set(column.heading, column);
  }
  return [...columns.values()];
}

/** Reads a sheet of the grower's own: a row per season, or a column per year. */
export function* readGrowerSheet(
  tables: Table[],
  terms: ImportTerms
): Work<Reading> {
  const layouts = layoutsOf(tables, terms.mapping);
  const findings = {
    problems: [] as RowProblem[],
    assumptions: new Set<string>(),
  };
  const { problems, assumptions } = findings;
  const rows = yield* namedRows(layouts, problems);
  if (rows.length + problems.length === 0)
    throw new Refusal(
      'invalid',
      'This sheet has a header, but no rows under it.'
    );
  for (const table of tables)
    if (table.rows.length > 0 && !layouts.some(each => each.table === table))
      assumptions.add(
        `The tab ${quoted(table.name)} has no column of names, so it is not read.`
      );

  const dates = dayOrderOf(datesIn(rows));
  const order = terms.mapping.dayOrder ?? dates.order;
  if (dates.isOpen)
    assumptions.add(
      `Dates such as 5/6/24 are read as ${order === 'dayFirst' ? 'June 5' : 'May 6'}.`
    );
  const rowCounts = new Map<string, number>();
  for (const { key } of rows) rowCounts.set(key, (rowCounts.get(key) ?? 0) + 1);

  const plants = new Map<string, SheetPlant>();
  for (const { layout, from, name, key, cells } of rows) {
    const plant =
      plants.get(key) ?? new SheetPlant(name, from, terms.today, findings);
    plants.set(key, plant);
    const row = readRow(cells, layout, order);
    for (const message of row.problems) problems.push({ ...from, message });
    plant.addRow(row, from, layout.year, rowCounts.get(key) === 1);
    yield;
  }

  const joined = yield* joinGarden(plants, terms, assumptions);
  const columns = columnsOf(layouts);
  return {
    ...joined,
    shape: columns.some(column => column.year)
      ? 'columnPerYear'
      : 'rowPerSeason',
    columns,
    askedDayOrder: dates.isOpen ? order : null,
    assumptions: [...assumptions],
    problems,
  };
}
