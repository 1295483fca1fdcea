import { sortBy } from 'remeda';

import type { Service } from '../../domain/schemas/service';
import { buildSearchText, matchesSearchTerms, parseSearchTerms } from '../../domain/search';
import type { Records } from '../records/Records';

interface ServiceLinkCounts {
  appointmentCount: number;
  planLineCount: number;
  quoteLineCount: number;
}

/** Sorted by name, ignoring case and accents. */
export function listServices(records: Records): Service[] {
  return sortBy([...records.services.values()], ({ name }) => buildSearchText(name));
}

/** Keeps the order of `services`, so that a keystroke sorts nothing. */
export function filterServices(services: readonly Service[], query: string): Service[] {
  const terms = parseSearchTerms(query);
  return services.filter(({ name }) => matchesSearchTerms(buildSearchText(name), terms));
}

export function listActiveServices(records: Records): Service[] {
  return listServices(records).filter(({ active }) => active);
}

export function hasActiveService(records: Records): boolean {
  return [...records.services.values()].some(({ active }) => active);
}

/** Requires the `history` stage. */
export function countServiceLinks({ indexes }: Records, serviceId: string): ServiceLinkCounts {
  return {
    appointmentCount: indexes.appointments.serviceCounts.getCount(serviceId),
    planLineCount: indexes.planLines.serviceCounts.getCount(serviceId),
    quoteLineCount: indexes.quoteLines.serviceCounts.getCount(serviceId),
  };
}
