import {
  calculateTotal,
  isGreaterAmount,
  subtractMoney,
  ZERO_MONEY,
  type Money,
  type PricedLine,
} from './money';
import type { Payment } from './schemas/payment';
import { sumPayments } from './takings';

export interface QuoteBalance {
  total: Money;
  paid: Money;
  /** `total` minus `paid`. Negative after an overpayment. */
  balance: Money;
}

export function calculateQuoteBalance(
  lines: readonly PricedLine[],
  payments: readonly Payment[],
): QuoteBalance {
  const total = calculateTotal(lines);
  const paid = sumPayments(payments);
  return { total, paid, balance: subtractMoney(total, paid) };
}

/** Returns null unless `paid` exceeds `total`. */
function getOverpayment({ total, paid }: QuoteBalance): Money | null {
  return isGreaterAmount(paid, total) ? subtractMoney(paid, total) : null;
}

/** `$900.00 left`, `Paid in full`, `$50.00 overpaid`, or null if nothing is paid. */
export function formatPaymentProgress(
  quoteBalance: QuoteBalance,
  formatMoney: (amount: Money) => string,
): string | null {
  const { paid, balance } = quoteBalance;
  if (paid === ZERO_MONEY) return null;
  if (balance === ZERO_MONEY) return 'Paid in full';
  const overpayment = getOverpayment(quoteBalance);
  return overpayment ? `${formatMoney(overpayment)} overpaid` : `${formatMoney(balance)} left`;
}

/** Returns the balance as a labelled amount that is never negative. */
export function describeBalance(quoteBalance: QuoteBalance): { label: string; amount: Money } {
  const overpayment = getOverpayment(quoteBalance);
  return overpayment
    ? { label: 'Overpaid by', amount: overpayment }
    : { label: 'Left to pay', amount: quoteBalance.balance };
}
