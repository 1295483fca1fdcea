import { truncate, unique } from 'remeda';

import type { Formatters } from '../format/formatters';
import { calculateLineTotal, ZERO_MONEY, type PricedLine } from '../money';
import { MAX_TITLE_LENGTH } from '../schemas/fields';
import { cleanText } from '../text';

/** `$300.00`, or `Included` for a line that has no fee of its own. */
export function formatLineAmount(line: PricedLine, { formatMoney }: Formatters): string {
  return line.unitFee === ZERO_MONEY ? 'Included' : formatMoney(calculateLineTotal(line));
}

/** Joins the distinct, non-blank `labels` into a title: `Crown, Filling`. */
export function joinLabelsAsTitle(labels: readonly string[]): string {
  const title = unique(labels.map(cleanText)).filter(Boolean).join(', ');
  return truncate(title, MAX_TITLE_LENGTH, { omission: '…' });
}
