import {
  calculateTotal,
  isGreaterAmount,
  subtractMoney,
  ZERO_MONEY,
  type Money,
  type PricedLine,
} from '../money';
import type { Payment } from '../schemas/payment';
import type { QuoteStatus } from '../schemas/quote';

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

interface BalanceDescription {
  label: 'Left to pay' | 'Overpaid by';
  /** Never negative. */
  amount: Money;
}

/** Returns null for a quote that is neither Accepted nor overpaid: nothing is owed on it. */
export function describeBalance(
  { total, paid, balance }: QuoteBalance,
  status: QuoteStatus,
): BalanceDescription | null {
  if (isGreaterAmount(paid, total))
    return { label: 'Overpaid by', amount: subtractMoney(paid, total) };
  return status === 'Accepted' ? { label: 'Left to pay', amount: balance } : null;
}

/** `$900.00 left`, `$450.00 paid`, `Paid in full`, `$50.00 overpaid`, or null if nothing is paid. */
export function formatPaymentProgress(
  quoteBalance: QuoteBalance,
  status: QuoteStatus,
  formatMoney: (amount: Money) => string,
): string | null {
  const { paid, balance } = quoteBalance;
  if (paid === ZERO_MONEY) return null;
  if (balance === ZERO_MONEY) return 'Paid in full';

  const description = describeBalance(quoteBalance, status);
  if (!description) return `${formatMoney(paid)} paid`;
  return `${formatMoney(description.amount)} ${description.label === 'Left to pay' ? 'left' : 'overpaid'}`;
}
