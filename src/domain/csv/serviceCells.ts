import * as v from 'valibot';

import { MINUTES_PER_HOUR } from '../localDate';
import { parseAmount, type Money } from '../money';
import { createIntegerSchema, DURATION_RANGE, feeSchema } from '../schemas/fields';
import { normalizeDigits } from '../text';

export interface FeeRange {
  feeMin: Money;
  feeMax: Money;
}

// U+20A0 to U+20C0 is the Currency Symbols block.
const CURRENCY = '[A-Z]{0,3} ?[$£¥￥฿\\u20A0-\\u20C0]|[A-Z]{3}|(?:kr|Fr|Rs|RM|TL|zł|Kč|Ft|R)\\.?';
const CURRENCY_AFFIX = new RegExp(`^(?:${CURRENCY})\\s*|\\s*(?:${CURRENCY})$`, 'g');
// 95,- and 95.– are whole amounts.
const DASH_FRACTION = /(\d)[.,][-–]/g;
// Databases write money with four decimals.
const PADDED_FRACTION = /([.,]\d\d)00+$/;
const RANGE_SEPARATOR = /[-–—]|\sto\s/i;

const CLOCK_DURATION = /^(\d{1,2}):([0-5]\d)(?::00)?$/;
const UNIT_DURATION =
  /^(?:(\d+(?:\.\d+)?)\s*(?:h|hrs?|hours?)\s*)?(?:(\d+(?:\.0{1,2})?)\s*(?:m|mins?\.?|minutes?)?)?$/;
const durationSchema = createIntegerSchema(DURATION_RANGE);

function parseFee(text: string): Money | null {
  const amountText = text.trim().replace(CURRENCY_AFFIX, '').replace(PADDED_FRACTION, '$1');
  // A file has no locale, so either mark groups thousands when three digits follow it.
  const amount = parseAmount(amountText, '.') ?? parseAmount(amountText, ',');
  return v.is(feeSchema, amount) ? amount : null;
}

/** Reads `$95`, `1.250,50 €`, `from 80` and `60–95`. Does not compare the bounds. */
export function parseFeeRange(text: string): FeeRange | null {
  const fees = text
    .replace(/^from\s/i, '')
    .replace(DASH_FRACTION, '$1')
    .split(RANGE_SEPARATOR)
    .map(parseFee);
  const [feeMin, feeMax = feeMin] = fees;
  return feeMin && feeMax && fees.length <= 2 ? { feeMin, feeMax } : null;
}

/** Reads `45`, `45 min`, `1 h 30`, `1.5 hours` and `1:30`. Null outside DURATION_RANGE. */
export function parseDurationMinutes(text: string): number | null {
  const durationText = normalizeDigits(text).toLowerCase().replace(',', '.');
  const [, hours = 0, minutes = 0] =
    CLOCK_DURATION.exec(durationText) ?? UNIT_DURATION.exec(durationText) ?? [];
  const durationMinutes = Number(hours) * MINUTES_PER_HOUR + Number(minutes);
  return v.is(durationSchema, durationMinutes) ? durationMinutes : null;
}

export function parseBoolean(text: string): boolean | null {
  if (/^(?:yes|y|true|1|active)$/i.test(text)) return true;
  return /^(?:no|n|false|0|inactive)$/i.test(text) ? false : null;
}
