import { TODAY } from '../../../test/support/builders';
import { createFormatters } from '../format/formatters';
import { DEFAULT_LOCALE } from '../format/locale';

import { formatVisitTimeRange } from './visitTimeLabels';

const formatters = createFormatters(DEFAULT_LOCALE, 'USD');

test.each([
  ['2027-01-12T10:00', '2027-01-12T10:45', 'Today, 10:00 – 10:45 AM'],
  ['2027-01-14T11:30', '2027-01-14T12:15', 'Thu, Jan 14, 11:30 AM – 12:15 PM'],
  ['2027-01-12T23:00', '2027-01-13T00:00', 'Today, 11:00 PM – 12:00 AM'],
  ['2027-01-12T23:30', '2027-01-13T00:15', 'Today, 11:30 PM – Tomorrow, 12:15 AM'],
])('formats %s to %s as "%s"', (start, end, expected) => {
  expect(formatVisitTimeRange({ start, end }, TODAY, formatters)).toBe(expected);
});
