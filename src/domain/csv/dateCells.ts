import * as v from 'valibot';

import type { LocalDate } from '../localDate';
import { dateSchema } from '../schemas/fields';
import { normalizeDigits } from '../text';

import { visitInBatches, type BatchedTask } from './batchedTask';
import { readCellTexts } from './cellText';
import type { CsvRow } from './readCsvRows';

export const DATE_ORDERS = ['monthFirst', 'dayFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date that a text means in each order, or null if it is no date in that order. */
export type DateReadings = Record<DateOrder, LocalDate | null>;

export interface DateColumnAnalysis {
  /** The order that some dates require, if no other date contradicts it. */
  requiredOrder: DateOrder | null;
  /** The first text that is a different date in each order. */
  ambiguousText: string | null;
}

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
const TIME_SUFFIX = /(?:t|,?\s+)\d{1,2}:\d\d.*$/;
const YEAR_FIRST_DATE = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const COMPACT_DATE = /^(20[1-9]\d)(\d\d)(\d\d)$/;
const YEAR_LAST_DATE =
  /^(\d{1,2}|[a-z]{3,})(?:st|nd|rd|th)?[-/.\s]+(\d{1,2}|[a-z]{3,})(?:st|nd|rd|th)?[-/.,\s]+(\d{4}|\d\d)$/;

/** `month` is a number or an English name. A two-digit year is in this century. */
function buildDate(year: string, month: string, day: string): LocalDate | null {
  const monthNumber = Number(month) || MONTH_NAMES.findIndex((name) => name.startsWith(month)) + 1;
  const paddedMonth = String(monthNumber).padStart(2, '0');
  const date = `${year.padStart(4, '20')}-${paddedMonth}-${day.padStart(2, '0')}`;
  return v.is(dateSchema, date) ? date : null;
}

/** Ignores a weekday and a time of day. */
export function parseDateReadings(text: string): DateReadings {
  const dateText = normalizeDigits(text.toLowerCase())
    .replace(WEEKDAY_PREFIX, '')
    .replace(TIME_SUFFIX, '');

  const yearFirstMatch = YEAR_FIRST_DATE.exec(dateText) ?? COMPACT_DATE.exec(dateText);
  if (yearFirstMatch) {
    const [, year = '', month = '', day = ''] = yearFirstMatch;
    const date = buildDate(year, month, day);
    return { monthFirst: date, dayFirst: date };
  }

  const [, first = '', second = '', year = ''] = YEAR_LAST_DATE.exec(dateText) ?? [];
  const monthFirst = buildDate(year, first, second);
  const dayFirst = buildDate(year, second, first);
  const hasMonthName = /[a-z]/.test(first + second);
  const date = monthFirst ?? dayFirst;
  return hasMonthName ? { monthFirst: date, dayFirst: date } : { monthFirst, dayFirst };
}

export function isAmbiguousDate({ monthFirst, dayFirst }: DateReadings): boolean {
  return monthFirst !== null && dayFirst !== null && monthFirst !== dayFirst;
}

export function* analyzeDateColumn(
  rows: readonly CsvRow[],
  columnIndexes: readonly number[],
): BatchedTask<DateColumnAnalysis> {
  const requiredOrders = new Set<DateOrder>();
  let ambiguousText: string | null = null;

  yield* visitInBatches(rows, ({ cells }) => {
    const [text] = readCellTexts(cells, columnIndexes);
    if (text === undefined || YEAR_FIRST_DATE.test(text)) return;
    const readings = parseDateReadings(text);
    if (isAmbiguousDate(readings)) ambiguousText ??= text;
    if (readings.monthFirst && !readings.dayFirst) requiredOrders.add('monthFirst');
    if (readings.dayFirst && !readings.monthFirst) requiredOrders.add('dayFirst');
  });

  const [requiredOrder = null, conflictingOrder] = requiredOrders;
  return { requiredOrder: conflictingOrder ? null : requiredOrder, ambiguousText };
}
