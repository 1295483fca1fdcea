import { createSearchTextGetter, getDeskFileIdentityText } from './searchTextCache';
import { matchesSearchTerms, parseSearchTerms } from '../../domain/search';
import { findRecord, type Records } from '../records/Records';

interface TitledRecord {
  title: string;
  notes?: string;
  /** A follow-up's name for its notes. */
  note?: string;
  deskFileId: string | null;
}

const getOwnText = createSearchTextGetter<TitledRecord>(({ title, notes, note }) => [
  title,
  notes ?? note ?? null,
]);

/** Matches each word of `query` against the title, the notes, and the desk file's name and code. */
export function filterByTitleOrDeskFile<Item extends TitledRecord>(
  records: Records,
  items: readonly Item[],
  query: string,
): Item[] {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return [...items];
  return items.filter((item) => {
    const deskFileText = getDeskFileIdentityText(findRecord(records, 'deskFiles', item.deskFileId));
    return matchesSearchTerms(`${getOwnText(item)}\n${deskFileText}`, terms);
  });
}
