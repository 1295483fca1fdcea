import { sort } from 'remeda';

import { calculateQuoteBalance, type QuoteBalance } from '../../domain/billing/quoteBalance';
import { sumMoney, type Money } from '../../domain/money';
import { compareByLatestCreation } from '../../domain/recordOrder';
import { isOpenQuote, QUOTE_STATUSES, type Quote } from '../../domain/schemas/quote';
import type { Records } from '../records/Records';

import { filterByTitleOrDeskFile } from './recordMatcher';

export const QUOTE_FILTERS = ['All', 'Open', ...QUOTE_STATUSES] as const;

export type QuoteFilter = (typeof QUOTE_FILTERS)[number];

interface QuoteCriteria {
  filter?: QuoteFilter;
  /** Matches the title, the notes, and the desk file's name and code. */
  query?: string;
  deskFileId?: string;
}

/** `excludedPaymentId` gives the balance without the payment that is being edited. */
export function getQuoteBalance(
  { indexes }: Records,
  quoteId: string,
  excludedPaymentId?: string,
): QuoteBalance {
  return calculateQuoteBalance(
    indexes.quoteLines.byQuote.get(quoteId),
    indexes.payments.byQuote.get(quoteId).filter(({ id }) => id !== excludedPaymentId),
  );
}

/** Sums the balances of the file's Accepted quotes. Negative if they are overpaid in total. */
export function getDeskFileBalance(records: Records, deskFileId: string): Money {
  return sumMoney(
    records.indexes.quotes.byDeskFile
      .get(deskFileId)
      .filter(({ status }) => status === 'Accepted')
      .map(({ id }) => getQuoteBalance(records, id).balance),
  );
}

export function countOpenQuotes({ indexes }: Records): number {
  return indexes.quotes.latestOpen.getItems().length;
}

function matchesFilter(quote: Quote, filter: QuoteFilter): boolean {
  return filter === 'All' || filter === quote.status || (filter === 'Open' && isOpenQuote(quote));
}

/** Returns the matching quotes, latest first. */
export function listQuotes(
  records: Records,
  { filter = 'All', query = '', deskFileId }: QuoteCriteria = {},
): Quote[] {
  const { byDeskFile, latest, latestOpen } = records.indexes.quotes;
  const quotes = deskFileId
    ? sort(byDeskFile.get(deskFileId), compareByLatestCreation)
    : (filter === 'Open' ? latestOpen : latest).getItems();
  const filteredQuotes = quotes.filter((quote) => matchesFilter(quote, filter));
  return filterByTitleOrDeskFile(records, filteredQuotes, query);
}
