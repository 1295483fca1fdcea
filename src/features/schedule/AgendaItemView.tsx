import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { AppointmentRow } from '../../components/appointments/AppointmentRow';
import { useSettings } from '../../data/hooks';
import { isOpenDay } from '../../domain/availability/openingHours';
import type { LocalDate } from '../../domain/localDate';
import type { AppointmentStatus } from '../../domain/schemas/appointment';
import { useRecordNavigation } from '../../navigation/useRecordNavigation';
import { CardSegment } from '../../ui/CardSegment';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';

import { AgendaDayHeader } from './AgendaDayHeader';
import type { AgendaItem } from './agendaItems';
import { useAddAppointment } from './useAddAppointment';

interface AgendaItemViewProps {
  item: AgendaItem;
  /** The list's status filter. */
  status: AppointmentStatus | undefined;
}

export function AgendaItemView({ item, status }: AgendaItemViewProps): ReactNode {
  const { openAppointment } = useRecordNavigation();

  switch (item.kind) {
    case 'header':
      return <AgendaDayHeader {...item} />;
    case 'emptyDay':
      return (
        <CardSegment isFirst isLast>
          {status ? (
            <ListRow
              title={`Nothing under “${status}”`}
              subtitle="Scroll to see other days"
              leading={<IconTile icon={SearchX} />}
            />
          ) : (
            <UnbookedDayRow date={item.date} />
          )}
        </CardSegment>
      );
    case 'appointment':
      return (
        <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
          <AppointmentRow appointment={item.appointment} onPress={openAppointment} />
        </CardSegment>
      );
  }
}

function UnbookedDayRow({ date }: { date: LocalDate }): ReactNode {
  const addAppointment = useAddAppointment();
  const isOpen = isOpenDay(useSettings(), date);
  return (
    <ListRow
      title={isOpen ? 'Nothing booked' : 'Closed'}
      subtitle={isOpen ? 'Tap to book a visit' : 'Tap to book a visit anyway'}
      leading={
        isOpen ? <IconTile icon={CalendarPlus} tone="teal" /> : <IconTile icon={CalendarOff} />
      }
      onPress={() => addAppointment(date)}
    />
  );
}
