import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { FieldFrame } from '../../ui/form/FieldFrame';
import { PickerBox } from '../../ui/form/PickerBox';
import { useFormatters } from '../../ui/FormattersContext';
import { OptionRow } from '../../ui/OptionRow';
import { RowGroup } from '../../ui/RowGroup';
import { Sheet } from '../../ui/sheet/Sheet';

import type { CheckOutFieldProps } from './CheckOutFieldProps';

const LABEL = 'Toward quote';
const NO_QUOTE_LABEL = 'No quote';

export function PayableQuoteField({ form, checkOut }: CheckOutFieldProps): ReactNode {
  const { formatMoney } = useFormatters();
  const { value, onChange } = useController({ control: form.control, name: 'quoteId' }).field;
  const [isPicking, setIsPicking] = useState(false);
  const quote = checkOut.payableQuotes.find(({ id }) => id === value);

  function selectQuote(quoteId: string | null): void {
    onChange(quoteId);
    setIsPicking(false);
  }

  return (
    <FieldFrame label={LABEL}>
      <PickerBox
        label={LABEL}
        placeholder={NO_QUOTE_LABEL}
        selection={quote && { title: quote.title, detail: `${formatMoney(quote.balance)} left` }}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <Sheet title="Choose a quote" onClose={() => setIsPicking(false)}>
          <RowGroup>
            {checkOut.payableQuotes.map(({ id, title, balance }) => (
              <OptionRow
                key={id}
                title={title}
                subtitle={`${formatMoney(balance)} left`}
                isSelected={id === value}
                onPress={() => selectQuote(id)}
              />
            ))}
            <OptionRow
              title={NO_QUOTE_LABEL}
              subtitle="The payment changes no balance"
              isSelected={value === null}
              onPress={() => selectQuote(null)}
            />
          </RowGroup>
        </Sheet>
      )}
    </FieldFrame>
  );
}
