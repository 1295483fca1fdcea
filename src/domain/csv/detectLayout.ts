import { firstBy, map, prop } from 'remeda';

import type { HeaderMatcher } from './columns';
import { isFilledCell, readSampleRows } from './readCsvRows';

// In order of precedence. Commas are last, because they also occur in names and amounts.
const DELIMITERS = ['\t', ';', ','] as const;

// One match can be a value, such as "Mobile" in a column of phone types.
const CERTAIN_HEADER_FIELD_COUNT = 2;

export interface HeaderPosition {
  /** The index, among the non-blank rows, of the row that is the header if the file has one. */
  headerIndex: number;
  headerLikelihood: 'certain' | 'likely' | 'unlikely';
}

interface Layout extends HeaderPosition {
  delimiter: string;
  matchedFieldCount: number;
  splitRowCount: number;
}

function countMatchedFields(cells: readonly string[], matchHeaders: HeaderMatcher): number {
  return Object.values(matchHeaders(cells)).filter((indexes) => indexes.length > 0).length;
}

/** Skips title rows, which fill at most half as many cells as the fullest row. */
function findFirstFullRowIndex(rows: readonly string[][]): number {
  const filledCounts = rows.map((cells) => cells.filter(isFilledCell).length);
  const maxFilledCount = Math.max(...filledCounts);
  return filledCounts.findIndex((filledCount) => filledCount > maxFilledCount / 2);
}

function findHeader(rows: readonly string[][], matchHeaders: HeaderMatcher): HeaderPosition {
  const certainIndex = rows.findIndex(
    (cells) => countMatchedFields(cells, matchHeaders) >= CERTAIN_HEADER_FIELD_COUNT,
  );
  if (certainIndex >= 0) return { headerIndex: certainIndex, headerLikelihood: 'certain' };

  const headerIndex = Math.max(0, findFirstFullRowIndex(rows));
  const cells = rows[headerIndex] ?? [];
  const isLikely = countMatchedFields(cells, matchHeaders) > 0 || !/\d\d|@/.test(cells.join());
  return { headerIndex, headerLikelihood: isLikely ? 'likely' : 'unlikely' };
}

function measureLayout(text: string, delimiter: string, matchHeaders: HeaderMatcher): Layout {
  const rows = readSampleRows(text, delimiter);
  const header = findHeader(rows, matchHeaders);
  const headers = rows[header.headerIndex] ?? [];
  return {
    ...header,
    delimiter,
    matchedFieldCount: countMatchedFields(headers, matchHeaders),
    splitRowCount: rows.filter((cells) => cells.length > 1).length,
  };
}

// Papa Parse's own guess expects rows of equal length, which title rows and short rows are not.
export function detectLayout(text: string, matchHeaders: HeaderMatcher): Layout {
  const layouts = map(DELIMITERS, (delimiter) => measureLayout(text, delimiter, matchHeaders));
  return firstBy(layouts, [prop('matchedFieldCount'), 'desc'], [prop('splitRowCount'), 'desc']);
}
