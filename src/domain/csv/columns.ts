import { unique } from 'remeda';

import { buildSearchText } from '../search';

/** The 0-based indexes of the columns that each field is read from, in order. */
export type ColumnIndexes<Field extends string> = Record<Field, readonly number[]>;

export interface ColumnMapping<Field extends string> {
  columns: ColumnIndexes<Field>;
  /** If false, every row of the file is data. */
  hasHeader: boolean;
}

export type HeaderMatcher = (headers: readonly string[]) => ColumnIndexes<string>;

/** `E-mail 1 - Value` gives `email1value`. */
export function getHeaderKey(header: string): string {
  return buildSearchText(header.normalize('NFKC')).replace(/[^a-z0-9]/g, '');
}

/** Returns the indexes of the keys that a pattern matches in full, in the order of `patterns`. */
export function findColumns(headerKeys: readonly string[], patterns: readonly string[]): number[] {
  return unique(
    patterns.flatMap((pattern) => {
      const expression = new RegExp(`^(?:${pattern})$`);
      return headerKeys.flatMap((key, index) => (expression.test(key) ? [index] : []));
    }),
  );
}

/** Returns at most one index. */
export function findBestColumn(
  headerKeys: readonly string[],
  patterns: readonly string[],
): number[] {
  return findColumns(headerKeys, patterns).slice(0, 1);
}

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns a spreadsheet's name for a column: `A` for 0, `AA` for 26. */
export function getColumnLetters(columnIndex: number): string {
  const prefixIndex = Math.floor(columnIndex / LETTERS.length) - 1;
  const prefix = prefixIndex < 0 ? '' : getColumnLetters(prefixIndex);
  return prefix + LETTERS.charAt(columnIndex % LETTERS.length);
}
