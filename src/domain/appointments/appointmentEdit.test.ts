import { TODAY } from '../../../test/support/builders';

import { changeEnd, changeStart } from './appointmentEdit';

function buildRange(startTime: string, endTime: string) {
  return { start: `${TODAY}T${startTime}`, end: `${TODAY}T${endTime}` };
}

test.each([
  ['keeps the duration', buildRange('10:00', '10:45'), buildRange('14:00', '14:45')],
  [
    'keeps an invalid end that becomes valid',
    buildRange('10:00', '09:00'),
    buildRange('08:00', '09:00'),
  ],
  [
    'replaces an end that would stay invalid',
    buildRange('10:00', '09:00'),
    buildRange('11:00', '11:30'),
  ],
])('changeStart %s', (_behavior, range, expected) => {
  expect(changeStart(range, expected.start)).toEqual(expected);
});

test.each([
  [`${TODAY}T00:00`, '2027-01-13T00:00'],
  ['2027-01-13T00:00', '2027-01-13T00:00'],
  [`${TODAY}T09:00`, `${TODAY}T09:00`],
])('changeEnd reads %s as %s for a start at 23:00', (end, expected) => {
  expect(changeEnd(buildRange('23:00', '23:30'), end).end).toBe(expected);
});
