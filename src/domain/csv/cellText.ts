import type { DecimalSeparator } from '../money';
import { cleanText } from '../text';

const MONTH_NAME = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';
const TOTAL_LABEL_PATTERN = '(?:grand |sub)?totals?[\\s:\\d]*$';
const TOTAL_LABEL = new RegExp(`^\\s*${TOTAL_LABEL_PATTERN}`, 'i');

// Text that a spreadsheet evaluates or rewrites when it opens a CSV file.
const CONVERTED_TEXT_PATTERNS = [
  // =1+1, +1 202 555 0142, and the fullwidth forms of the same signs
  '[=+\\-@＝＋－＠]',
  // 00042, 1.50, 12E3, (12345), 50%
  '[($€£]?[.,]?\\d[\\d., ]*(?:e[+-]?\\d+)?[)%€]?$',
  // 1-2, 3/2027, 12:30, 2027-01-12
  '(?:\\d{1,2}[-/:]\\d{1,4}|\\d{4}[-/]\\d{1,2})(?:[-/:]\\d{1,4})?$',
  // MAR-01, 1 May
  `(?:${MONTH_NAME}[- ]?\\d{1,4}|\\d{1,2}[- ]?${MONTH_NAME})(?:,?[- ]\\d{2,4})?$`,
  '(?:true|false)$',
  // Unescaped, this would make an import skip its row.
  TOTAL_LABEL_PATTERN,
];

// Leading apostrophes are skipped, so that text which looks escaped is escaped again.
const CONVERTED_TEXT = new RegExp(`^['\\s]*(?:${CONVERTED_TEXT_PATTERNS.join('|')})`, 'i');

// Excel shows an integer of 12 or more digits in scientific notation.
const SHORT_INTEGER = /^[1-9]\d{0,10}$/;
// 06 12 34 56 78 is a number in no locale, and 020 7946 0958 in none with a decimal point.
const PAIRED_DIGITS = /^\d{2,}(?: \d\d){3,}$/;
const GROUPED_DIGITS = /^(?=.{8})\d{2,}(?: \d{3,})+$/;

// Other programs keep leading zeros by writing ="00042".
const STRING_FORMULA = /^="([^"]*)"$/;
// Programs that hold a code or a phone as a float write 100234.0.
const WHOLE_FLOAT = /^(\d+)\.0$/;

/** Prefixes an apostrophe if a spreadsheet would not keep `text` as it is. */
export function escapeCellText(text: string, decimalSeparator: DecimalSeparator): string {
  const isPreserved =
    !CONVERTED_TEXT.test(text) ||
    SHORT_INTEGER.test(text) ||
    PAIRED_DIGITS.test(text) ||
    (decimalSeparator === '.' && GROUPED_DIGITS.test(text));
  return isPreserved ? text : `'${text}`;
}

/** Cleans `cell` as typed text is cleaned, and reverses `escapeCellText`. */
export function readCellText(cell: string | undefined): string {
  if (!cell) return '';
  const text = cleanText(cell);
  if (text.startsWith("'") && CONVERTED_TEXT.test(text)) return text.slice(1).trim();
  if (text.startsWith('=')) return text.replace(STRING_FORMULA, '$1').trim();
  return text.endsWith('.0') ? text.replace(WHOLE_FLOAT, '$1') : text;
}

/** Returns the non-blank texts of the cells at `columnIndexes`, in that order. */
export function readCellTexts(
  cells: readonly string[],
  columnIndexes: readonly number[],
): string[] {
  return columnIndexes.map((columnIndex) => readCellText(cells[columnIndex])).filter(Boolean);
}

/** True for a number such as 4.48E+11, whose last digits a spreadsheet has discarded. */
export function isScientificNotation(cell: string | undefined): boolean {
  return cell !== undefined && /^\s*\d(?:[.,]\d+)?e\+\d+\s*$/i.test(cell);
}

export function isTotalLabel(cell: string): boolean {
  return TOTAL_LABEL.test(cell);
}
