import { buildSearchText } from '../../domain/search';
import type { Indexes } from '../records/indexes';
import type { Records } from '../records/Records';

// Keyed by the indexes, so that erasing or restoring the records also frees their texts.
const cachesByIndexes = new WeakMap<Indexes, Map<string, string>>();

/** Returns `buildSearchText` for one field, memoized so that a keystroke normalizes only its query. */
export function getCachedTextBuilder({ indexes }: Records): (text: string) => string {
  const cache = cachesByIndexes.get(indexes) ?? new Map<string, string>();
  cachesByIndexes.set(indexes, cache);
  return (text) => {
    let searchText = cache.get(text);
    if (searchText === undefined) {
      searchText = buildSearchText(text);
      cache.set(text, searchText);
    }
    return searchText;
  };
}
