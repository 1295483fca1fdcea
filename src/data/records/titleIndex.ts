import type { RecordIndex } from './RecordIndex';

export interface TitleIndex<Item> extends RecordIndex<Item> {
  /** Tests each distinct title once, and returns the records of those that match. */
  findGroups: (isMatch: (title: string) => boolean) => ReadonlySet<Item>[];
}

/** Unlike a GroupIndex, it removes in constant time: one title can have thousands of records. */
export function createTitleIndex<Item extends { title: string }>(): TitleIndex<Item> {
  const groups = new Map<string, Set<Item>>();

  function addItem(item: Item): void {
    const group = groups.get(item.title);
    if (group) group.add(item);
    else groups.set(item.title, new Set([item]));
  }

  function removeItem(item: Item): void {
    const group = groups.get(item.title);
    group?.delete(item);
    if (group?.size === 0) groups.delete(item.title);
  }

  return {
    findGroups: (isMatch) =>
      [...groups].filter(([title]) => isMatch(title)).map(([, group]) => group),
    applyChanges: (removed, added) => {
      added.forEach(addItem);
      removed.forEach(removeItem);
    },
  };
}
