import { parseSearchTerms } from '../../domain/search';
import type { Records } from '../records/Records';

import { createTermMatcher } from './searchTextCache';

interface TitledRecord {
  title: string;
  notes?: string;
  /** A follow-up's name for its notes. */
  note?: string;
  deskFileId: string | null;
}

/** A record matches if each word of `query` is in its own text or its desk file's name or code. */
export function createRecordMatcher<Item extends { deskFileId: string | null }>(
  records: Records,
  query: string,
  hasOwnTerm: (item: Item, term: string) => boolean,
): (item: Item) => boolean {
  const terms = parseSearchTerms(query);
  const { getIdentityText } = records.indexes.deskFiles.search;
  return (item) =>
    terms.every(
      (term) => hasOwnTerm(item, term) || getIdentityText(item.deskFileId).includes(term),
    );
}

/** The own text of these records is their title and their notes. */
export function filterByTitleOrDeskFile<Item extends TitledRecord>(
  records: Records,
  items: readonly Item[],
  query: string,
): Item[] {
  if (query === '') return [...items];
  const hasTerm = createTermMatcher(records);
  return items.filter(
    createRecordMatcher(
      records,
      query,
      (item, term) => hasTerm(item.title, term) || hasTerm(item.notes ?? item.note, term),
    ),
  );
}
