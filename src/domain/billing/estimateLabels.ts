import { unique } from 'remeda';

import type { Formatters } from '../format/formatters';
import type { LocalDate } from '../localDate';
import { DEFAULT_LINE_LABEL } from '../schemas/estimateForm';
import type { LineItemFields } from '../schemas/lineItemForm';

import {
  calculateEstimate,
  type Estimate,
  type EstimateInput,
  type EstimateTerms,
} from './estimate';
import { joinLabelsAsTitle } from './lineItemLabels';

/** `2 × $33.33 + 1 × $33.34`. Returns null if every visit has the same amount. */
export function formatExactSplit(
  { visitAmounts }: Estimate,
  { formatMoney }: Formatters,
): string | null {
  const distinctAmounts = unique(visitAmounts);
  if (distinctAmounts.length === 1) return null;
  return distinctAmounts
    .map((amount) => {
      const visitCount = visitAmounts.filter((other) => other === amount).length;
      return `${visitCount} × ${formatMoney(amount)}`;
    })
    .join(' + ');
}

function formatVisitDates(
  { visitCount, startDate, intervalDays }: EstimateTerms,
  { completionDate }: Estimate,
  { formatCount, formatDate }: Formatters,
): string {
  const startText = formatDate(startDate, 'monthDayYear');
  if (visitCount === 1 || intervalDays === 0) return startText;
  const completionText = formatDate(completionDate, 'monthDayYear');
  return `${startText} to ${completionText}, ${formatCount(intervalDays, 'day')} apart`;
}

/** Returns the deposit and the visit terms, one on each line, as the notes of a quote. */
export function formatEstimateNotes(input: EstimateInput, formatters: Formatters): string {
  const { formatMoney } = formatters;
  const depositLine = `Deposit: ${formatMoney(input.deposit)}`;
  const estimate = calculateEstimate(input);
  if (!estimate) return depositLine;

  return [
    depositLine,
    `Balance after deposit: ${formatMoney(estimate.balance)}`,
    `Per visit: ${formatExactSplit(estimate, formatters) ?? formatMoney(estimate.perVisitAmount)}`,
    `Visits: ${input.visitCount} × ${input.minutesPerVisit} min`,
    `Dates: ${formatVisitDates(input, estimate, formatters)}`,
  ].join('\n');
}

/** Returns the title of the saved quote: the labels that the user gave, or else the date. */
export function formatEstimateTitle(
  lines: readonly LineItemFields[],
  today: LocalDate,
  { formatDate }: Formatters,
): string {
  const labels = lines.map(({ label }) => label).filter((label) => label !== DEFAULT_LINE_LABEL);
  return joinLabelsAsTitle(labels) || `Estimate of ${formatDate(today, 'monthDayYear')}`;
}
