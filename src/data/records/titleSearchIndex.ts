import { createGroupIndex } from './groupIndex';
import type { RecordIndex } from './RecordIndex';
import { buildSearchText } from '../../domain/search';

export interface TitleSearchIndex<Item> extends RecordIndex<Item> {
  /** Returns the index's own unordered array of the records with `title`. */
  get: (title: string) => readonly Item[];
  /** Returns the distinct titles that contain `term`, which comes from `parseSearchTerms`. */
  findTitles: (term: string) => string[];
}

/** Titles repeat, so each distinct one is normalized and searched once. */
export function createTitleSearchIndex<Item extends { title: string }>(): TitleSearchIndex<Item> {
  const groups = createGroupIndex<Item>(({ title }) => title);
  const searchTextsByTitle = new Map<string, string>();

  return {
    get: groups.get,
    findTitles: (term) => {
      const titles: string[] = [];
      searchTextsByTitle.forEach((searchText, title) => {
        if (searchText.includes(term)) titles.push(title);
      });
      return titles;
    },
    applyChanges: (removed, added) => {
      groups.applyChanges(removed, added);
      for (const { title } of removed) {
        if (groups.get(title).length === 0) searchTextsByTitle.delete(title);
      }
      for (const { title } of added) {
        if (!searchTextsByTitle.has(title)) searchTextsByTitle.set(title, buildSearchText(title));
      }
    },
  };
}
