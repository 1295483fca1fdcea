import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useRecords } from '../../data/hooks';
import { listChairs } from '../../data/queries/chairQueries';
import { listFreeTimes } from '../../data/queries/freeTimeQueries';
import { useCurrentTime } from '../../device/CurrentTimeProvider';
import { getValidDurationMinutes } from '../../domain/appointments/appointmentEdit';
import { resolveChair } from '../../domain/availability/chairs';
import { spreadFreeTimes } from '../../domain/availability/spreadFreeTimes';
import { pickTimeSlot } from '../../domain/availability/timeSlot';
import { formatDuration } from '../../domain/format/timeFormatters';
import { getDatePart, getTimePart } from '../../domain/localDate';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { FieldFrame } from '../../ui/form/FieldFrame';
import { useFormatters } from '../../ui/FormattersContext';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';

import type { AppointmentControl } from './appointmentForm';
import { FreeDayChips } from './FreeDayChips';
import type { TimeSelection } from './useTimeSelection';

interface FreeTimesFieldProps {
  control: AppointmentControl;
  appointmentId: string;
  timeSelection: TimeSelection;
}

export function FreeTimesField({
  control,
  appointmentId,
  timeSelection,
}: FreeTimesFieldProps): ReactNode {
  const records = useRecords();
  const now = useCurrentTime();
  const { formatTime } = useFormatters();
  const { requiredChairId, selectDay, selectTime } = timeSelection;
  const [start, end, chairId, deskFileId] = useWatch({
    control,
    name: ['start', 'end', 'chairId', 'deskFileId'],
  });
  const date = getDatePart(start);
  const chair = resolveChair(listChairs(records), chairId);
  const durationMinutes = getValidDurationMinutes({ start, end });

  const criteria = useMemo(
    () => ({
      durationMinutes,
      deskFileId,
      chairId: requiredChairId,
      preferredChairId: chairId,
      excludedAppointmentId: appointmentId,
    }),
    [durationMinutes, deskFileId, requiredChairId, chairId, appointmentId],
  );
  const freeTimes = listFreeTimes(records, { ...criteria, startDate: date, dayCount: 1, now });
  const spreadTimes = spreadFreeTimes(freeTimes);
  const visibleTimes = freeTimes.filter(
    (time) => time.start === start || spreadTimes.includes(time),
  );

  return (
    <FieldFrame label="Free times">
      <View style={styles.rows}>
        <FreeDayChips criteria={criteria} selectedDate={date} onSelect={selectDay} />
        {visibleTimes.length > 0 ? (
          <ChipRow key={date}>
            {visibleTimes.map((freeTime) => (
              <Chip
                key={freeTime.start}
                label={formatTime(getTimePart(freeTime.start))}
                isSelected={freeTime.start === start && freeTime.chairId === chair.id}
                onPress={() => selectTime(pickTimeSlot(freeTime))}
              />
            ))}
          </ChipRow>
        ) : (
          <Text variant="secondary" color="textMuted" style={styles.message}>
            {date < getDatePart(now)
              ? 'This visit is on a past day.'
              : `No free time for ${formatDuration(durationMinutes)} on this day.`}
          </Text>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
  message: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
