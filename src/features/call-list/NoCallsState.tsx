import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps, ReactNode } from 'react';

import type { CallReason } from '../../domain/calls/call';
import type { StackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

const EMPTY_STATES: Record<CallReason, ComponentProps<typeof EmptyState>> = {
  Confirm: {
    icon: CalendarCheck,
    title: 'No visits to confirm',
    message: 'Visits for today and the next open day show up here.',
  },
  Recall: {
    icon: Bell,
    title: 'No recalls due',
    message: 'Set a recall at check-out, and the patient shows up here when its date comes.',
  },
  Rebook: {
    icon: CalendarSync,
    title: 'No one to rebook',
    message: 'A cancelled or missed visit stays here for 90 days, or until a new one is booked.',
  },
  'Wants earlier': {
    icon: CalendarClock,
    title: 'No one is waiting',
    message: 'Switch on “Wants an earlier time” on an appointment to list it here.',
  },
};

export function NoCallsState({ reason }: { reason: CallReason }): ReactNode {
  const { navigate } = useNavigation<StackNavigation>();
  return (
    <EmptyState {...EMPTY_STATES[reason]}>
      <Button
        label="Add appointment"
        icon={Plus}
        variant="soft"
        onPress={() => navigate('AppointmentEditor')}
      />
    </EmptyState>
  );
}
