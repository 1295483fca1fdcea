import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { CheckOutFieldProps } from './CheckOutFieldProps';
import { NextStepRow } from './NextStepRow';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { addCalendarMonths, addDays } from '../../domain/localDate';
import { DateChips } from '../../ui/DateChips';
import { useFormatters } from '../../ui/FormattersContext';
import { SPACING } from '../../ui/theme/metrics';

const DEFAULT_RECALL_MONTH_COUNT = 6;

const RECALL_INTERVALS = [
  { label: '3 months', monthCount: 3 },
  { label: '6 months', monthCount: 6 },
  { label: '1 year', monthCount: 12 },
];

export function RecallField({ form: { control }, checkOut }: CheckOutFieldProps): ReactNode {
  const today = useCurrentDate();
  const { formatShortDate } = useFormatters();
  const { value, onChange } = useController({ control, name: 'recallDate' }).field;

  const presets = RECALL_INTERVALS.map(({ label, monthCount }) => ({
    label,
    date: addCalendarMonths(today, monthCount),
  }));
  const recallDate = value ?? addCalendarMonths(today, DEFAULT_RECALL_MONTH_COUNT);
  const preset = presets.find(({ date }) => date === recallDate);
  const storedDate = checkOut.deskFile?.nextFollowUp;
  const dateText = formatShortDate(recallDate, today);

  return (
    <>
      <NextStepRow
        icon={Bell}
        title={preset ? `Recall in ${preset.label}` : 'Recall'}
        subtitle={
          storedDate && storedDate > today && storedDate !== recallDate
            ? `On ${dateText}, instead of ${formatShortDate(storedDate, today)}`
            : `Next follow-up on ${dateText}`
        }
        isChecked={value !== null}
        onChange={(isChecked) => onChange(isChecked ? recallDate : null)}
      />
      {value !== null && (
        <View style={styles.chips}>
          <DateChips
            label="Recall date"
            presets={presets}
            value={value}
            minimumDate={addDays(today, 1)}
            onChange={onChange}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
