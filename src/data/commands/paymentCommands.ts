import type { PaymentFields } from '../../domain/schemas/paymentForm';
import { putRecord, removeRecord } from '../changes';
import type { Database } from '../storage/database';

/** Creates or updates a payment. */
export function savePayment(database: Database, id: string, fields: PaymentFields): Promise<void> {
  return database.commitChanges((records, { now }) => [
    putRecord('payments', { ...fields, id, createdAt: records.payments.get(id)?.createdAt ?? now }),
  ]);
}

export function deletePayment(database: Database, id: string): Promise<void> {
  return database.commitChanges(() => [removeRecord('payments', id)]);
}
