import { buildAppointment, buildDeskFile, TODAY } from '../../../test/support/builders';
import { createFormatters } from '../format/formatters';
import { DEFAULT_LOCALE } from '../format/locale';

import type { Call } from './call';
import { formatContactAttempt } from './callLabels';

const formatters = createFormatters(DEFAULT_LOCALE, 'USD');

describe.each([
  [null, null],
  ['2027-01-07T23:59:00', null],
  ['2027-01-08T00:00:00', 'No answer Jan 8'],
  ['2027-01-11T15:00:00', 'No answer yesterday'],
  [`${TODAY}T09:12:30`, 'No answer at 9:12 AM'],
])('the contact attempt %s', (lastContactAttemptAt, expectedText) => {
  const deskFile = buildDeskFile({ lastContactAttemptAt });
  const appointment = buildAppointment({
    start: '2027-01-08T10:00',
    status: 'Cancelled',
    updatedAt: '2027-01-08T08:00:00',
  });

  test.each<Call>([
    { reason: 'Recall', deskFile, recallDate: '2027-01-08' },
    { reason: 'Rebook', deskFile, appointment },
  ])(`formats as ${expectedText} for a $reason call dated January 8`, (call) => {
    expect(formatContactAttempt(call, TODAY, formatters)).toBe(expectedText);
  });
});
