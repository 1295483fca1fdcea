import { buildAppointment, buildChair, buildDeskFile, TODAY } from '../../../test/support/builders';
import { createFormatters } from '../format/formatters';
import { DEFAULT_LOCALE } from '../format/locale';
import { DEFAULT_SETTINGS } from '../schemas/settings';

import { formatHoursWarning, formatOverlapWarning } from './bookingWarnings';
import type { ChairList } from './chairs';
import { createTimeRange } from './timeSlot';

const formatters = createFormatters(DEFAULT_LOCALE, 'USD');
const chairs: ChairList = [buildChair(), buildChair({ id: 'chair2', name: 'Chair 2' })];
const deskFiles = new Map([['ana', buildDeskFile({ name: 'Ana Silva' })]]);
const slot = { ...createTimeRange(`${TODAY}T10:00`, 60), chairId: null };
const filling = buildAppointment({ title: 'Filling', start: `${TODAY}T10:30` });

test.each([
  [null, []],
  [
    'Overlaps Filling (Ana Silva), 10:30 – 11:00 AM, in Chair 1.',
    [{ ...filling, deskFileId: 'ana' }],
  ],
  ['Overlaps Filling, 10:30 – 11:00 AM, in Chair 1.', [filling]],
  [
    'Overlaps Filling, 10:30 – 11:00 AM, for the same desk file.',
    [{ ...filling, chairId: 'chair2' }],
  ],
  [
    'Overlaps Filling, Jan 11, 11:00 PM – 11:00 AM, in Chair 1.',
    [{ ...filling, start: '2027-01-11T23:00' }],
  ],
  [
    'Overlaps Filling, 10:30 – 11:00 AM, in Chair 1, and 1 more visit.',
    [filling, buildAppointment()],
  ],
])('formatOverlapWarning returns %j', (expected, overlaps) => {
  expect(formatOverlapWarning(slot, overlaps, chairs, deskFiles, formatters)).toBe(expected);
});

test.each([
  [`${TODAY}T11:30`, null],
  [`${TODAY}T11:45`, 'Outside opening hours (8:00 AM – 12:00 PM and 1:00 – 5:00 PM).'],
  ['2027-01-16T10:00', 'The practice is closed on Saturday, January 16.'],
])('formatHoursWarning for 30 minutes from %s returns %j', (start, expected) => {
  expect(formatHoursWarning(createTimeRange(start, 30), DEFAULT_SETTINGS, formatters)).toBe(
    expected,
  );
});
