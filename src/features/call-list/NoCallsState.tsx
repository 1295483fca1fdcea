import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ComponentProps, ReactNode } from 'react';

import type { CallReason } from '../../domain/call';
import { EmptyState } from '../../ui/EmptyState';

const EMPTY_STATES: Record<CallReason, ComponentProps<typeof EmptyState>> = {
  Confirm: {
    icon: CalendarCheck,
    title: 'No visits to confirm',
    message: 'Scheduled visits show up here from the open day before.',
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
  return <EmptyState {...EMPTY_STATES[reason]} />;
}
