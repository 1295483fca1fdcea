import { sortBy } from 'remeda';

import type { PlanLine, QuoteLine } from '../../domain/schemas/lineItem';
import type { Records } from '../records/Records';

export function listPlanLines(records: Records, planId: string): PlanLine[] {
  return sortBy(records.indexes.planLines.byPlan.get(planId), ({ sortIndex }) => sortIndex);
}

export function listQuoteLines(records: Records, quoteId: string): QuoteLine[] {
  return sortBy(records.indexes.quoteLines.byQuote.get(quoteId), ({ sortIndex }) => sortIndex);
}
