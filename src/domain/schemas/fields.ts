import { isExists } from 'date-fns/isExists';
import * as v from 'valibot';

import { isGreaterAmount, toMoney, ZERO_MONEY, type Money } from '../money';

// The rule of each stored value. Forms, imports and storage all validate with these schemas, so
// their messages are text for the user.

export const MAX_FILE_CODE_LENGTH = 20;
export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTES_LENGTH = 2000;

export interface IntegerRange {
  min: number;
  max: number;
}

export const DURATION_RANGE: IntegerRange = { min: 5, max: 480 };
export const QUANTITY_RANGE: IntegerRange = { min: 1, max: 99 };
export const PLANNED_VISITS_RANGE: IntegerRange = { min: 1, max: 60 };

const MAX_PAYMENT_AMOUNT = toMoney('1000000');

const DATE_PATTERN = '[1-9]\\d{3}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\\d|3[01])';
const TIME_PATTERN = '(?:[01]\\d|2[0-3]):[0-5]\\d';
const SHORTEST_MONTH_DAYS = 28;

function startsWithExistingDate(text: string): boolean {
  const day = Number(text.slice(8, 10));
  if (day <= SHORTEST_MONTH_DAYS) return true;
  return isExists(Number(text.slice(0, 4)), Number(text.slice(5, 7)) - 1, day);
}

// valibot's isoDate() accepts February 31.
function createDateSchema(pattern: string): v.GenericSchema<string> {
  const expression = new RegExp(`^${pattern}$`);
  return v.custom<string>(
    (input) => typeof input === 'string' && expression.test(input) && startsWithExistingDate(input),
    'Choose a date',
  );
}

export function createIntegerSchema({ min, max }: IntegerRange): v.GenericSchema<number> {
  const message = `Enter a whole number from ${min} to ${max}`;
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

/** 1 to 80 characters. `emptyMessage` names the missing value. */
export function createLabelSchema(emptyMessage: string): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.nonEmpty(emptyMessage),
    v.maxLength(MAX_TITLE_LENGTH, `Shorten this to ${MAX_TITLE_LENGTH} characters or fewer`),
  );
}

export const dateSchema = createDateSchema(DATE_PATTERN);
export const dateTimeSchema = createDateSchema(`${DATE_PATTERN}T${TIME_PATTERN}`);
export const timestampSchema = createDateSchema(`${DATE_PATTERN}T${TIME_PATTERN}:[0-5]\\d`);
export const timeSchema = v.pipe(v.string(), v.regex(new RegExp(`^${TIME_PATTERN}$`)));

export const idSchema = v.string();
export const linkSchema = v.nullable(idSchema);

export const titleSchema = createLabelSchema('Enter a title');
export const nameSchema = createLabelSchema('Enter a name');

export const notesSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_NOTES_LENGTH, 'Shorten this to 2,000 characters or fewer'),
);

export const fileCodeSchema = v.pipe(
  v.string(),
  v.nonEmpty('Enter a file code'),
  v.maxLength(MAX_FILE_CODE_LENGTH, `Shorten this to ${MAX_FILE_CODE_LENGTH} characters or fewer`),
);

export const phoneSchema = v.pipe(
  v.string(),
  v.regex(/^[\d+() -]*$/, 'Use only digits, spaces and + ( ) -'),
  v.regex(/^.{5,20}$/, 'Enter a phone number of 5 to 20 characters'),
  v.regex(/\d/, 'Enter the digits of the phone number'),
);

const EMAIL_MESSAGE = 'Enter an email like name@example.com';

// valibot's email() refuses an apostrophe, and rfcEmail() alone accepts a domain with no dot.
export const emailSchema = v.pipe(
  v.string(),
  v.maxLength(254, EMAIL_MESSAGE),
  v.rfcEmail(EMAIL_MESSAGE),
  v.regex(/\.[^.@]{2,}$/, EMAIL_MESSAGE),
);

// Nine integer digits keep every total exact when Intl.NumberFormat receives it as a number.
export const feeSchema = v.custom<Money>(
  (input) => typeof input === 'string' && /^(?:0|[1-9]\d{0,8})\.\d\d$/.test(input),
  'Enter an amount below 1,000,000,000',
);

// Every payment is validated on each load, and the length decides nearly all without big.js.
function exceedsPaymentLimit(amount: Money): boolean {
  return amount.length >= MAX_PAYMENT_AMOUNT.length && isGreaterAmount(amount, MAX_PAYMENT_AMOUNT);
}

export const paymentAmountSchema = v.custom<Money>(
  (input) => v.is(feeSchema, input) && input !== ZERO_MONEY && !exceedsPaymentLimit(input),
  'Enter an amount above 0, up to 1,000,000',
);
