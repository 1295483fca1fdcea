import type { CarePlan } from '../../domain/schemas/plan';
import type { Quote } from '../../domain/schemas/quote';
import type { Records } from '../records/Records';

import { listQuotes } from './quoteQueries';

/** A quote has no link to a plan, but one that was created from `plan` has its title and desk file. */
export function listPlanQuotes(records: Records, { title, deskFileId }: CarePlan): Quote[] {
  return listQuotes(records, { deskFileId: deskFileId ?? undefined }).filter(
    (quote) => quote.title === title && quote.deskFileId === deskFileId,
  );
}
