import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DeletePaymentButton } from './DeletePaymentButton';
import { PaymentDateField } from './PaymentDateField';
import { QuoteField } from './QuoteField';
import { usePaymentForm } from './usePaymentForm';
import { DeskFileField } from '../../components/DeskFileField';
import { savePayment } from '../../data/commands/paymentCommands';
import { useDatabase, useRecord } from '../../data/hooks';
import { PAYMENT_METHODS, type Payment } from '../../domain/schemas/payment';
import type { PaymentFields } from '../../domain/schemas/paymentForm';
import type { ScreenProps, StackNavigation } from '../../navigation/routes';
import { AmountField } from '../../ui/form/AmountField';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { FormScreen } from '../../ui/form/FormScreen';
import { NotesField } from '../../ui/form/NotesField';
import { DeletedRecordScreen } from '../../ui/screen/DeletedRecordScreen';
import { HeaderButton } from '../../ui/screen/HeaderButton';
import { StackHeader } from '../../ui/screen/StackHeader';
import { FONT_FAMILIES, TEXT_STYLES } from '../../ui/theme/typography';
import { useShowToast } from '../../ui/toast/ToastProvider';

interface PaymentFormProps {
  payment: Payment | undefined;
  /** The links of a new payment. */
  prefilledLinks: Partial<Pick<Payment, 'deskFileId' | 'quoteId'>>;
}

export function PaymentEditorScreen({ route }: ScreenProps<'PaymentEditor'>): ReactNode {
  const { paymentId, deskFileId, quoteId } = route.params ?? {};
  const payment = useRecord('payments', paymentId);
  const quote = useRecord('quotes', quoteId);
  if (paymentId && !payment) return <DeletedRecordScreen recordKind="payment" />;
  return (
    <PaymentForm
      payment={payment}
      prefilledLinks={{ quoteId, deskFileId: quote?.deskFileId ?? deskFileId }}
    />
  );
}

function PaymentForm({ payment, prefilledLinks }: PaymentFormProps): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const database = useDatabase();
  const showToast = useShowToast();
  const { paymentId, form, selectQuote, clearMismatchedQuote } = usePaymentForm(
    payment ?? prefilledLinks,
  );
  const { control } = form;

  const openReceipt = (): void => navigation.navigate('Receipt', { paymentId });

  async function saveFields(fields: PaymentFields): Promise<void> {
    await savePayment(database, paymentId, fields);
    showToast({ message: 'Payment saved', action: { label: 'Receipt', onPress: openReceipt } });
  }

  return (
    <FormScreen
      form={form}
      header={
        <StackHeader
          title={payment ? 'Edit payment' : 'New payment'}
          backControl="cancel"
          trailing={payment && <HeaderButton label="Receipt" onPress={openReceipt} />}
        />
      }
      onSave={saveFields}
    >
      <AmountField
        control={control}
        name="amount"
        label="Amount"
        returnKeyType="done"
        style={styles.amount}
      />
      <ChoiceField control={control} name="method" label="Method" options={PAYMENT_METHODS} />
      <DeskFileField control={control} name="deskFileId" onChange={clearMismatchedQuote} />
      <QuoteField control={control} paymentId={paymentId} onSelect={selectQuote} />
      <PaymentDateField control={control} />
      <NotesField control={control} name="note" label="Note (printed on the receipt)" />
      {payment && <DeletePaymentButton payment={payment} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  amount: { minHeight: 58, fontFamily: FONT_FAMILIES.bold, fontSize: TEXT_STYLES.title.fontSize },
});
