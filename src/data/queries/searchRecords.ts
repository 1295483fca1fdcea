import type { LocalDate } from '../../domain/localDate';
import type { RecordTypes } from '../../domain/schemas/tables';
import { parseSearchTerms } from '../../domain/search';
import type { Records } from '../records/Records';

import { searchDeskFiles } from './deskFileQueries';
import { listPlans } from './planQueries';
import { listQuotes } from './quoteQueries';
import { searchAppointments } from './searchAppointments';

export const SEARCHED_TABLES = ['deskFiles', 'appointments', 'plans', 'quotes'] as const;

export type SearchedTable = (typeof SEARCHED_TABLES)[number];

export type SearchMatch = {
  [Name in SearchedTable]: { tableName: Name; record: RecordTypes[Name] };
}[SearchedTable];

export interface SearchGroup {
  tableName: SearchedTable;
  matches: SearchMatch[];
  /** True if `limit` excluded further matches. */
  hasMore: boolean;
}

interface SearchCriteria {
  query: string;
  today: LocalDate;
  /** The maximum number of matches per table. */
  limit: number;
  tableNames?: readonly SearchedTable[];
}

function searchTable(
  records: Records,
  tableName: SearchedTable,
  criteria: SearchCriteria,
): SearchMatch[] {
  const toMatches = <Name, Item>(name: Name, items: Item[]): { tableName: Name; record: Item }[] =>
    items.slice(0, criteria.limit).map((record) => ({ tableName: name, record }));

  switch (tableName) {
    case 'deskFiles':
      return toMatches(tableName, searchDeskFiles(records, criteria.query));
    case 'appointments':
      return toMatches(tableName, searchAppointments(records, criteria));
    case 'plans':
      return toMatches(tableName, listPlans(records, criteria));
    case 'quotes':
      return toMatches(tableName, listQuotes(records, criteria));
  }
}

/** Returns a group for each table that has a match. A query without words matches nothing. */
export function searchRecords(records: Records, criteria: SearchCriteria): SearchGroup[] {
  const { query, limit, tableNames = SEARCHED_TABLES } = criteria;
  if (parseSearchTerms(query).length === 0) return [];
  return tableNames.flatMap((tableName) => {
    const matches = searchTable(records, tableName, { ...criteria, limit: limit + 1 });
    if (matches.length === 0) return [];
    return { tableName, matches: matches.slice(0, limit), hasMore: matches.length > limit };
  });
}
