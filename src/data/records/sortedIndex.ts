import { sortedIndexWith } from 'remeda';

import type { RecordIndex } from './RecordIndex';

export interface SortedIndex<Item> extends RecordIndex<Item> {
  /** Returns the index's own array, which later changes mutate. Copy it to keep it. */
  getItems: () => readonly Item[];
}

// Above this count, one sort on the next read is faster than a splice per change.
const MAX_INCREMENTAL_CHANGE_COUNT = 50;

/** `compareItems` must return 0 only for two versions of one item. */
export function createSortedIndex<Item>(
  compareItems: (first: Item, second: Item) => number,
  isIndexed: (item: Item) => boolean = () => true,
): SortedIndex<Item> {
  let items: Item[] = [];
  let isSorted = true;

  function findSortedIndex(item: Item): number {
    return sortedIndexWith(items, (other) => compareItems(other, item) < 0);
  }

  function replaceItems(removed: Item[], added: Item[]): void {
    isSorted &&= removed.length + added.length <= MAX_INCREMENTAL_CHANGE_COUNT;
    if (isSorted) {
      for (const item of removed) items.splice(findSortedIndex(item), 1);
      for (const item of added) items.splice(findSortedIndex(item), 0, item);
    } else {
      const removedItems = new Set(removed);
      if (removedItems.size > 0) items = items.filter((item) => !removedItems.has(item));
      items.push(...added);
    }
  }

  return {
    getItems: () => {
      if (!isSorted) items.sort(compareItems);
      isSorted = true;
      return items;
    },
    applyChanges: (removed, added) =>
      replaceItems(removed.filter(isIndexed), added.filter(isIndexed)),
  };
}
