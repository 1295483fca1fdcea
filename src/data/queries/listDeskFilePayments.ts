import { sortBy } from 'remeda';

import type { LocalDate } from '../../domain/localDate';
import type { Payment } from '../../domain/schemas/payment';
import type { Records } from '../records/Records';

/** Returns the desk file's payments dated `date`, oldest first. Requires the `history` stage. */
export function listDeskFilePayments(
  records: Records,
  deskFileId: string,
  date: LocalDate,
): Payment[] {
  const payments = records.indexes.payments.byDeskFile
    .get(deskFileId)
    .filter((payment) => payment.date === date);
  return sortBy(payments, ({ createdAt }) => createdAt);
}
