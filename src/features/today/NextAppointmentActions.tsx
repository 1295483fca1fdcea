import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppointmentStatusChange } from '../../components/appointments/useAppointmentStatusChange';
import { CallButton } from '../../components/desk-files/CallButton';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { canMoveStatus } from '../../domain/appointments/appointmentStatus';
import { getVisitSubject } from '../../domain/deskFileLabels';
import { getDatePart } from '../../domain/localDate';
import type { Appointment } from '../../domain/schemas/appointment';
import type { DeskFile } from '../../domain/schemas/deskFile';
import { useRecordNavigation } from '../../navigation/useRecordNavigation';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme/metrics';
import { createStylesHook } from '../../ui/theme/useTheme';

interface NextAppointmentActionsProps {
  appointment: Appointment;
  deskFile: DeskFile | undefined;
}

export function NextAppointmentActions(props: NextAppointmentActionsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.actions}>
      <View style={styles.mainAction}>
        <MainAction {...props} />
      </View>
      <CallButton deskFile={props.deskFile} variant="heroMuted" style={styles.callButton} />
    </View>
  );
}

function MainAction({ appointment, deskFile }: NextAppointmentActionsProps): ReactNode {
  const { id, start, status } = appointment;
  const styles = useStyles();
  const today = useCurrentDate();
  const changeStatus = useAppointmentStatusChange();
  const { openAppointment } = useRecordNavigation();
  const subject = getVisitSubject(appointment, deskFile);

  // Not a button: the second tap of a double tap on "Check in" lands here.
  if (status === 'Checked In') {
    return (
      <View style={styles.arrival}>
        <Icon icon={CircleCheck} color="heroAccent" />
        <Text weight="semibold" color="heroAccent" style={styles.arrivalLabel}>
          Here and waiting
        </Text>
      </View>
    );
  }
  if (getDatePart(start) === today && canMoveStatus(status, 'Checked In')) {
    return (
      <Button
        label="Check in"
        accessibilityLabel={`Check in ${subject}`}
        icon={LogIn}
        variant="hero"
        onPress={() => changeStatus(appointment, 'Checked In')}
      />
    );
  }
  if (canMoveStatus(status, 'Confirmed')) {
    return (
      <Button
        label="Confirm"
        accessibilityLabel={`Confirm ${subject}`}
        icon={CalendarCheck}
        variant="hero"
        onPress={() => changeStatus(appointment, 'Confirmed')}
      />
    );
  }
  return <Button label="View appointment" variant="hero" onPress={() => openAppointment(id)} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  mainAction: { flex: 1 },
  callButton: { width: 54, height: 'auto', borderRadius: RADII.control },
  arrival: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.heroMuted,
  },
  arrivalLabel: { flexShrink: 1 },
}));
