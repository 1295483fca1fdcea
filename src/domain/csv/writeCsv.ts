import Papa from 'papaparse';

import type { Locale } from '../format/locale';
import { formatAmountInput, type Money } from '../money';

import { mapInBatches, type BatchedTask } from './batchedTask';
import { escapeCellText } from './cellText';

export type CsvColumn<Item> = { header: string } & (
  | { /** The user's text, which is escaped. */ getText: (item: Item) => string | null | undefined }
  | { /** A date, a time or an integer. */ getValue: (item: Item) => string | number | null }
  | { getAmount: (item: Item) => Money }
);

// Without a byte-order mark, Excel reads the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';
const DELIMITER_BEFORE_TEXT = /[,;\t]\D/;

// Excel's delimiter is the semicolon where the decimal mark is a comma, and in these regions.
const SEMICOLON_REGION_CODES = ['CH', 'LI'];

function getDelimiter({ decimalSeparator, regionCode }: Locale): string {
  return decimalSeparator === ',' || SEMICOLON_REGION_CODES.includes(regionCode) ? ';' : ',';
}

function formatCell<Item>(
  column: CsvColumn<Item>,
  item: Item,
  { decimalSeparator }: Locale,
): string {
  if ('getText' in column) return escapeCellText(column.getText(item) ?? '', decimalSeparator);
  if ('getValue' in column) return String(column.getValue(item) ?? '');
  return formatAmountInput(column.getAmount(item), decimalSeparator);
}

/** Returns a header and one row per item, in the CSV dialect that Excel expects in `locale`. */
export function* writeCsv<Item>(
  items: readonly Item[],
  columns: readonly CsvColumn<Item>[],
  locale: Locale,
): BatchedTask<string> {
  const config: Papa.UnparseConfig = {
    delimiter: getDelimiter(locale),
    // A reader that splits on several delimiters must not find a formula inside a cell.
    quotes: (cell: string) => DELIMITER_BEFORE_TEXT.test(cell),
  };
  const formatLine = (cells: string[]): string => `${Papa.unparse([cells], config)}\r\n`;

  const lines = yield* mapInBatches(items, (item) =>
    formatLine(columns.map((column) => formatCell(column, item, locale))),
  );
  return BYTE_ORDER_MARK + formatLine(columns.map(({ header }) => header)) + lines.join('');
}
