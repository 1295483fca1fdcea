import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecord, useRecordsSelector } from '../../data/hooks';
import { listChairs } from '../../data/queries/chairQueries';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { getChairLabel } from '../../domain/availability/chairs';
import { getDeskFileTitle } from '../../domain/deskFileLabels';
import { formatDuration } from '../../domain/format/timeFormatters';
import { getDatePart, getMinutesBetween, getTimePart } from '../../domain/localDate';
import type { Appointment } from '../../domain/schemas/appointment';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../ui/FormattersContext';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useFontScale } from '../../ui/useFontScale';
import { StatusBadge } from '../StatusBadge';

const TIME_COLUMN_WIDTH = 74;

interface AppointmentRowProps {
  appointment: Appointment;
  /** Shows the date above the time, for a list that is not grouped by day. */
  isDateVisible?: boolean;
  /** Shows the duration and the chair instead, for a list of one desk file's appointments. */
  isDeskFileHidden?: boolean;
  onPress: (appointmentId: string) => void;
}

export const AppointmentRow = memo(function AppointmentRow({
  appointment,
  isDateVisible,
  isDeskFileHidden,
  onPress,
}: AppointmentRowProps): ReactNode {
  const { id, title, start, end, status, chairId, isSample } = appointment;
  const fontScale = useFontScale();
  const today = useCurrentDate();
  const { formatRelativeDate, formatTime, formatTimeParts } = useFormatters();
  const deskFile = useRecord('deskFiles', appointment.deskFileId);
  const chairLabel = useRecordsSelector((records) => getChairLabel(listChairs(records), chairId));
  const duration = formatDuration(getMinutesBetween(start, end));
  const { clockTime, dayPeriod } = formatTimeParts(getTimePart(start));

  return (
    <ListRow
      title={title}
      subtitle={isDeskFileHidden ? joinDetails(duration, chairLabel) : getDeskFileTitle(deskFile)}
      isSample={isSample}
      leading={
        <View style={[styles.timeColumn, { minWidth: TIME_COLUMN_WIDTH * fontScale }]}>
          <Text variant="secondary" weight="semibold" isTabular style={styles.primaryLine}>
            {isDateVisible ? formatRelativeDate(getDatePart(start), today) : clockTime}
            {!isDateVisible && dayPeriod && (
              <Text variant="caption" color="textMuted">{` ${dayPeriod}`}</Text>
            )}
          </Text>
          <Text variant="caption" color="textMuted">
            {isDateVisible ? formatTime(getTimePart(start)) : duration}
          </Text>
        </View>
      }
      summary={<StatusBadge status={status} />}
      onPress={() => onPress(id)}
    />
  );
});

const styles = StyleSheet.create({
  timeColumn: { gap: 3 },
  primaryLine: { fontSize: 15, letterSpacing: -0.3 },
});
