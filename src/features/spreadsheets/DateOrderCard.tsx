import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DATE_ORDERS, parseDateReadings, type DateOrder } from '../../domain/csv/dateCells';
import { quoteValue } from '../../domain/csv/rowResults';
import { useFormatters } from '../../ui/FormattersContext';
import { OptionRow } from '../../ui/OptionRow';
import { RowGroup } from '../../ui/RowGroup';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';

const ORDER_LABELS: Record<DateOrder, string> = {
  monthFirst: 'The month comes first',
  dayFirst: 'The day comes first',
};

interface DateOrderCardProps {
  /** A date from the file that is valid in both orders. */
  dateText: string;
  dateOrder: DateOrder | null;
  onChange: (dateOrder: DateOrder) => void;
}

export function DateOrderCard({ dateText, dateOrder, onChange }: DateOrderCardProps): ReactNode {
  const { formatDate } = useFormatters();
  const readings = parseDateReadings(dateText);

  return (
    <RowGroup>
      <Text weight="medium" style={styles.question}>
        Which date is {quoteValue(dateText)}?
      </Text>
      {DATE_ORDERS.map((order) => (
        <OptionRow
          key={order}
          title={readings[order] ? formatDate(readings[order], 'monthDayYear') : dateText}
          subtitle={ORDER_LABELS[order]}
          isSelected={order === dateOrder}
          onPress={() => onChange(order)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  question: { paddingHorizontal: SPACING.lg, paddingVertical: 14 },
});
