import { range } from 'remeda';

import type { BatchedTask } from './batchedTask';
import { readCellText } from './cellText';
import { getColumnLetters, type HeaderMatcher } from './columns';
import { CsvFileError } from './CsvFileError';
import { FILE_FORMAT_MESSAGE } from './decodeCsvBytes';
import { detectLayout, type HeaderPosition } from './detectLayout';
import { BYTE_LIMIT_MESSAGE, MAX_BYTE_COUNT, MAX_ROW_COUNT, ROW_LIMIT_MESSAGE } from './limits';
import { readCsvRows, type CsvRow } from './readCsvRows';

export interface CsvTable extends HeaderPosition {
  /** Every non-blank row, including the header and the title rows above it. */
  rows: CsvRow[];
}

export interface ColumnDescription {
  columnIndex: number;
  label: string;
  /** The column's first value, or an empty string. */
  example: string;
}

const EXAMPLE_SEARCH_ROW_COUNT = 100;

// Excel reads a first line of `sep=;` as a setting, and gives it no row number.
const DELIMITER_HINT = /^sep=.\n/i;
const BINARY_FIRST_LINE = /^[^\n\0]*\0/;

export function isHeaderExpected({ headerLikelihood }: CsvTable): boolean {
  return headerLikelihood !== 'unlikely';
}

export function getHeaders(table: CsvTable, hasHeader: boolean): string[] {
  return hasHeader ? (table.rows[table.headerIndex]?.cells ?? []) : [];
}

export function getDataRows(table: CsvTable, hasHeader: boolean): CsvRow[] {
  return hasHeader ? table.rows.slice(table.headerIndex + 1) : table.rows;
}

/** Throws a CsvFileError if `text` is not CSV, has no data row or exceeds a limit. */
export function* readCsvTable(text: string, matchHeaders: HeaderMatcher): BatchedTask<CsvTable> {
  if (text.length > MAX_BYTE_COUNT) throw new CsvFileError(BYTE_LIMIT_MESSAGE);
  if (BINARY_FIRST_LINE.test(text)) throw new CsvFileError(FILE_FORMAT_MESSAGE);

  const normalizedText = text
    .replaceAll('\uFEFF', '')
    .replaceAll('\r\n', '\n')
    .replaceAll('\r', '\n')
    .replace(DELIMITER_HINT, '')
    .trimEnd();
  const { delimiter, headerIndex, headerLikelihood } = detectLayout(normalizedText, matchHeaders);
  const rows = yield* readCsvRows(normalizedText, delimiter);
  const table = { rows, headerIndex, headerLikelihood };

  const dataRowCount = getDataRows(table, isHeaderExpected(table)).length;
  if (dataRowCount > MAX_ROW_COUNT) throw new CsvFileError(ROW_LIMIT_MESSAGE);
  if (dataRowCount === 0) {
    throw new CsvFileError('The file has no rows to import. Check that you saved the right sheet.');
  }
  return table;
}

export function describeColumns(table: CsvTable, hasHeader: boolean): ColumnDescription[] {
  const headers = getHeaders(table, hasHeader);
  const firstRows = getDataRows(table, hasHeader).slice(0, EXAMPLE_SEARCH_ROW_COUNT);
  const columnCount = table.rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  return range(0, columnCount).map((columnIndex) => {
    const exampleRow = firstRows.find(({ cells }) => cells[columnIndex]?.trim());
    return {
      columnIndex,
      label: readCellText(headers[columnIndex]) || `Column ${getColumnLetters(columnIndex)}`,
      example: readCellText(exampleRow?.cells[columnIndex]),
    };
  });
}
