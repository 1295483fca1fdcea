import { sortBy } from 'remeda';

import type { Service } from '../../domain/schemas/service';
import { buildSearchText, matchesSearchTerms, parseSearchTerms } from '../../domain/search';
import type { Records } from '../records/Records';

/** Returns the services whose name matches `query`, sorted by name. */
export function listServices(records: Records, query = ''): Service[] {
  const terms = parseSearchTerms(query);
  const matches = [...records.services.values()]
    .map((service) => ({ service, searchText: buildSearchText(service.name) }))
    .filter(({ searchText }) => matchesSearchTerms(searchText, terms));
  return sortBy(matches, ({ searchText }) => searchText).map(({ service }) => service);
}

export function listActiveServices(records: Records, query = ''): Service[] {
  return listServices(records, query).filter(({ active }) => active);
}

export function hasActiveService(records: Records): boolean {
  return [...records.services.values()].some(({ active }) => active);
}
