import type { Formatters } from '../format/formatters';
import { getDatePart, getTimePart, type LocalDateTime } from '../localDate';
import type { Settings } from '../schemas/settings';

import { isConfirmedCall, type Call } from './call';

function formatRequest(call: Call, { formatDate, formatTime }: Formatters): string {
  const formatStart = (start: LocalDateTime): string =>
    `${formatDate(getDatePart(start), 'long')} at ${formatTime(getTimePart(start))}`;

  switch (call.reason) {
    case 'Confirm':
      return isConfirmedCall(call)
        ? `We look forward to seeing you on ${formatStart(call.appointment.start)}.`
        : `Can you confirm your appointment on ${formatStart(call.appointment.start)}?`;
    case 'Recall':
      return 'It is time to book your next appointment.';
    case 'Rebook':
      return 'Would you like a new time for your appointment?';
    case 'Wants earlier':
      return `Would you still like an earlier time than ${formatStart(call.appointment.start)}?`;
  }
}

/** Omits the visit's title, service and notes: a text message can show on a locked screen. */
export function buildCallMessage(
  call: Call,
  { practiceName, practicePhone }: Pick<Settings, 'practiceName' | 'practicePhone'>,
  formatters: Formatters,
): string {
  const greeting = call.deskFile?.name ? `Hello ${call.deskFile.name}` : 'Hello';
  return [
    `${greeting}, this is ${practiceName ?? 'your dental office'}.`,
    formatRequest(call, formatters),
    `You can reply here or call ${practicePhone ?? 'us'}.`,
  ].join(' ');
}
