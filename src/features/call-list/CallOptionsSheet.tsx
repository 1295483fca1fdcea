import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import MessageSquare from 'lucide-react-native/icons/message-square';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import type { ReactNode } from 'react';

import { useSettings } from '../../data/hooks';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { formatVisitTime } from '../../domain/appointments/visitTimeLabels';
import { isConfirmedCall, type Call } from '../../domain/calls/call';
import { formatCallTime, getCallSubject, getCallTitle } from '../../domain/calls/callLabels';
import { buildCallMessage } from '../../domain/calls/callMessage';
import { formatInlinePhone } from '../../domain/deskFileLabels';
import type { Appointment } from '../../domain/schemas/appointment';
import { joinDetails } from '../../domain/text';
import type { StackNavigation } from '../../navigation/routes';
import { useFormatters } from '../../ui/FormattersContext';
import { MenuRow } from '../../ui/MenuRow';
import { RowGroup } from '../../ui/RowGroup';
import { Sheet } from '../../ui/sheet/Sheet';
import { useExternalApps } from '../../ui/useExternalApps';

import { useCallOutcomes } from './useCallOutcomes';

interface CallOptionsSheetProps {
  call: Call;
  onReschedule: (appointment: Appointment) => void;
  onCancelVisit: (appointment: Appointment) => void;
  onClose: () => void;
}

export function CallOptionsSheet({
  call,
  onReschedule,
  onCancelVisit,
  onClose,
}: CallOptionsSheetProps): ReactNode {
  const { navigate } = useNavigation<StackNavigation>();
  const today = useCurrentDate();
  const formatters = useFormatters();
  const { openMessaging } = useExternalApps();
  const { recordNoAnswer, postponeRecall, removeFromWaitlist } = useCallOutcomes();
  const message = buildCallMessage(call, useSettings(), formatters);
  const timeText =
    call.reason === 'Confirm'
      ? formatVisitTime(call.appointment.start, today, formatters)
      : formatCallTime(call, today, formatters);
  const { deskFile } = call;
  const phone = deskFile?.phone;

  function closeAndRun(action: () => unknown): void {
    onClose();
    action();
  }

  return (
    <Sheet
      title={getCallTitle(call)}
      subtitle={joinDetails(timeText, getCallSubject(call))}
      onClose={onClose}
    >
      <RowGroup>
        {phone && (
          <MenuRow
            icon={MessageSquare}
            tone="teal"
            title="Send a text"
            subtitle={message}
            onPress={() => closeAndRun(() => openMessaging(phone, message))}
          />
        )}
        {!isConfirmedCall(call) && (
          <MenuRow
            icon={PhoneMissed}
            tone="amber"
            title="No answer"
            subtitle="Notes the time of this call"
            onPress={() => closeAndRun(() => recordNoAnswer(call))}
          />
        )}
        {call.reason === 'Confirm' && (
          <MenuRow
            icon={CalendarClock}
            tone="blue"
            title="Reschedule"
            onPress={() => closeAndRun(() => onReschedule(call.appointment))}
          />
        )}
        {call.reason === 'Confirm' && (
          <MenuRow
            icon={CalendarX}
            tone="red"
            title="Cancel visit"
            onPress={() => closeAndRun(() => onCancelVisit(call.appointment))}
          />
        )}
        {call.reason === 'Recall' && (
          <MenuRow
            icon={Bell}
            tone="blue"
            title="Ask again in a month"
            onPress={() => closeAndRun(() => postponeRecall(call.deskFile.id, call.recallDate))}
          />
        )}
        {call.reason === 'Wants earlier' && (
          <MenuRow
            icon={CalendarCheck}
            tone="blue"
            title="Keep the booked time"
            subtitle="Takes the visit off this list"
            onPress={() => closeAndRun(() => removeFromWaitlist(call.appointment.id))}
          />
        )}
      </RowGroup>
      <RowGroup>
        {deskFile && (
          <MenuRow
            icon={FolderOpen}
            title="Open desk file"
            subtitle={joinDetails(
              deskFile.fileCode,
              phone ? formatInlinePhone(phone) : 'No phone number',
            )}
            onPress={() =>
              closeAndRun(() => navigate('DeskFileDetail', { deskFileId: deskFile.id }))
            }
          />
        )}
        {call.reason !== 'Recall' && (
          <MenuRow
            icon={CalendarDays}
            title="Open appointment"
            onPress={() =>
              closeAndRun(() =>
                navigate('AppointmentDetail', { appointmentId: call.appointment.id }),
              )
            }
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
