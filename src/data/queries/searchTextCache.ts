import { buildSearchText } from '../../domain/search';
import type { Indexes } from '../records/indexes';
import type { Records } from '../records/Records';

// Keyed by the indexes, so that erasing or restoring the records also frees their texts.
const cachesByIndexes = new WeakMap<Indexes, Map<string, string>>();

/** Returns a test for a search term in a field. It normalizes each distinct text only once. */
export function createTermMatcher({
  indexes,
}: Records): (text: string | undefined, term: string) => boolean {
  const cache = cachesByIndexes.get(indexes) ?? new Map<string, string>();
  cachesByIndexes.set(indexes, cache);
  return (text, term) => {
    if (!text) return false;
    let searchText = cache.get(text);
    if (searchText === undefined) {
      searchText = buildSearchText(text);
      cache.set(text, searchText);
    }
    return searchText.includes(term);
  };
}
