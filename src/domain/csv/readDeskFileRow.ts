import * as v from 'valibot';

import type { LocalDate } from '../localDate';
import type { DeskFileFields } from '../schemas/deskFile';
import {
  emailSchema,
  MAX_FILE_CODE_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
  phoneSchema,
} from '../schemas/fields';
import { cleanPhone } from '../text';

import { isScientificNotation, readCellTexts } from './cellText';
import { isAmbiguousDate, parseDateReadings, type DateOrder } from './dateCells';
import type { DeskFileColumnMapping } from './deskFileColumns';
import { limitLength, quoteValue } from './rowResults';

// Every function that takes `issues` appends a message for each value that it rejects.

const NAME_LIMIT = { label: 'Name', maxLength: MAX_TITLE_LENGTH };
const NOTES_LIMIT = { label: 'Notes', maxLength: MAX_NOTES_LENGTH };

// Google Contacts joins the values of one cell with this.
const VALUE_SEPARATOR = ':::';
const DOTTED_PHONE = /^\+?\d+(?:[. ]\d{2,4}){2,}$/;

function readFileCode(
  cells: readonly string[],
  columnIndexes: readonly number[],
  issues: string[],
): string {
  const [text = ''] = readCellTexts(cells, columnIndexes);
  const isDamaged = columnIndexes.some((columnIndex) => isScientificNotation(cells[columnIndex]));
  if (!isDamaged && text.length <= MAX_FILE_CODE_LENGTH) return text;

  const reason = isDamaged
    ? 'the spreadsheet cut off its digits'
    : `it has more than ${MAX_FILE_CODE_LENGTH} characters`;
  issues.push(`Code ${quoteValue(text)} will be replaced with a new one: ${reason}`);
  return '';
}

function splitValues(texts: readonly string[]): string[] {
  return texts.flatMap((text) => text.split(VALUE_SEPARATOR)).map((value) => value.trim());
}

function readPhone(texts: readonly string[], issues: string[]): string | null {
  for (const text of splitValues(texts)) {
    const phone = DOTTED_PHONE.test(text) ? text.replaceAll('.', '-') : cleanPhone(text);
    if (v.is(phoneSchema, phone)) return phone;
    const reason = isScientificNotation(text)
      ? 'the spreadsheet cut off its digits'
      : "it isn't a number like (202) 555-0142";
    issues.push(`Phone ${quoteValue(text)} will be left out: ${reason}`);
  }
  return null;
}

function readEmail(texts: readonly string[], issues: string[]): string | null {
  for (const text of splitValues(texts)) {
    if (v.is(emailSchema, text)) return text;
    issues.push(`Email ${quoteValue(text)} will be left out: it isn't like name@example.com`);
  }
  return null;
}

function readFollowUpDate(
  [text]: readonly string[],
  dateOrder: DateOrder | null,
  issues: string[],
): LocalDate | null {
  if (text === undefined) return null;
  const readings = parseDateReadings(text);
  const isAmbiguous = isAmbiguousDate(readings);
  const date = isAmbiguous
    ? dateOrder && readings[dateOrder]
    : (readings.monthFirst ?? readings.dayFirst);
  if (date !== null) return date;

  const reason = isAmbiguous
    ? 'either the day or the month could come first'
    : "it isn't a date like 2027-01-31";
  issues.push(`Follow-up ${quoteValue(text)} will be left out: ${reason}`);
  return null;
}

/** `fields.fileCode` is empty if the row has no usable code. */
export function readDeskFileRow(
  cells: readonly string[],
  { columns, dateOrder }: DeskFileColumnMapping,
): { fields: DeskFileFields; issues: string[] } {
  const issues: string[] = [];
  const fields = {
    fileCode: readFileCode(cells, columns.fileCode, issues),
    name: limitLength(readCellTexts(cells, columns.name).join(' '), NAME_LIMIT, issues) || null,
    phone: readPhone(readCellTexts(cells, columns.phone), issues),
    email: readEmail(readCellTexts(cells, columns.email), issues),
    notes: limitLength(readCellTexts(cells, columns.notes).join('\n'), NOTES_LIMIT, issues),
    nextFollowUp: readFollowUpDate(readCellTexts(cells, columns.nextFollowUp), dateOrder, issues),
  };
  return { fields, issues };
}
