import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecords } from '../../data/hooks';
import { isLimitedScope, listPayments, type PaymentScope } from '../../data/queries/paymentQueries';
import { findRecord } from '../../data/records/Records';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { sumPayments } from '../../domain/billing/takings';
import { getDeskFileTitle } from '../../domain/deskFileLabels';
import type { StackNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useFormatters } from '../../ui/FormattersContext';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { TextButton } from '../../ui/TextButton';
import { SPACING } from '../../ui/theme/metrics';

import { TakingsCard } from './TakingsCard';

interface ScopeTotalProps {
  scope: PaymentScope;
  onShowAll: () => void;
}

/**
 * While `isSearching`, omits the banner and the takings, so that matches show above the keyboard.
 * The takings are the whole practice's, so one desk file's list omits them too.
 */
export const PaymentListHeader = memo(function PaymentListHeader({
  scope,
  isSearching,
  onShowAll,
}: ScopeTotalProps & { isSearching: boolean }): ReactNode {
  return (
    <View style={styles.header}>
      {!isSearching && <Banner kind="info" message="Records amounts only. Processes no cards." />}
      {!isSearching && !scope.deskFileId && <TodayTakings />}
      {isLimitedScope(scope) && <ScopeTotal scope={scope} onShowAll={onShowAll} />}
    </View>
  );
});

function TodayTakings(): ReactNode {
  const { navigate } = useNavigation<StackNavigation>();
  const records = useRecords();
  const today = useCurrentDate();
  return (
    <TakingsCard
      label="Collected today"
      payments={listPayments(records, { startDate: today, endDate: today })}
      action={
        <TextButton label="Day sheet" onPress={() => navigate('DaySheet', { date: today })} />
      }
    />
  );
}

function ScopeTotal({ scope, onShowAll }: ScopeTotalProps): ReactNode {
  const records = useRecords();
  const today = useCurrentDate();
  const { formatCount, formatMoney, formatShortDate } = useFormatters();
  const deskFile = findRecord(records, 'deskFiles', scope.deskFileId);
  const payments = listPayments(records, scope);
  const description = [
    formatCount(payments.length, 'payment'),
    deskFile && `from ${getDeskFileTitle(deskFile)}`,
    scope.startDate && `since ${formatShortDate(scope.startDate, today)}`,
  ];

  return (
    <RowGroup>
      <ListRow
        title={formatMoney(sumPayments(payments))}
        subtitle={description.filter(Boolean).join(' ')}
        trailingControls={<Button label="Show all" variant="soft" isCompact onPress={onShowAll} />}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md, paddingTop: SPACING.xs } });
