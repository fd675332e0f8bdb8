import type { Change } from '../sync/edit';
import { admit } from './admit';
import { readGrowerSheet } from './growerSheet';
import { PROBLEMS_LISTED, type ImportReport } from './protocol';
import type { ImportTerms } from './reading';
import type { Table, Work } from './table';
import { isOurWorkbook, readWorkbook } from './workbookIn';

/** What importing a file would do to a garden, and the changes that do it. */
export function* planImport(
  tables: Table[],
  terms: ImportTerms
): Work<{ report: ImportReport; changes: Change[]; planLinks: Change[] }> {
  const read = isOurWorkbook(tables) ? readWorkbook : readGrowerSheet;
  const { proposals, ...reading } = yield* read(tables, terms);
  const { changes, planLinks, ...admitted } = yield* admit(proposals, terms);
  const tabs = new Map(tables.map(({ name }, index) => [name, index]));
  const problems = [...reading.problems, ...admitted.problems].sort(
    (a, b) =>
      (tabs.get(a.sheet) ?? 0) - (tabs.get(b.sheet) ?? 0) || a.row - b.row
  );
  const report = {
    ...reading,
    ...admitted,
    importId: null,
    problems: problems.slice(0, PROBLEMS_LISTED),
    problemCount: problems.length,
  };
  return { report, changes, planLinks };
}
