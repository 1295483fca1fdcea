import type { RecordIndex } from './RecordIndex';
import { buildSearchText } from '../../domain/search';

export interface TitleSearchIndex<Item> extends RecordIndex<Item> {
  /** Returns the groups whose title contains `term`, which comes from `parseSearchTerms`. */
  findGroups: (term: string) => ReadonlySet<Item>[];
  /** `title` must be that of an indexed record. */
  getSearchText: (title: string) => string;
}

/** Titles repeat, so each distinct one is normalized and searched once. */
export function createTitleSearchIndex<Item extends { title: string }>(): TitleSearchIndex<Item> {
  // Sets, because a common title has thousands of records, and a cascade can replace them all.
  const groupsByTitle = new Map<string, { searchText: string; items: Set<Item> }>();

  function addItem(item: Item): void {
    const { title } = item;
    const group = groupsByTitle.get(title);
    if (group) group.items.add(item);
    else groupsByTitle.set(title, { searchText: buildSearchText(title), items: new Set([item]) });
  }

  function removeItem(item: Item): void {
    const items = groupsByTitle.get(item.title)?.items;
    items?.delete(item);
    if (items?.size === 0) groupsByTitle.delete(item.title);
  }

  return {
    findGroups: (term) =>
      [...groupsByTitle.values()]
        .filter(({ searchText }) => searchText.includes(term))
        .map(({ items }) => items),
    getSearchText: (title) => groupsByTitle.get(title)?.searchText ?? '',
    applyChanges: (removed, added) => {
      added.forEach(addItem);
      removed.forEach(removeItem);
    },
  };
}
