import type { ReactNode } from 'react';

import { deletePayment } from '../../data/commands/paymentCommands';
import { useDatabase, useRecord } from '../../data/hooks';
import type { Payment } from '../../domain/schemas/payment';
import { DeleteButton } from '../../ui/DeleteButton';
import { useFormatters } from '../../ui/FormattersContext';

export function DeletePaymentButton({ payment }: { payment: Payment }): ReactNode {
  const database = useDatabase();
  const { formatDate, formatMoney } = useFormatters();
  const quote = useRecord('quotes', payment.quoteId);
  const dateText = formatDate(payment.date, 'monthDayYear');
  const quoteConsequence = quote ? ` or toward “${quote.title}”` : '';

  return (
    <DeleteButton
      recordKind="payment"
      recordName={`of ${formatMoney(payment.amount)}`}
      message={`It will no longer count in the total for ${dateText}${quoteConsequence}. No money is refunded.`}
      onDelete={() => deletePayment(database, payment.id)}
    />
  );
}
