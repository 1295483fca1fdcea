import type { RecordIndex } from './RecordIndex';
import { createSortedIndex } from './sortedIndex';
import { getFileCodeSortKey } from '../../domain/fileCode';
import { compareText } from '../../domain/recordOrder';
import type { DeskFile } from '../../domain/schemas/deskFile';
import { buildSearchText, extractDigits } from '../../domain/search';

interface SearchEntry {
  deskFile: DeskFile;
  sortKey: string;
  searchText: string;
  identityText: string;
  phoneDigits: string;
}

export interface DeskFileSearchIndex extends RecordIndex<DeskFile> {
  /** Returns one entry per desk file, in the natural order of the file codes. */
  getSortedEntries: () => readonly SearchEntry[];
  /** Returns the search text of the code and the name, or an empty string for a null link. */
  getIdentityText: (deskFileId: string | null) => string;
}

function buildEntry(deskFile: DeskFile): SearchEntry {
  const { fileCode, name, phone, email, notes } = deskFile;
  return {
    deskFile,
    sortKey: getFileCodeSortKey(fileCode),
    searchText: buildSearchText(fileCode, name, phone, email, notes),
    identityText: buildSearchText(fileCode, name),
    phoneDigits: extractDigits(phone ?? ''),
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

  return {
    getSortedEntries: sortedEntries.getItems,
    getIdentityText: (deskFileId) => entriesById.get(deskFileId)?.identityText ?? '',
    applyChanges: (removed, added) => {
      const removedEntries = removed.flatMap(({ id }) => entriesById.get(id) ?? []);
      const addedEntries = added.map(buildEntry);
      for (const { id } of removed) entriesById.delete(id);
      for (const entry of addedEntries) entriesById.set(entry.deskFile.id, entry);
      sortedEntries.applyChanges(removedEntries, addedEntries);
    },
  };
}
