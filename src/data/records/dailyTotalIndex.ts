import { sumPayments } from '../../domain/billing/takings';
import type { LocalDate } from '../../domain/localDate';
import type { Money } from '../../domain/money';
import type { Payment } from '../../domain/schemas/payment';

import type { GroupIndex } from './groupIndex';
import type { RecordIndex } from './RecordIndex';

export interface DailyTotalIndex extends RecordIndex<Payment> {
  getTotal: (date: LocalDate) => Money;
}

/** Sums a day on its first read after a change. Today needs up to 90 days after every commit. */
export function createDailyTotalIndex(paymentsByDate: GroupIndex<Payment>): DailyTotalIndex {
  const totalsByDate = new Map<LocalDate, Money>();

  return {
    getTotal: (date) => {
      const total = totalsByDate.get(date) ?? sumPayments(paymentsByDate.get(date));
      totalsByDate.set(date, total);
      return total;
    },
    applyChanges: (removed, added) => {
      for (const { date } of [...removed, ...added]) totalsByDate.delete(date);
    },
  };
}
