import { screen } from '@testing-library/react-native';
import { range } from 'remeda';

import {
  buildAppointment,
  buildChair,
  buildDeskFile,
  TODAY,
  type SeedData,
} from '../support/builders';
import {
  flushUpdates,
  openTab,
  pressButton,
  selectOption,
  typeText,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { swipeHorizontally } from '../support/swipeHorizontally';

function buildChairs(chairCount: number) {
  return range(1, chairCount + 1).map((number) =>
    buildChair({ id: `chair${number}`, name: `Chair ${number}` }),
  );
}

async function openDayView(seedData?: SeedData) {
  const app = await renderApp(seedData);
  await openTab('Schedule');
  await selectOption('Day');
  return app;
}

test('labels a visit with its desk file, title, time, chair and status', async () => {
  await openDayView({
    chairs: buildChairs(2),
    deskFiles: [buildDeskFile({ id: 'ana', name: 'Ana Silva' })],
    appointments: [buildAppointment({ deskFileId: 'ana', chairId: 'chair2' })],
  });

  expect(screen.getByRole('button', { name: 'Ana Silva' })).toHaveAccessibleName(
    'Ana Silva, Cleaning, 10:00 – 10:30 AM, Chair 2, Scheduled',
  );
});

test('does not name the chair of a practice that has one', async () => {
  await openDayView();

  expect(screen.queryByText('Chair 1')).not.toBeOnTheScreen();
});

test('shows the sixth chair on a second page', async () => {
  await openDayView({
    chairs: buildChairs(6),
    appointments: [buildAppointment({ chairId: 'chair6' })],
  });

  await selectOption('Chair 4 – Chair 6');

  expect(screen.getByRole('button', { name: /^Cleaning.*Chair 6/ })).toBeOnTheScreen();
});

test('opens the detail of a pressed visit', async () => {
  await openDayView({ appointments: [buildAppointment({ title: 'Filling' })] });

  await pressButton('Filling');

  expect(screen.getByRole('heading', { name: 'Filling' })).toBeOnTheScreen();
});

test('offers the free time from now on, outside visits and the break', async () => {
  await openDayView({
    appointments: [
      buildAppointment({ start: `${TODAY}T10:30`, end: `${TODAY}T11:30` }),
      buildAppointment({ start: `${TODAY}T13:00`, end: `${TODAY}T15:00` }),
    ],
  });

  const slots = screen.getAllByRole('button', { name: /^Book / });

  expect(slots.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Book 9:45 AM, 45 min free',
    'Book 11:30 AM, 30 min free',
    'Book 3:00 PM, 2 h free',
    'Book 4:00 PM, 1 h free',
  ]);
});

test('shows the time of a cancelled visit as free', async () => {
  await openDayView({
    appointments: [buildAppointment({ start: `${TODAY}T13:00`, status: 'Cancelled' })],
  });

  expect(screen.getByRole('button', { name: 'Book 1:00 PM, 4 h free' })).toBeOnTheScreen();
  expect(screen.queryByText('Cleaning')).not.toBeOnTheScreen();
});

test('books a pressed gap at its time and in its chair', async () => {
  const { readStoredRecords } = await openDayView({ chairs: buildChairs(2) });
  await pressButton(/^Book 3:00 PM, Chair 2/);
  await typeText('Visit title', 'Filling');

  await pressButton('Save');

  expect([...(await readStoredRecords()).appointments.values()]).toMatchObject([
    { start: `${TODAY}T15:00`, chairId: 'chair2' },
  ]);
});

test('moves the current-time line with the clock', async () => {
  await openDayView();

  await flushUpdates(() => jest.advanceTimersByTime(60_000));

  expect(screen.getByLabelText('Now, 9:42 AM')).toBeOnTheScreen();
});

test.each([
  [-120, '2027-01-13'],
  [120, '2027-01-11'],
])('after a swipe of %d points shows the visits of %s', async (translationX, date) => {
  await openDayView({ appointments: [buildAppointment({ start: `${date}T10:00` })] });

  await swipeHorizontally('day-view', translationX);

  expect(screen.getByText('Cleaning')).toBeOnTheScreen();
});

test.each([
  { endTime: '00:00', day: /^Tuesday/, expectedCount: 1 },
  { endTime: '00:00', day: /^Wednesday/, expectedCount: 0 },
  { endTime: '00:15', day: /^Wednesday/, expectedCount: 1 },
])(
  'shows a Tuesday visit from 23:00 to $endTime $expectedCount times on $day',
  async ({ endTime, day, expectedCount }) => {
    await openDayView({
      appointments: [buildAppointment({ start: `${TODAY}T23:00`, end: `2027-01-13T${endTime}` })],
    });

    await selectOption(day);

    expect(screen.queryAllByText('Cleaning')).toHaveLength(expectedCount);
  },
);

test('shows a visit on a closed day', async () => {
  await openDayView({ appointments: [buildAppointment({ start: '2027-01-16T10:00' })] });

  await selectOption(/^Saturday/);

  expect(screen.getByText('Cleaning')).toBeOnTheScreen();
});

test('leads from a closed day to the next open day', async () => {
  await openDayView();
  await selectOption(/^Saturday/);

  await pressButton('Go to Mon, Jan 18');

  expect(screen.getByRole('radio', { name: /^Monday, January 18/ })).toBeChecked();
});
