import { sortedIndexWith } from 'remeda';

import { getFileCodeSortKey } from '../../domain/fileCode';
import { compareText } from '../../domain/recordOrder';
import type { DeskFile } from '../../domain/schemas/deskFile';
import { buildSearchText, extractDigits } from '../../domain/search';
import { createSubstringFinder } from '../../domain/substringFinder';

import type { RecordIndex } from './RecordIndex';
import { createSortedIndex } from './sortedIndex';

interface SearchEntry {
  deskFile: DeskFile;
  sortKey: string;
  searchText: string;
  /** The search text of the code and the name. */
  identityText: string;
}

export interface DeskFileSearchIndex extends RecordIndex<DeskFile> {
  /** Returns the entries whose searchText has `term`, in the natural order of the file codes. */
  findEntries: (term: string) => readonly SearchEntry[];
  findByCode: (fileCode: string) => DeskFile | undefined;
  /** Returns an empty string for a null link. */
  getIdentityText: (deskFileId: string | null) => string;
}

/** Has the phone number twice: as entered, and as digits only. */
export function buildDeskFileSearchText({ fileCode, name, phone, email, notes }: DeskFile): string {
  return buildSearchText(fileCode, name, phone, extractDigits(phone ?? ''), email, notes);
}

function buildEntry(deskFile: DeskFile): SearchEntry {
  return {
    deskFile,
    sortKey: getFileCodeSortKey(deskFile.fileCode),
    searchText: buildDeskFileSearchText(deskFile),
    identityText: buildSearchText(deskFile.fileCode, deskFile.name),
  };
}

function compareEntries(first: SearchEntry, second: SearchEntry): number {
  return (
    compareText(first.sortKey, second.sortKey) || compareText(first.deskFile.id, second.deskFile.id)
  );
}

export function createDeskFileSearchIndex(): DeskFileSearchIndex {
  const entriesById = new Map<string | null, SearchEntry>();
  const sortedEntries = createSortedIndex(compareEntries);
  let findSubstring: ((term: string) => SearchEntry[]) | null = null;

  return {
    findEntries: (term) => {
      if (term === '') return sortedEntries.getItems();
      findSubstring ??= createSubstringFinder(
        sortedEntries.getItems(),
        (entry) => entry.searchText,
      );
      return findSubstring(term);
    },
    findByCode: (fileCode) => {
      const sortKey = getFileCodeSortKey(fileCode);
      const entries = sortedEntries.getItems();
      const entry = entries[sortedIndexWith(entries, (other) => other.sortKey < sortKey)];
      return entry?.sortKey === sortKey ? entry.deskFile : undefined;
    },
    getIdentityText: (deskFileId) => entriesById.get(deskFileId)?.identityText ?? '',
    applyChanges: (removed, added) => {
      const removedEntries = removed.flatMap(({ id }) => entriesById.get(id) ?? []);
      const addedEntries = added.map(buildEntry);
      for (const { id } of removed) entriesById.delete(id);
      for (const entry of addedEntries) entriesById.set(entry.deskFile.id, entry);
      sortedEntries.applyChanges(removedEntries, addedEntries);
      findSubstring = null;
    },
  };
}
