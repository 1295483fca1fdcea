import { mapInBatches, type BatchedTask } from './batchedTask';
import { isTotalLabel } from './cellText';
import { getDataRows, getHeaders, type CsvTable } from './csvTable';
import { isFilledCell, type CsvRow } from './readCsvRows';
import { buildSkippedResult, type CsvImport, type RowResult } from './rowResults';

const RULE_CELL = /^\s*[-=_*~`]{2,}\s*$/;

function isTotalRow(cells: readonly string[]): boolean {
  const labelIndex = cells.findIndex(isFilledCell);
  return (
    isTotalLabel(cells[labelIndex] ?? '') && !/[a-z]/i.test(cells.slice(labelIndex + 1).join())
  );
}

/** Returns why `cells` cannot be a record, or null if they can. */
function findStructureProblem(cells: readonly string[], headers: readonly string[]): string | null {
  if (isTotalRow(cells)) return 'it is a row of totals';
  if (cells.every((cell) => RULE_CELL.test(cell))) return 'it is a dividing line';
  if (headers.length === 0) return null;

  // An unquoted delimiter shifts the later values into other fields.
  if (cells.slice(headers.length).some(isFilledCell)) {
    return 'it has more values than there are columns. Look for a stray comma or semicolon';
  }
  const isHeaderCopy = headers.every((header, index) => header === cells[index]);
  return isHeaderCopy ? 'it repeats the column names' : null;
}

/** Calls `evaluateRow` with each data row that can hold a record, and skips the other rows. */
export function* evaluateRows<Fields>(
  table: CsvTable,
  hasHeader: boolean,
  evaluateRow: (row: CsvRow) => RowResult<Fields>,
): BatchedTask<CsvImport<Fields>> {
  const headers = getHeaders(table, hasHeader);
  const results = yield* mapInBatches(getDataRows(table, hasHeader), (row) => {
    const problem = findStructureProblem(row.cells, headers);
    return problem === null ? evaluateRow(row) : buildSkippedResult(row.rowNumber, null, problem);
  });
  const rows = results.flatMap((result) => (result.status === 'new' ? [result.fields] : []));
  return { rows, results };
}
