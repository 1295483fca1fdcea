import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PaymentDay } from '../../data/queries/paymentQueries';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { getRelativeDayName } from '../../domain/format/dateFormatters';
import { sumPayments } from '../../domain/takings';
import { useFormatters } from '../../ui/FormattersContext';
import { SectionHeader } from '../../ui/SectionHeader';
import { SPACING } from '../../ui/theme/metrics';

export function PaymentDayHeader({ day: { date, payments } }: { day: PaymentDay }): ReactNode {
  const today = useCurrentDate();
  const { formatMoney, formatWeekdayDate } = useFormatters();
  return (
    <View style={{ paddingTop: SPACING.md }}>
      <SectionHeader
        title={getRelativeDayName(date, today) ?? formatWeekdayDate(date, today)}
        trailing={formatMoney(sumPayments(payments))}
      />
    </View>
  );
}
