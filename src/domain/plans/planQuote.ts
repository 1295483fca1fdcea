import { ZERO_MONEY } from '../money';
import type { LineItemFields } from '../schemas/lineItemForm';
import type { CarePlan } from '../schemas/plan';

/**
 * Returns quote lines whose total is the plan's fee. A quote has no fee override and a line cannot
 * be negative, so the first line carries the whole fee and the plan's lines follow at no charge.
 */
export function buildFlatFeeLines(
  { title, estimatedFee }: Pick<CarePlan, 'title' | 'estimatedFee'>,
  lines: readonly LineItemFields[],
): LineItemFields[] {
  return [
    { serviceId: null, label: title, qty: 1, unitFee: estimatedFee },
    ...lines.map((line) => ({ ...line, unitFee: ZERO_MONEY })),
  ];
}
