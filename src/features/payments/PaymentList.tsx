import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { sumBy } from 'remeda';

import { PaymentRow } from '../../components/billing/PaymentRow';
import { useRecords } from '../../data/hooks';
import {
  isLimitedScope,
  listPaymentDays,
  type PaymentScope,
} from '../../data/queries/paymentQueries';
import { sumPayments } from '../../domain/billing/takings';
import { CardSegment } from '../../ui/CardSegment';
import { DayHeader } from '../../ui/DayHeader';
import { useFormatters } from '../../ui/FormattersContext';
import { VirtualList } from '../../ui/VirtualList';

import { MonthTotalRow } from './MonthTotalRow';
import { buildPaymentListItems, type PaymentListItem } from './paymentListItems';

const PAYMENTS_PER_PAGE = 100;

interface PaymentListProps {
  /** Must keep its identity between renders. */
  scope: PaymentScope;
  query: string;
  header: ReactElement;
  emptyState: ReactElement;
  onPress: (paymentId: string) => void;
}

/** Lists the latest days, and adds earlier ones as the user scrolls. */
export function PaymentList({
  scope,
  query,
  header,
  emptyState,
  onPress,
}: PaymentListProps): ReactNode {
  const records = useRecords();
  const { formatMoney } = useFormatters();
  const [minPaymentCount, setMinPaymentCount] = useState(PAYMENTS_PER_PAGE);
  const { days, hasEarlierDays } = useMemo(
    () => listPaymentDays(records, { ...scope, query, minPaymentCount }),
    [records, scope, query, minPaymentCount],
  );
  // A month's total would not match the rows of a filtered list.
  const hasMonthTotals = query === '' && !isLimitedScope(scope);
  const items = useMemo(() => buildPaymentListItems(days, hasMonthTotals), [days, hasMonthTotals]);

  function listEarlierDays(): void {
    const listedCount = sumBy(days, ({ payments }) => payments.length);
    if (hasEarlierDays) setMinPaymentCount(listedCount + PAYMENTS_PER_PAGE);
  }

  const renderItem = useCallback(
    ({ item }: { item: PaymentListItem }) => {
      switch (item.kind) {
        case 'month':
          return <MonthTotalRow startDate={item.startDate} />;
        case 'day':
          return (
            <DayHeader
              date={item.day.date}
              trailing={formatMoney(sumPayments(item.day.payments))}
            />
          );
        case 'payment':
          return (
            <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
              <PaymentRow payment={item.payment} onPress={onPress} />
            </CardSegment>
          );
      }
    },
    [formatMoney, onPress],
  );

  return (
    <VirtualList
      data={items}
      scrollResetKey={query}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={renderItem}
      onEndReached={listEarlierDays}
      onEndReachedThreshold={2}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}
