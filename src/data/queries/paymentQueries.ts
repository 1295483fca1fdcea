import { sortedIndex, sortedLastIndex } from 'remeda';

import type { LocalDate } from '../../domain/localDate';
import type { Money } from '../../domain/money';
import { sumPayments } from '../../domain/takings';
import type { Records } from '../records/Records';

/** `startDate` and `endDate` are inclusive. */
export function calculateCollectedTotal(
  records: Records,
  startDate: LocalDate,
  endDate: LocalDate,
): Money {
  const { byDate } = records.indexes.payments;
  const dates = byDate.getSortedKeys();
  return sumPayments(
    dates.slice(sortedIndex(dates, startDate), sortedLastIndex(dates, endDate)).flatMap(byDate.get),
  );
}
