import { isGreaterAmount } from '../money';
import { DURATION_RANGE, MAX_TITLE_LENGTH } from '../schemas/fields';
import type { Service } from '../schemas/service';

import { readCellTexts } from './cellText';
import type { CsvRow } from './readCsvRows';
import { buildSkippedResult, limitLength, quoteValue, type RowResult } from './rowResults';
import { parseBoolean, parseDurationMinutes, parseFeeRange, type FeeRange } from './serviceCells';
import type { ServiceColumnMapping } from './serviceColumns';

export type ImportedService = Omit<Service, 'id' | 'isSample'>;

// Every function that takes `issues` appends a message for each value that it rejects.

const NAME_LIMIT = { label: 'Name', maxLength: MAX_TITLE_LENGTH };

function readDuration([text]: readonly string[], defaultMinutes: number, issues: string[]): number {
  if (text === undefined) return defaultMinutes;
  const durationMinutes = parseDurationMinutes(text);
  if (durationMinutes === null) {
    const { min, max } = DURATION_RANGE;
    issues.push(
      `Duration ${quoteValue(text)} will be ${defaultMinutes} min: it isn't ${min} to ${max} minutes`,
    );
  }
  return durationMinutes ?? defaultMinutes;
}

function readActiveFlag([text]: readonly string[], issues: string[]): boolean {
  if (text === undefined) return true;
  const isActive = parseBoolean(text);
  if (isActive === null) issues.push(`Will be active: ${quoteValue(text)} isn't Yes or No`);
  return isActive ?? true;
}

/** A wrong fee would reach quotes, so any unreadable fee cell rejects the row. */
function readFees(
  cells: readonly string[],
  { columns }: ServiceColumnMapping,
  issues: string[],
): FeeRange | { problem: string } {
  const texts = [columns.fee, columns.feeMin, columns.feeMax].map((columnIndexes) =>
    readCellTexts(cells, columnIndexes).at(0),
  );
  const ranges = texts.map((text) => (text === undefined ? undefined : parseFeeRange(text)));
  const invalidText = texts.find((_, index) => ranges[index] === null);
  if (invalidText) return { problem: `fee ${quoteValue(invalidText)} isn't an amount like 120.50` };

  const [fee, minimum, maximum] = ranges;
  const feeMin = (minimum ?? fee ?? maximum)?.feeMin;
  const feeMax = (maximum ?? fee ?? minimum)?.feeMax;
  if (!feeMin || !feeMax) return { problem: 'it has no fee. Enter 0 if it is free' };
  if (isGreaterAmount(feeMin, feeMax)) return { problem: 'its minimum fee is above its maximum' };
  if (!minimum && !fee) issues.push('Has no minimum fee, so its maximum will be used for both');
  return { feeMin, feeMax };
}

/** Returns a result with the status `new` or `skipped`. Does not look for duplicates. */
export function readServiceRow(
  { rowNumber, cells }: CsvRow,
  mapping: ServiceColumnMapping,
): RowResult<ImportedService> {
  const { columns, defaultDurationMinutes } = mapping;
  const issues: string[] = [];

  const name = limitLength(readCellTexts(cells, columns.name).join(' '), NAME_LIMIT, issues);
  if (name === '') return buildSkippedResult(rowNumber, null, 'it has no name');

  const fees = readFees(cells, mapping, issues);
  if ('problem' in fees) return buildSkippedResult(rowNumber, name, fees.problem);

  const durationTexts = readCellTexts(cells, columns.durationMin);
  const fields = {
    name,
    durationMin: readDuration(durationTexts, defaultDurationMinutes, issues),
    ...fees,
    active: readActiveFlag(readCellTexts(cells, columns.active), issues),
  };
  return { rowNumber, label: name, status: 'new', fields, issues };
}
