import type { LineItem } from '../../domain/schemas/lineItem';
import type { LineItemFields } from '../../domain/schemas/lineItemForm';
import { putRecord, removeRecord, type RecordChange } from '../changes';
import { listPlanLines, listQuoteLines } from '../queries/lineItemQueries';
import type { Records } from '../records/Records';

/** A line takes the id of the stored line at its index, so a copied line never keeps its own. */
function assignLineIds(
  lines: readonly LineItemFields[],
  storedLines: readonly LineItem[],
  createId: () => string,
): (LineItem & { sortIndex: number })[] {
  return lines.map(({ serviceId, label, qty, unitFee }, sortIndex) => {
    const id = storedLines[sortIndex]?.id ?? createId();
    return { id, serviceId, label, qty, unitFee, sortIndex };
  });
}

export function replacePlanLines(
  records: Records,
  planId: string,
  lines: readonly LineItemFields[],
  createId: () => string,
): RecordChange[] {
  const storedLines = listPlanLines(records, planId);
  const newLines = assignLineIds(lines, storedLines, createId);
  return [
    ...newLines.map((line) => putRecord('planLines', { ...line, planId })),
    ...storedLines.slice(lines.length).map(({ id }) => removeRecord('planLines', id)),
  ];
}

export function replaceQuoteLines(
  records: Records,
  quoteId: string,
  lines: readonly LineItemFields[],
  createId: () => string,
): RecordChange[] {
  const storedLines = listQuoteLines(records, quoteId);
  const newLines = assignLineIds(lines, storedLines, createId);
  return [
    ...newLines.map((line) => putRecord('quoteLines', { ...line, quoteId })),
    ...storedLines.slice(lines.length).map(({ id }) => removeRecord('quoteLines', id)),
  ];
}
