import type { LucideIcon } from 'lucide-react-native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { undoAppointmentStatus } from '../../data/commands/appointmentStatusCommands';
import { useDatabase } from '../../data/hooks';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import {
  canMoveStatus,
  isMissedStatus,
  isOpenStatus,
} from '../../domain/appointments/appointmentStatus';
import { getDatePart } from '../../domain/localDate';
import type { Appointment, AppointmentStatus } from '../../domain/schemas/appointment';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import type { ButtonVariant } from '../../ui/theme/buttonColors';
import { SPACING } from '../../ui/theme/metrics';
import { TileRow } from '../../ui/TileRow';
import { useFontScale } from '../../ui/useFontScale';
import { useRunCommand } from '../../ui/useRunCommand';

import { StatusSteps } from './StatusSteps';

const MIN_BUTTON_WIDTH = 120;

const MOVE_ROWS: { target: AppointmentStatus; label: string; icon?: LucideIcon }[][] = [
  [
    { target: 'Confirmed', label: 'Confirm', icon: Check },
    { target: 'Checked In', label: 'Check in', icon: LogIn },
    { target: 'Completed', label: 'Check out', icon: LogOut },
  ],
  [
    { target: 'No Show', label: 'No show' },
    { target: 'Cancelled', label: 'Cancel visit' },
  ],
];

interface StatusCardProps {
  appointment: Appointment;
  onMove: (status: AppointmentStatus) => void;
  onBookAgain: () => void;
}

export function StatusCard({ appointment, onMove, onBookAgain }: StatusCardProps): ReactNode {
  const { id, start, status, statusHistory } = appointment;
  const database = useDatabase();
  const today = useCurrentDate();
  const runCommand = useRunCommand();
  const fontScale = useFontScale();
  const previousStatus = statusHistory.at(-1);
  const moveRows = MOVE_ROWS.map((row) =>
    row.filter(({ target }) => canMoveStatus(status, target)),
  ).filter((row) => row.length > 0);

  function getVariant(target: AppointmentStatus): ButtonVariant {
    if (isMissedStatus(target)) return 'secondary';
    const likelyTarget = getDatePart(start) > today ? 'Confirmed' : 'Checked In';
    return target === likelyTarget || target === 'Completed' ? 'primary' : 'soft';
  }

  function undoStatus(): Promise<boolean> {
    return runCommand(() => undoAppointmentStatus(database, id, status), {
      message: `Back to ${previousStatus}`,
    });
  }

  return (
    <Card style={styles.card}>
      <StatusSteps appointment={appointment} />
      {moveRows.map((row, rowIndex) => (
        <TileRow key={rowIndex}>
          {row.map(({ target, label, icon }) => (
            <Button
              key={target}
              label={label}
              icon={icon}
              variant={getVariant(target)}
              onPress={() => onMove(target)}
              style={[styles.moveButton, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}
            />
          ))}
        </TileRow>
      ))}
      {!isOpenStatus(status) && (
        <Button
          label={status === 'Completed' ? 'Book the next visit' : 'Book again'}
          icon={CalendarPlus}
          onPress={onBookAgain}
        />
      )}
      {previousStatus && (
        <Button
          label="Undo status"
          icon={Undo2}
          variant="plain"
          isCompact
          onPress={undoStatus}
          style={styles.undoButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  moveButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
  undoButton: { marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
});
