import { times } from 'remeda';

import { buildAppointment, TODAY } from '../../../test/support/builders';
import { createTestDatabase, createTestRecords } from '../../../test/support/createTestDatabase';
import { addDays, listDates } from '../../domain/localDate';
import { changeAppointmentStatus } from '../commands/appointmentStatusCommands';

import { getAgendaWindow } from './agendaQueries';

const REQUEST = { anchorDate: TODAY, today: TODAY };

// One appointment on today and on each of the 100 days before and after it.
const DAILY_APPOINTMENTS = listDates(addDays(TODAY, -100), 201).map((date) =>
  buildAppointment({ id: date, start: `${date}T10:00` }),
);

test.each([
  { earlierPageCount: 1, laterPageCount: 1, firstOffset: -40, dayCount: 81 },
  { earlierPageCount: 2, laterPageCount: 1, firstOffset: -80, dayCount: 121 },
  { earlierPageCount: 1, laterPageCount: 3, firstOffset: -40, dayCount: 141 },
])(
  'returns $dayCount days for $earlierPageCount earlier and $laterPageCount later pages',
  async ({ firstOffset, dayCount, ...pageCounts }) => {
    const records = await createTestRecords({ appointments: DAILY_APPOINTMENTS });

    const { days } = getAgendaWindow(records, { ...REQUEST, ...pageCounts });

    expect(days.map(({ date }) => date)).toEqual(listDates(addDays(TODAY, firstOffset), dayCount));
  },
);

test('adds a day with the next page after a day that exceeds two pages', async () => {
  const records = await createTestRecords({
    appointments: [
      buildAppointment({ start: '2027-01-08T10:00' }),
      ...times(80, () => buildAppointment({ start: '2027-01-11T10:00' })),
    ],
  });

  const { days } = getAgendaWindow(records, { ...REQUEST, earlierPageCount: 2 });

  expect(days.map(({ date }) => date)).toEqual(['2027-01-08', '2027-01-11', TODAY]);
});

test('reports at which end more days exist', async () => {
  const records = await createTestRecords({ appointments: DAILY_APPOINTMENTS });

  const agendaWindow = getAgendaWindow(records, { ...REQUEST, laterPageCount: 3 });

  expect(agendaWindow).toMatchObject({ hasEarlierDays: true, hasLaterDays: false });
});

test('includes the anchor date and no other day without appointments', async () => {
  const appointment = buildAppointment({ start: '2031-05-05T10:00' });
  const records = await createTestRecords({ appointments: [appointment] });

  expect(getAgendaWindow(records, REQUEST).days).toEqual([
    { date: TODAY, appointments: [] },
    { date: '2031-05-05', appointments: [appointment] },
  ]);
});

test('finds an appointment that gained the status, beyond the unfiltered window', async () => {
  const { database } = await createTestDatabase({ appointments: DAILY_APPOINTMENTS });
  const distantDate = addDays(TODAY, -100);
  await changeAppointmentStatus(database, distantDate, 'No Show');

  const { days } = getAgendaWindow(database.getRecords(), { ...REQUEST, status: 'No Show' });

  expect(days.map(({ date }) => date)).toEqual([distantDate, TODAY]);
});

test('omits an appointment that lost the status', async () => {
  const { database } = await createTestDatabase({ appointments: [buildAppointment({ id: 'a' })] });
  await changeAppointmentStatus(database, 'a', 'Confirmed');

  const { days } = getAgendaWindow(database.getRecords(), { ...REQUEST, status: 'Scheduled' });

  expect(days).toEqual([{ date: TODAY, appointments: [] }]);
});

test('keeps the order of simultaneous appointments after a status change', async () => {
  const { database } = await createTestDatabase({
    appointments: [buildAppointment({ id: 'a' }), buildAppointment({ id: 'b' })],
  });
  await changeAppointmentStatus(database, 'a', 'Confirmed');

  const { days } = getAgendaWindow(database.getRecords(), REQUEST);

  expect(days).toMatchObject([{ appointments: [{ id: 'a' }, { id: 'b' }] }]);
});
