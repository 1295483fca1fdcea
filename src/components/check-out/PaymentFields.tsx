import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { listSuggestedAmounts, type PayableQuote } from '../../domain/appointments/checkOut';
import { isGreaterAmount, parseAmount, subtractMoney, type Money } from '../../domain/money';
import { PAYMENT_METHODS } from '../../domain/schemas/payment';
import { Banner } from '../../ui/Banner';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { useFormatters } from '../../ui/FormattersContext';
import { SPACING } from '../../ui/theme/metrics';
import { PaymentAmountField } from '../billing/PaymentAmountField';

import type { CheckOutFieldProps } from './CheckOutFieldProps';
import { PayableQuoteField } from './PayableQuoteField';
import { PaymentDateField } from './PaymentDateField';

export function PaymentFields(props: CheckOutFieldProps): ReactNode {
  const { control } = props.form;
  return (
    <>
      <View style={styles.amountGroup}>
        <PaymentAmountField control={control} name="amount" label="Payment received (optional)" />
        <SuggestedAmounts {...props} />
        <OverpaymentWarning {...props} />
      </View>
      <ChoiceField control={control} name="method" label="Method" options={PAYMENT_METHODS} />
      <PaymentDateField {...props} />
      {props.checkOut.payableQuotes.length > 0 && <PayableQuoteField {...props} />}
    </>
  );
}

interface PaymentDraft {
  /** Null while the typed text is not an amount. */
  amount: Money | null;
  quote: PayableQuote | undefined;
}

function usePaymentDraft({ form, checkOut }: CheckOutFieldProps): PaymentDraft {
  const { locale } = useFormatters();
  const [amountText, quoteId] = useWatch({ control: form.control, name: ['amount', 'quoteId'] });
  return {
    amount: parseAmount(amountText, locale.decimalSeparator),
    quote: checkOut.payableQuotes.find(({ id }) => id === quoteId),
  };
}

function SuggestedAmounts({ form, checkOut }: CheckOutFieldProps): ReactNode {
  const { formatMoney, formatMoneyInput } = useFormatters();
  const draft = usePaymentDraft({ form, checkOut });
  const suggestions = listSuggestedAmounts(checkOut, draft.quote);
  if (suggestions.length === 0) return null;

  function toggleAmount(amount: Money): void {
    const text = amount === draft.amount ? '' : formatMoneyInput(amount);
    form.setValue('amount', text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <ChipRow>
      {suggestions.map(({ label, amount }) => (
        <Chip
          key={label}
          label={`${label} ${formatMoney(amount)}`}
          isSelected={amount === draft.amount}
          onPress={() => toggleAmount(amount)}
        />
      ))}
    </ChipRow>
  );
}

function OverpaymentWarning(props: CheckOutFieldProps): ReactNode {
  const { formatMoney } = useFormatters();
  const { amount, quote } = usePaymentDraft(props);
  if (amount === null || !quote || !isGreaterAmount(amount, quote.balance)) return null;

  const excessText = formatMoney(subtractMoney(amount, quote.balance));
  return <Banner kind="warning" message={`This overpays the quote by ${excessText}.`} />;
}

const styles = StyleSheet.create({ amountGroup: { gap: SPACING.sm } });
