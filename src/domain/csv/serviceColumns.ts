import { findBestColumn, getHeaderKey, type ColumnIndexes, type ColumnMapping } from './columns';
import { getHeaders, isHeaderExpected, type CsvTable } from './csvTable';

/** `fee` holds one amount or a range. `feeMin` and `feeMax` override its bounds. */
export type ServiceField = 'name' | 'durationMin' | 'fee' | 'feeMin' | 'feeMax' | 'active';

export interface ServiceColumnMapping extends ColumnMapping<ServiceField> {
  /** Applies to a row with no usable duration. */
  defaultDurationMinutes: number;
}

const DEFAULT_DURATION_MINUTES = 30;

// Each list holds patterns of header keys, in order of preference.
const SERVICE = '(service|treatment|procedure)';
const FEE = '(fee|price|amount|cost|charge|preis|prix|precio)';
const MIN = '(min|minimum|from|low|lowest)';
const MAX = '(max|maximum|to|high|highest)';
const ANY_CURRENCY_CODE = '(?!min|max|low|tax|vat|old)[a-z]{3}';

const NAME_HEADERS = [
  `${SERVICE}(name)?`,
  '(item)?name|label|title',
  `${SERVICE}?(description|descript|desc)`,
  'item|leistung|nom|nombre',
];
const DURATION_HEADERS = ['(duration|length|(chair)?time)(in)?(mins?|minutes)?', 'minutes|mins'];
// "Cost" and "Amount" are last: beside a price, they are an expense and a quantity.
const FEE_HEADERS = ['(fee|price)', FEE].map((fee) => `(unit|standard|${SERVICE})?${fee}`);
const MIN_FEE_HEADERS = [`${MIN}${FEE}|${FEE}${MIN}`];
const MAX_FEE_HEADERS = [`${MAX}${FEE}|${FEE}${MAX}`, 'max|maximum'];

function findFeeColumn(
  keys: readonly string[],
  patterns: readonly string[],
  currencyCode: string,
): number[] {
  const suffixes = [currencyCode.toLowerCase(), '', ANY_CURRENCY_CODE];
  const suffixedPatterns = patterns.flatMap((pattern) =>
    suffixes.map((suffix) => `(${pattern})${suffix}`),
  );
  return findBestColumn(keys, suffixedPatterns);
}

/** Of several price columns, prefers the one whose header ends with `currencyCode`. */
export function matchServiceHeaders(
  headers: readonly string[],
  currencyCode = '',
): ColumnIndexes<ServiceField> {
  const keys = headers.map(getHeaderKey);
  const feeMax = findFeeColumn(keys, MAX_FEE_HEADERS, currencyCode);
  // Without a maximum beside it, "Min" can mean minutes.
  const minFeeHeaders = feeMax.length > 0 ? [...MIN_FEE_HEADERS, 'min|minimum'] : MIN_FEE_HEADERS;
  return {
    name: findBestColumn(keys, NAME_HEADERS),
    durationMin: findBestColumn(keys, DURATION_HEADERS),
    fee: findFeeColumn(keys, FEE_HEADERS, currencyCode),
    feeMin: findFeeColumn(keys, minFeeHeaders, currencyCode),
    feeMax,
    active: findBestColumn(keys, ['(is)?active', 'enabled']),
  };
}

export function suggestServiceMapping(
  table: CsvTable,
  currencyCode?: string,
): ServiceColumnMapping {
  const hasHeader = isHeaderExpected(table);
  return {
    hasHeader,
    columns: matchServiceHeaders(getHeaders(table, hasHeader), currencyCode),
    defaultDurationMinutes: DEFAULT_DURATION_MINUTES,
  };
}

/** True if `columns` has a name and a fee. */
export function hasServiceColumns({ columns }: ServiceColumnMapping): boolean {
  return columns.name.length > 0 && [columns.fee, columns.feeMin, columns.feeMax].flat().length > 0;
}
