import type { PaymentDay } from '../../data/queries/paymentQueries';
import type { LocalDate } from '../../domain/localDate';
import type { Payment } from '../../domain/schemas/payment';

export type PaymentListItem = { key: string } & (
  | { kind: 'month'; startDate: LocalDate }
  | { kind: 'day'; day: PaymentDay }
  | { kind: 'payment'; payment: Payment; isFirst: boolean; isLast: boolean }
);

function getStartOfMonth(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

/** Flattens `days` into list items. With `hasMonthTotals`, an item precedes each month's days. */
export function buildPaymentListItems(
  days: readonly PaymentDay[],
  hasMonthTotals: boolean,
): PaymentListItem[] {
  const items: PaymentListItem[] = [];
  let previousStartDate: LocalDate | undefined;
  for (const day of days) {
    const startDate = getStartOfMonth(day.date);
    if (hasMonthTotals && startDate !== previousStartDate) {
      items.push({ kind: 'month', key: `month/${startDate}`, startDate });
    }
    previousStartDate = startDate;
    items.push({ kind: 'day', key: `day/${day.date}`, day });
    for (const [index, payment] of day.payments.entries()) {
      const isLast = index === day.payments.length - 1;
      items.push({ kind: 'payment', key: payment.id, payment, isFirst: index === 0, isLast });
    }
  }
  return items;
}
