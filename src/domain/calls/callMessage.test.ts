import { buildAppointment, buildDeskFile, TODAY } from '../../../test/support/builders';
import { createFormatters } from '../format/formatters';
import { DEFAULT_LOCALE } from '../format/locale';

import type { Call } from './call';
import { buildCallMessage } from './callMessage';

const formatters = createFormatters(DEFAULT_LOCALE, 'USD');
const practice = { practiceName: 'Harbor Dental', practicePhone: '555-0100' };
const deskFile = buildDeskFile({ name: 'Ana Silva', notes: 'Pays late' });
const appointment = buildAppointment({
  title: 'Root canal',
  serviceLabel: 'Root canal',
  start: '2027-01-13T08:30',
});

test.each<[string, Call]>([
  [
    'Can you confirm your appointment on Wednesday, January 13 at 8:30 AM?',
    { reason: 'Confirm', deskFile, appointment },
  ],
  [
    'We look forward to seeing you on Wednesday, January 13 at 8:30 AM.',
    { reason: 'Confirm', deskFile, appointment: { ...appointment, status: 'Confirmed' } },
  ],
  ['It is time to book your next appointment.', { reason: 'Recall', deskFile, recallDate: TODAY }],
  ['Would you like a new time for your appointment?', { reason: 'Rebook', deskFile, appointment }],
  [
    'Would you still like an earlier time than Wednesday, January 13 at 8:30 AM?',
    { reason: 'Wants earlier', deskFile, appointment },
  ],
])('writes "%s" without the title, the service or the notes', (expectedRequest, call) => {
  expect(buildCallMessage(call, practice, formatters)).toBe(
    `Hello Ana Silva, this is Harbor Dental. ${expectedRequest} You can reply here or call 555-0100.`,
  );
});

test('needs no patient name, practice name or practice phone', () => {
  const call: Call = { reason: 'Recall', deskFile: buildDeskFile(), recallDate: TODAY };

  expect(buildCallMessage(call, { practiceName: null, practicePhone: null }, formatters)).toBe(
    'Hello, this is your dental office. It is time to book your next appointment. You can reply here or call us.',
  );
});
