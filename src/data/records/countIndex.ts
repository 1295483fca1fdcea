import type { RecordIndex } from './RecordIndex';

export interface CountIndex<Item, Key> extends RecordIndex<Item> {
  getCount: (key: Key) => number;
}

export function createCountIndex<Item, Key>(getKey: (item: Item) => Key): CountIndex<Item, Key> {
  const counts = new Map<Key, number>();

  function addToCounts(items: readonly Item[], delta: number): void {
    for (const key of items.map(getKey)) counts.set(key, (counts.get(key) ?? 0) + delta);
  }

  return {
    getCount: (key) => counts.get(key) ?? 0,
    applyChanges: (removed, added) => {
      addToCounts(removed, -1);
      addToCounts(added, 1);
    },
  };
}
