import { sortedIndex, sortedLastIndex } from 'remeda';

import type { RecordIndex } from './RecordIndex';

export interface GroupIndex<Item, Key extends string = string> extends RecordIndex<Item> {
  /** Returns the index's own unordered array, which later changes mutate. Copy it to keep it. */
  get: (key: Key) => readonly Item[];
  /** Returns the keys that have at least one item, ascending. Both limits are inclusive. */
  listKeys: (minKey?: Key, maxKey?: Key) => Key[];
  /** Returns the items of `listKeys`, unordered within a key. */
  listItems: (minKey?: Key, maxKey?: Key) => Item[];
}

const EMPTY_GROUP: readonly never[] = [];

/** Groups records by `getKey`. A record whose key is null is not indexed. */
export function createGroupIndex<Item, Key extends string = string>(
  getKey: (item: Item) => Key | null,
  initialItems: readonly Item[] = [],
): GroupIndex<Item, Key> {
  const groups = new Map<Key, Item[]>();
  let sortedKeys: Key[] | null = null;

  function addItem(item: Item): void {
    const key = getKey(item);
    if (key === null) return;
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
      sortedKeys = null;
    }
  }

  function removeItem(item: Item): void {
    const key = getKey(item);
    if (key === null) return;
    const group = groups.get(key) ?? [];
    group.splice(group.lastIndexOf(item), 1);
    if (group.length === 0) {
      groups.delete(key);
      sortedKeys = null;
    }
  }

  function getGroup(key: Key): readonly Item[] {
    return groups.get(key) ?? EMPTY_GROUP;
  }

  function listKeys(minKey?: Key, maxKey?: Key): Key[] {
    sortedKeys ??= [...groups.keys()].sort();
    return sortedKeys.slice(
      minKey ? sortedIndex(sortedKeys, minKey) : 0,
      maxKey ? sortedLastIndex(sortedKeys, maxKey) : sortedKeys.length,
    );
  }

  initialItems.forEach(addItem);
  return {
    get: getGroup,
    listKeys,
    listItems: (minKey, maxKey) => listKeys(minKey, maxKey).flatMap(getGroup),
    applyChanges: (removed, added) => {
      // Adding first keeps sortedKeys valid when the only item of a group is replaced.
      added.forEach(addItem);
      removed.forEach(removeItem);
    },
  };
}
