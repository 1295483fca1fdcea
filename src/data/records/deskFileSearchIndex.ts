import { sortedIndexBy } from 'remeda';

import type { RecordIndex } from './RecordIndex';
import { getFileCodeSortKey } from '../../domain/fileCode';
import type { DeskFile } from '../../domain/schemas/deskFile';
import { buildSearchText, extractDigits } from '../../domain/search';

interface SearchEntry {
  deskFile: DeskFile;
  sortKey: string;
  searchText: string;
  phoneDigits: string;
}

export interface DeskFileSearchIndex extends RecordIndex<DeskFile> {
  /** Returns one entry per desk file, in the natural order of the file codes. */
  getSortedEntries: () => readonly SearchEntry[];
}

// Above this count, one sort on the next read is faster than a splice per change.
const MAX_INCREMENTAL_CHANGE_COUNT = 50;

function buildEntry(deskFile: DeskFile): SearchEntry {
  const { fileCode, name, phone, email, notes } = deskFile;
  return {
    deskFile,
    sortKey: getFileCodeSortKey(fileCode),
    searchText: buildSearchText(fileCode, name, phone, email, notes),
    phoneDigits: extractDigits(phone ?? ''),
  };
}

function compareEntries(first: SearchEntry, second: SearchEntry): number {
  if (first.sortKey === second.sortKey) return 0;
  return first.sortKey < second.sortKey ? -1 : 1;
}

export function createDeskFileSearchIndex(): DeskFileSearchIndex {
  const entriesById = new Map<string, SearchEntry>();
  let sortedEntries: SearchEntry[] | null = null;

  function removeEntry({ id }: DeskFile): void {
    const entry = entriesById.get(id);
    if (entry) sortedEntries?.splice(sortedEntries.indexOf(entry), 1);
    entriesById.delete(id);
  }

  function addEntry(deskFile: DeskFile): void {
    const entry = buildEntry(deskFile);
    entriesById.set(deskFile.id, entry);
    if (sortedEntries) {
      const insertionIndex = sortedIndexBy(sortedEntries, entry, ({ sortKey }) => sortKey);
      sortedEntries.splice(insertionIndex, 0, entry);
    }
  }

  return {
    getSortedEntries: () => (sortedEntries ??= [...entriesById.values()].sort(compareEntries)),
    applyChanges: (removed, added) => {
      if (removed.length + added.length > MAX_INCREMENTAL_CHANGE_COUNT) sortedEntries = null;
      removed.forEach(removeEntry);
      added.forEach(addEntry);
    },
  };
}
