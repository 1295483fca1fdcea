import type { ReactNode } from 'react';

import { AmountHeadline } from '../../components/billing/AmountHeadline';
import { DocumentActions } from '../../components/billing/DocumentActions';
import { useRecords } from '../../data/hooks';
import { getReceipt } from '../../data/queries/documentQueries';
import { describeBalance } from '../../domain/billing/quoteBalance';
import { getDeskFileLabel } from '../../domain/deskFileLabels';
import { buildReceiptDocument } from '../../domain/documents/receiptDocument';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { useFormatters } from '../../ui/FormattersContext';
import { NotesRow } from '../../ui/NotesRow';
import { RowGroup } from '../../ui/RowGroup';
import { DeletedRecordScreen } from '../../ui/screen/DeletedRecordScreen';
import { Screen } from '../../ui/screen/Screen';
import { ScrollContent } from '../../ui/screen/ScrollContent';
import { StackHeader } from '../../ui/screen/StackHeader';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { ValueRow } from '../../ui/ValueRow';

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactNode {
  const records = useRecords();
  const { formatDate, formatMoney } = useFormatters();
  const payment = records.payments.get(route.params.paymentId);
  if (!payment) return <DeletedRecordScreen recordKind="payment" />;

  const receipt = getReceipt(records, payment);
  const { deskFile, quote } = receipt;
  const balance = quote && describeBalance(quote, quote.status);

  return (
    <Screen>
      <StackHeader title="Receipt" />
      <ScrollContent>
        <Card variant="hero" style={{ gap: SPACING.sm }}>
          <AmountHeadline label="Amount paid" amount={payment.amount} isOnHero />
          <Text weight="semibold" color="onHero">
            {getDeskFileLabel(deskFile)}
          </Text>
        </Card>
        <DocumentActions buildDocument={(context) => buildReceiptDocument(receipt, context)} />
        <RowGroup>
          <ValueRow label="Date">{formatDate(payment.date, 'weekdayMonthDayYear')}</ValueRow>
          <ValueRow label="Method">{payment.method}</ValueRow>
          {quote && <ValueRow label="Quote">{quote.title}</ValueRow>}
          {balance && <ValueRow label={balance.label}>{formatMoney(balance.amount)}</ValueRow>}
          {payment.note !== '' && <NotesRow label="Note" notes={payment.note} />}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
