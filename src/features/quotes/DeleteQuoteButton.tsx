import type { ReactNode } from 'react';

import { deleteQuote } from '../../data/commands/quoteCommands';
import { useDatabase } from '../../data/hooks';
import type { Quote } from '../../domain/schemas/quote';
import { DeleteButton } from '../../ui/DeleteButton';
import { useFormatters } from '../../ui/FormattersContext';

interface DeleteQuoteButtonProps {
  quote: Quote;
  paymentCount: number;
}

export function DeleteQuoteButton({ quote, paymentCount }: DeleteQuoteButtonProps): ReactNode {
  const database = useDatabase();
  const { formatCount } = useFormatters();
  const paymentConsequence =
    paymentCount > 0
      ? `${formatCount(paymentCount, 'payment')} will be kept and unlinked.`
      : 'No payments are linked to it.';

  return (
    <DeleteButton
      recordKind="quote"
      recordName={`“${quote.title}”`}
      message={`Its lines will be deleted too. ${paymentConsequence}`}
      onDelete={() => deleteQuote(database, quote.id)}
    />
  );
}
