import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { PaymentAmountField } from '../../components/billing/PaymentAmountField';
import { DeskFileField } from '../../components/desk-files/DeskFileField';
import { savePayment } from '../../data/commands/paymentCommands';
import { useDatabase, useRecord } from '../../data/hooks';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { PAYMENT_METHODS, type Payment } from '../../domain/schemas/payment';
import type { PaymentFields } from '../../domain/schemas/paymentForm';
import type { ScreenProps, StackNavigation } from '../../navigation/routes';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { DateField } from '../../ui/form/DateField';
import { FormScreen } from '../../ui/form/FormScreen';
import { NotesField } from '../../ui/form/NotesField';
import { RowGroup } from '../../ui/RowGroup';
import { DeletedRecordScreen } from '../../ui/screen/DeletedRecordScreen';
import { HeaderButton } from '../../ui/screen/HeaderButton';
import { StackHeader } from '../../ui/screen/StackHeader';
import { useShowToast } from '../../ui/toast/ToastProvider';

import { DeletePaymentButton } from './DeletePaymentButton';
import { QuoteField } from './QuoteField';
import { usePaymentForm, type PaymentControl } from './usePaymentForm';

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
  const today = useCurrentDate();
  const showToast = useShowToast();
  const { paymentId, form, selectQuote, matchQuoteToDeskFile } = usePaymentForm(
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
          trailing={payment && <ReceiptButton control={control} onPress={openReceipt} />}
        />
      }
      onSave={saveFields}
    >
      <PaymentAmountField control={control} name="amount" label="Amount" />
      <ChoiceField control={control} name="method" label="Method" options={PAYMENT_METHODS} />
      <DeskFileField control={control} name="deskFileId" onChange={matchQuoteToDeskFile} />
      <QuoteField control={control} paymentId={paymentId} onSelect={selectQuote} />
      <RowGroup>
        <DateField control={control} name="date" label="Date" maximumDate={today} />
      </RowGroup>
      <NotesField control={control} name="note" label="Note (printed on the receipt)" />
      {payment && <DeletePaymentButton payment={payment} />}
    </FormScreen>
  );
}

interface ReceiptButtonProps {
  control: PaymentControl;
  onPress: () => void;
}

/** Hidden while the form has unsaved changes, because the receipt shows the stored payment. */
function ReceiptButton({ control, onPress }: ReceiptButtonProps): ReactNode {
  const { isDirty } = useFormState({ control });
  return !isDirty && <HeaderButton label="Receipt" onPress={onPress} />;
}
