import { sortBy, sumBy, unique } from 'remeda';

import { getDeskFileIdentityText } from './searchTextCache';
import { parseSearchTerms } from '../../domain/search';
import type { GroupIndex } from '../records/groupIndex';
import { findRecord, type Records } from '../records/Records';
import type { TitleSearchIndex } from '../records/titleSearchIndex';

// With more candidates than this, matches are so dense that an ordered scan reaches its limit first.
const MAX_CANDIDATE_COUNT = 1000;

export interface TitledRecord {
  title: string;
  deskFileId: string | null;
}

export interface TitleIndexes<Item> {
  byTitle: TitleSearchIndex<Item>;
  byDeskFile: GroupIndex<Item>;
}

interface TitleSearch<Item> {
  /** True if each word of the query is in the title, or in the desk file's name or code. */
  isMatch: (record: Item) => boolean;
  /** An unordered superset of the matches, or null if it would exceed MAX_CANDIDATE_COUNT. */
  candidates: Item[] | null;
}

/** A search term, and the titles that contain it. */
interface Criterion {
  term: string;
  titles: Set<string>;
}

/** A match has every term in its title, or has the first missing term in its desk file. */
function findCandidates<Item>(
  records: Records,
  { byTitle, byDeskFile }: TitleIndexes<Item>,
  [firstCriterion, ...otherCriteria]: Criterion[],
): Item[] | null {
  if (!firstCriterion) return null;
  const deskFileTerms = new Set([firstCriterion.term]);
  const groups: (readonly Item[])[] = [];
  for (const title of firstCriterion.titles) {
    const unmetCriterion = otherCriteria.find(({ titles }) => !titles.has(title));
    if (unmetCriterion) deskFileTerms.add(unmetCriterion.term);
    else groups.push(byTitle.get(title));
  }

  let candidateCount = sumBy(groups, (group) => group.length);
  for (const term of deskFileTerms) {
    for (const entry of records.indexes.deskFiles.search.getSortedEntries()) {
      if (candidateCount > MAX_CANDIDATE_COUNT) break;
      if (!entry.searchText.includes(term)) continue;
      const group = byDeskFile.get(entry.deskFile.id);
      groups.push(group);
      candidateCount += group.length;
    }
  }
  return candidateCount > MAX_CANDIDATE_COUNT ? null : unique(groups.flat());
}

export function prepareTitleSearch<Item extends TitledRecord>(
  records: Records,
  indexes: TitleIndexes<Item>,
  query: string,
): TitleSearch<Item> {
  // A longer term has fewer candidates.
  const criteria = sortBy(parseSearchTerms(query), [({ length }) => length, 'desc']).map(
    (term) => ({
      term,
      titles: new Set(indexes.byTitle.findTitles(term)),
    }),
  );

  return {
    candidates: findCandidates(records, indexes, criteria),
    isMatch: ({ title, deskFileId }) =>
      criteria.every(
        ({ term, titles }) =>
          titles.has(title) ||
          getDeskFileIdentityText(findRecord(records, 'deskFiles', deskFileId)).includes(term),
      ),
  };
}
