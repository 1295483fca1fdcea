import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { memo, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppointmentStatusChange } from '../../components/appointments/useAppointmentStatusChange';
import { CallButton } from '../../components/desk-files/CallButton';
import { DeskFileAvatar } from '../../components/desk-files/DeskFileAvatar';
import { useRecord } from '../../data/hooks';
import { useCurrentTime } from '../../device/CurrentTimeProvider';
import { createPhaseClassifier } from '../../domain/appointments/visitPhase';
import { getVisitSubject } from '../../domain/deskFileLabels';
import { formatDuration } from '../../domain/format/timeFormatters';
import { getDatePart, getMinutesBetween, getTimePart } from '../../domain/localDate';
import type { Appointment } from '../../domain/schemas/appointment';
import type { DeskFile } from '../../domain/schemas/deskFile';
import { useRecordNavigation } from '../../navigation/useRecordNavigation';
import { Button } from '../../ui/Button';
import { useFormatters } from '../../ui/FormattersContext';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';

interface OpenVisitRowProps {
  appointment: Appointment;
  onCheckOut: (appointmentId: string) => void;
}

/** An open appointment with its next action. Call replaces the avatar of a late patient. */
export const OpenVisitRow = memo(function OpenVisitRow({
  appointment,
  onCheckOut,
}: OpenVisitRowProps): ReactNode {
  const { id, title, start, status, isSample } = appointment;
  const now = useCurrentTime();
  const isNarrow = useIsNarrowLayout();
  const changeStatus = useAppointmentStatusChange();
  const { openAppointment } = useRecordNavigation();
  const { formatRelativeDate, formatTime } = useFormatters();
  const deskFile = useRecord('deskFiles', appointment.deskFileId);
  const subject = getVisitSubject(appointment, deskFile);
  const phase = createPhaseClassifier(now)(appointment);
  const hasCallButton = phase === 'late' && Boolean(deskFile?.phone);

  function describePhase(): string {
    if (phase === 'checkedIn') return 'Checked in';
    if (start === now) return 'Due now';
    if (phase === 'late') return `${formatDuration(getMinutesBetween(start, now))} late`;
    if (getDatePart(start) === getDatePart(now)) return formatTime(getTimePart(start));
    return formatRelativeDate(getDatePart(start), getDatePart(now));
  }

  function getAction(): ComponentProps<typeof Button> {
    if (status === 'Checked In') {
      return { label: 'Check out', variant: 'soft', onPress: () => onCheckOut(id) };
    }
    if (phase === 'unresolved') {
      return {
        label: 'No show',
        variant: 'secondary',
        onPress: () => changeStatus(appointment, 'No Show'),
      };
    }
    return { label: 'Check in', onPress: () => changeStatus(appointment, 'Checked In') };
  }

  const action = getAction();
  const button = (
    <Button
      {...action}
      accessibilityLabel={`${action.label} ${subject}`}
      isCompact
      style={styles.action}
    />
  );

  return (
    <>
      <ListRow
        title={subject}
        subtitle={
          <>
            <Text
              variant="secondary"
              weight={phase === 'late' ? 'medium' : 'regular'}
              color={phase === 'late' ? 'danger' : 'textMuted'}
            >
              {describePhase()}
            </Text>
            {deskFile && ` · ${title}`}
          </>
        }
        isSample={isSample}
        leading={!hasCallButton && <VisitAvatar deskFile={deskFile} />}
        leadingControl={
          hasCallButton && <CallButton deskFile={deskFile} style={styles.callButton} />
        }
        trailingControls={!isNarrow && button}
        onPress={() => openAppointment(id)}
      />
      {isNarrow && <View style={styles.stackedAction}>{button}</View>}
    </>
  );
});

function VisitAvatar({ deskFile }: { deskFile: DeskFile | undefined }): ReactNode {
  if (deskFile) return <DeskFileAvatar deskFile={deskFile} />;
  return (
    <View style={styles.iconTile}>
      <IconTile icon={CalendarClock} />
    </View>
  );
}

const styles = StyleSheet.create({
  // These two margins align the text with that of a row that has a DeskFileAvatar.
  callButton: { marginHorizontal: 9 },
  iconTile: { marginHorizontal: 3 },
  action: { minWidth: 98 },
  stackedAction: { padding: SPACING.lg, paddingTop: SPACING.xxs },
});
