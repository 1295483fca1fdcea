import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactNode } from 'react';

import { DocumentActions } from '../../components/billing/DocumentActions';
import { PaymentRow } from '../../components/billing/PaymentRow';
import { DeskFileSection } from '../../components/desk-files/DeskFileSection';
import { LineItemRow } from '../../components/line-items/LineItemRow';
import { TotalRow } from '../../components/line-items/TotalRow';
import { useRecords } from '../../data/hooks';
import { listQuoteLines } from '../../data/queries/lineItemQueries';
import { listQuotePayments } from '../../data/queries/paymentQueries';
import { getQuoteBalance } from '../../data/queries/quoteQueries';
import { findRecord } from '../../data/records/Records';
import { getDeskFileLabel } from '../../domain/deskFileLabels';
import { buildQuoteDocument } from '../../domain/documents/quoteDocument';
import type { ScreenProps } from '../../navigation/routes';
import { ActionTile } from '../../ui/ActionTile';
import { NotesRow } from '../../ui/NotesRow';
import { RowGroup } from '../../ui/RowGroup';
import { RowSection } from '../../ui/RowSection';
import { DeletedRecordScreen } from '../../ui/screen/DeletedRecordScreen';
import { DetailHeading } from '../../ui/screen/DetailHeading';
import { HeaderButton } from '../../ui/screen/HeaderButton';
import { Screen } from '../../ui/screen/Screen';
import { ScrollContent } from '../../ui/screen/ScrollContent';
import { StackHeader } from '../../ui/screen/StackHeader';

import { AssignDeskFileRow } from './AssignDeskFileRow';
import { DeleteQuoteButton } from './DeleteQuoteButton';
import { QuoteBalanceCard } from './QuoteBalanceCard';
import { QuoteStatusPicker } from './QuoteStatusPicker';

export function QuoteDetailScreen({
  route,
  navigation: { navigate },
}: ScreenProps<'QuoteDetail'>): ReactNode {
  const { quoteId } = route.params;
  const records = useRecords();
  const quote = records.quotes.get(quoteId);
  if (!quote) return <DeletedRecordScreen recordKind="quote" />;

  const deskFile = findRecord(records, 'deskFiles', quote.deskFileId);
  const lines = listQuoteLines(records, quoteId);
  const payments = listQuotePayments(records, quoteId);
  const quoteBalance = getQuoteBalance(records, quoteId);

  return (
    <Screen>
      <StackHeader
        title="Quote"
        trailing={
          <HeaderButton label="Edit" onPress={() => navigate('QuoteEditor', { quoteId })} />
        }
      />
      <ScrollContent>
        <DetailHeading
          title={quote.title}
          subtitle={getDeskFileLabel(deskFile)}
          isSample={quote.isSample}
          trailing={<QuoteStatusPicker quote={quote} />}
        />
        <QuoteBalanceCard status={quote.status} quoteBalance={quoteBalance} />
        <DocumentActions
          buildDocument={(context) =>
            buildQuoteDocument({ quote, deskFile, lines, quoteBalance }, context)
          }
        >
          <ActionTile
            icon={Banknote}
            label="Add payment"
            onPress={() => navigate('PaymentEditor', { quoteId })}
          />
        </DocumentActions>
        {!deskFile && <AssignDeskFileRow quote={quote} />}
        <RowGroup>
          {lines.map((line) => (
            <LineItemRow key={line.id} line={line} />
          ))}
          <TotalRow label="Total" amount={quoteBalance.total} />
          {quote.notes !== '' && <NotesRow label="Notes" notes={quote.notes} />}
        </RowGroup>
        <RowSection title="Payments">
          {payments.map((payment) => (
            <PaymentRow
              key={payment.id}
              payment={payment}
              isDeskFileHidden={[null, quote.deskFileId].includes(payment.deskFileId)}
              onPress={(paymentId) => navigate('PaymentEditor', { paymentId })}
            />
          ))}
        </RowSection>
        {deskFile && (
          <DeskFileSection
            deskFile={deskFile}
            onPress={(deskFileId) => navigate('DeskFileDetail', { deskFileId })}
          />
        )}
        <DeleteQuoteButton quote={quote} paymentCount={payments.length} />
      </ScrollContent>
    </Screen>
  );
}
