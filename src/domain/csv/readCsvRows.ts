import Papa from 'papaparse';

import { BATCH_SIZE } from '../batches';

import type { BatchedTask } from './batchedTask';
import { CsvFileError } from './CsvFileError';
import { HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT, ROW_LIMIT_MESSAGE } from './limits';

export interface CsvRow {
  /** The 1-based number that a spreadsheet shows for this row. */
  rowNumber: number;
  cells: string[];
}

const SAMPLE_LENGTH = 64 * 1024;

// Papa Parse treats a quote as literal text if a space precedes it.
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  const quotedCell = new RegExp(`(^|[${delimiter}\\n]) *("[^"]*(?:""[^"]*)*")`, 'g');
  return text.replace(quotedCell, '$1$2');
}

// With fastMode, meta.cursor is one row past the end of a preview.
function parseBatch(text: string, delimiter: string): Papa.ParseResult<string[]> {
  return Papa.parse(text, { delimiter, newline: '\n', preview: BATCH_SIZE, fastMode: false });
}

export function isFilledCell(cell: string): boolean {
  return cell.trim() !== '';
}

/** Returns the cells of the first non-blank rows, and ignores quoting errors. */
export function readSampleRows(text: string, delimiter: string): string[][] {
  const sampleText = removeSpacesBeforeQuotes(text.slice(0, SAMPLE_LENGTH), delimiter);
  return parseBatch(sampleText, delimiter)
    .data.filter((cells) => cells.some(isFilledCell))
    .slice(0, HEADER_SEARCH_ROW_COUNT);
}

/** Returns the non-blank rows of `text`, whose line endings must be `\n`. */
export function* readCsvRows(text: string, delimiter: string): BatchedTask<CsvRow[]> {
  const rows: CsvRow[] = [];
  let remainingText = removeSpacesBeforeQuotes(text, delimiter);
  let rowNumber = 1;

  while (remainingText !== '') {
    const { data, errors, meta } = parseBatch(remainingText, delimiter);
    if (errors[0]) {
      const errorRowNumber = rowNumber + (errors[0].row ?? 0);
      throw new CsvFileError(
        `Row ${errorRowNumber} has a quotation mark (") that is out of place or never closed. Fix that row and import the file again.`,
      );
    }
    for (const cells of data) {
      if (cells.some(isFilledCell)) rows.push({ rowNumber, cells });
      rowNumber += 1;
    }
    if (rows.length > HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT) {
      throw new CsvFileError(ROW_LIMIT_MESSAGE);
    }
    remainingText = remainingText.slice(meta.cursor);
    yield null;
  }
  return rows;
}
