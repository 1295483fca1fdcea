import type { Money } from './money';
import type { Service } from './schemas/service';

/** `$95.00 – $130.00`, or one amount if feeMin equals feeMax. */
export function formatFeeRange(
  { feeMin, feeMax }: Pick<Service, 'feeMin' | 'feeMax'>,
  formatMoney: (amount: Money) => string,
): string {
  if (feeMin === feeMax) return formatMoney(feeMin);
  return `${formatMoney(feeMin)} – ${formatMoney(feeMax)}`;
}
