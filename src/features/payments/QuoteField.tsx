import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { useRecord } from '../../data/hooks';
import { Banner } from '../../ui/Banner';
import { FieldFrame } from '../../ui/form/FieldFrame';
import { PickerBox } from '../../ui/form/PickerBox';

import { QuotePickerSheet } from './QuotePickerSheet';
import { RemainingBalanceNotice } from './RemainingBalanceNotice';
import type { PaymentControl } from './usePaymentForm';

interface QuoteFieldProps {
  control: PaymentControl;
  paymentId: string;
  /** Must set the form's `quoteId`. */
  onSelect: (quoteId: string) => void;
}

export function QuoteField({ control, paymentId, onSelect }: QuoteFieldProps): ReactNode {
  const { value, onChange } = useController({ control, name: 'quoteId' }).field;
  const deskFileId = useWatch({ control, name: 'deskFileId' });
  const quote = useRecord('quotes', value);
  const storedPayment = useRecord('payments', paymentId);
  const [isPicking, setIsPicking] = useState(false);
  const isAccepted = quote?.status === 'Accepted';
  const isNewLink = value !== storedPayment?.quoteId;

  function selectQuote(quoteId: string): void {
    onSelect(quoteId);
    setIsPicking(false);
  }

  return (
    <FieldFrame label="Quote (optional)">
      <PickerBox
        label="Quote"
        placeholder="Choose a quote"
        selection={quote && { title: quote.title, detail: quote.status }}
        onPress={() => setIsPicking(true)}
        onClear={() => onChange(null)}
      />
      {quote && (isAccepted || isNewLink) && (
        <RemainingBalanceNotice control={control} quoteId={quote.id} paymentId={paymentId} />
      )}
      {quote && !isAccepted && isNewLink && (
        <Banner kind="info" message={`Saving makes this ${quote.status} quote Accepted.`} />
      )}
      {isPicking && (
        <QuotePickerSheet
          initialDeskFileId={deskFileId ?? undefined}
          onSelect={selectQuote}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
