import type { ReactNode } from 'react';

import { DATE_ORDERS, parseDateReadings, type DateOrder } from '../../domain/csv/dateCells';
import { quoteValue } from '../../domain/csv/rowResults';
import { Card } from '../../ui/Card';
import { useFormatters } from '../../ui/FormattersContext';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';

interface DateOrderCardProps {
  /** A date from the file that is valid in both orders. */
  dateText: string;
  dateOrder: DateOrder | null;
  onChange: (dateOrder: DateOrder) => void;
}

export function DateOrderCard({ dateText, dateOrder, onChange }: DateOrderCardProps): ReactNode {
  const { formatDate } = useFormatters();

  function getOrderLabel(order: DateOrder): string {
    const date = parseDateReadings(dateText)[order];
    return date === null ? dateText : formatDate(date, 'monthDayYear');
  }

  return (
    <Card style={{ gap: SPACING.md }}>
      <Text weight="medium">In this file, {quoteValue(dateText)} means</Text>
      <SegmentedControl
        options={DATE_ORDERS}
        value={dateOrder}
        getLabel={getOrderLabel}
        onChange={onChange}
      />
    </Card>
  );
}
