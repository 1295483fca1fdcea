import { cleanText, normalizeDigits } from './text';

// Characters that NFD does not decompose into a base letter and an accent.
const CHARACTER_FOLDS: Record<string, string> = {
  ı: 'i',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
};
const FOLDED_CHARACTERS = new RegExp(`[${Object.keys(CHARACTER_FOLDS).join('')}]`, 'g');

/** Joins `fields` into one lowercase string without accents, for `matchesSearchTerms`. */
export function buildSearchText(...fields: (string | null | undefined)[]): string {
  return normalizeDigits(fields.join('\n'))
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(FOLDED_CHARACTERS, (character) => CHARACTER_FOLDS[character] ?? character);
}

export function parseSearchTerms(query: string): string[] {
  return buildSearchText(cleanText(query))
    .split(/[\s,]+/)
    .filter(Boolean);
}

/** True if `searchText` contains every term, in any order. */
export function matchesSearchTerms(searchText: string, terms: readonly string[]): boolean {
  for (const term of terms) {
    if (!searchText.includes(term)) return false;
  }
  return true;
}

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Returns the digits of a query that has only digits and phone punctuation, otherwise null. */
export function parsePhoneQuery(query: string): string | null {
  const text = normalizeDigits(cleanText(query));
  return /^[\d\s+()./\u2010-\u2015-]+$/.test(text) ? extractDigits(text) || null : null;
}
