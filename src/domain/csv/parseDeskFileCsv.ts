import { createFileCodeGenerator } from '../fileCode';
import type { DeskFile, DeskFileFields } from '../schemas/deskFile';

import { runTaskSync, visitInBatches, type BatchedTask } from './batchedTask';
import { getDataRows, readCsvTable, type CsvTable } from './csvTable';
import { analyzeDateColumn, type DateOrder } from './dateCells';
import {
  matchDeskFileHeaders,
  suggestDeskFileMapping,
  type DeskFileColumnMapping,
} from './deskFileColumns';
import { createDeskFileMatcher, type DeskFileMatcher } from './deskFileMatcher';
import { evaluateRows } from './evaluateRows';
import type { CsvRow } from './readCsvRows';
import { readDeskFileRow } from './readDeskFileRow';
import { buildSkippedResult, getNameKey, type CsvImport, type RowResult } from './rowResults';

export interface DeskFileImport extends CsvImport<DeskFileFields> {
  /** The mapping's order or, without one, the order that the file's dates require. */
  dateOrder: DateOrder | null;
  /** The first date text whose meaning depends on `dateOrder`. */
  ambiguousDateText: string | null;
}

/** Adds a new row to `matcher`. */
function evaluateDeskFileRow(
  { rowNumber, cells }: CsvRow,
  mapping: DeskFileColumnMapping,
  matcher: DeskFileMatcher,
): RowResult<DeskFileFields> {
  const { fields, issues } = readDeskFileRow(cells, mapping);
  const label = fields.name || fields.fileCode || fields.phone || fields.email;
  const skipRow = (reason: string): RowResult<never> =>
    buildSkippedResult(rowNumber, label, reason);
  if (label === null) return skipRow('it has no usable code, name, phone or email');

  const match = matcher.findMatch(fields);
  if (!match) {
    const similarFile = matcher.findSimilarFile(fields);
    if (similarFile)
      issues.push(`Will be added, but may be the same person as ${similarFile.fileCode}`);
    matcher.addDeskFile({ fields, rowNumber });
    return { rowNumber, label, status: 'new', fields, issues };
  }
  if (getNameKey(match.fields.name) !== getNameKey(fields.name)) {
    const owner = match.fields.name ?? 'a file with no name';
    const location = match.rowNumber === null ? '' : ` in row ${match.rowNumber}`;
    return skipRow(`code ${fields.fileCode} already belongs to ${owner}${location}`);
  }
  if (match.rowNumber !== null) return skipRow(`it is the same person as row ${match.rowNumber}`);
  return { rowNumber, label, status: 'existing', fields: match.fields, issues: [] };
}

/** Sets each empty `fileCode` of `rows`. The codes of sample files do not set the pattern. */
function* assignMissingCodes(
  rows: readonly DeskFileFields[],
  storedFiles: readonly DeskFile[],
  matcher: DeskFileMatcher,
): BatchedTask<void> {
  const uncodedRows = rows.filter(({ fileCode }) => fileCode === '');
  if (uncodedRows.length === 0) return;

  const ownFiles = [...storedFiles.filter(({ isSample }) => !isSample), ...rows];
  const generateCode = createFileCodeGenerator(
    ownFiles.map(({ fileCode }) => fileCode).filter(Boolean),
  );
  yield* visitInBatches(uncodedRows, (row) => {
    do {
      row.fileCode = generateCode();
    } while (matcher.hasFileCode(row.fileCode));
  });
}

/** Decides what importing `table` adds to `storedFiles`. */
export function* planDeskFileImport(
  table: CsvTable,
  mapping: DeskFileColumnMapping,
  storedFiles: readonly DeskFile[],
): BatchedTask<DeskFileImport> {
  const matcher = createDeskFileMatcher();
  yield* visitInBatches(storedFiles, (fields) => matcher.addDeskFile({ fields, rowNumber: null }));

  const { requiredOrder, ambiguousText } = yield* analyzeDateColumn(
    getDataRows(table, mapping.hasHeader),
    mapping.columns.nextFollowUp,
  );
  const rowMapping = { ...mapping, dateOrder: mapping.dateOrder ?? requiredOrder };

  const { rows, results } = yield* evaluateRows(table, mapping.hasHeader, (row) =>
    evaluateDeskFileRow(row, rowMapping, matcher),
  );
  yield* assignMissingCodes(rows, storedFiles, matcher);
  return { rows, results, dateOrder: rowMapping.dateOrder, ambiguousDateText: ambiguousText };
}

/** Without `mapping`, columns are mapped from the header. Throws a CsvFileError. */
export function parseDeskFileCsv(text: string, mapping?: DeskFileColumnMapping): DeskFileImport {
  const table = runTaskSync(readCsvTable(text, matchDeskFileHeaders));
  return runTaskSync(planDeskFileImport(table, mapping ?? suggestDeskFileMapping(table), []));
}
