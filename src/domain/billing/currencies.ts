import { unique } from 'remeda';

import { buildSearchText, matchesSearchTerms, parseSearchTerms } from '../search';

import { CURRENCY_NAMES } from './currencyNames';

/** Returns `currencyCode` itself for a currency that is no longer in circulation. */
export function getCurrencyName(currencyCode: string): string {
  return CURRENCY_NAMES[currencyCode] ?? currencyCode;
}

/** Matches codes and names. `selectedCode` is listed first, and the others by code. */
export function searchCurrencyCodes(query: string, selectedCode: string): string[] {
  const terms = parseSearchTerms(query);
  return unique([selectedCode, ...Object.keys(CURRENCY_NAMES)]).filter((code) =>
    matchesSearchTerms(buildSearchText(code, getCurrencyName(code)), terms),
  );
}
