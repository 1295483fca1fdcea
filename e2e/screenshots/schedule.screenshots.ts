import { range } from 'remeda';

import { buildAppointment, buildChair, TODAY } from '../../test/support/builders';
import type { AppPage } from '../support/AppPage';

import { adaptToVariant, captureScreen, test } from './capture';
import { PRACTICE } from './practice';

const CROWDED_PRACTICE = {
  ...PRACTICE,
  chairs: range(1, 7).map((number) =>
    buildChair({ id: `chair${number}`, name: `Chair ${number}` }),
  ),
  appointments: [
    ...PRACTICE.appointments,
    ...[
      ['Emergency', 'Hana', 'chair4', '07:30', '08:30'],
      ['Bite check', 'Idris', 'chair3', '09:00', '09:05'],
      ['Pick-up', 'Samuel', 'chair3', '09:05', '09:15'],
      ['Filling', 'Elena', 'chair4', '10:00', '11:00'],
      ['Check-up', 'Hana', 'chair4', '10:30', '11:15'],
    ].map(([title, deskFileId, chairId, startTime, endTime]) =>
      buildAppointment({
        title,
        deskFileId,
        chairId,
        start: `${TODAY}T${startTime}`,
        end: `${TODAY}T${endTime}`,
      }),
    ),
  ],
};

function openDayView(app: AppPage) {
  return test.info().project.name === 'narrow'
    ? app.tapButton('Switch to Day')
    : app.selectOption('Day');
}

test('schedule with records', async ({ app }) => {
  await app.openApp(adaptToVariant(PRACTICE));
  await app.openTab('Schedule');
  await captureScreen(app, 'ScheduleScreen', 'default');
  await app.selectOption('Cancelled');
  await captureScreen(app, 'ScheduleScreen', 'filtered');
  await app.selectOption('All');
  await app.selectOption(/^Friday, January 15/);
  await captureScreen(app, 'ScheduleScreen', 'unbooked-day');

  await openDayView(app);
  await captureScreen(app, 'ScheduleScreen', 'day-unbooked');
  await app.selectOption(/^Saturday, January 16/);
  await captureScreen(app, 'ScheduleScreen', 'day-closed');
  await app.tapButton('Back to today');
  await captureScreen(app, 'ScheduleScreen', 'day');
  await app.tapButton(/^Go to date/);
  await captureScreen(app, 'ScheduleScreen', 'date-jump');
});

test('schedule with six chairs, overlaps and short visits', async ({ app }) => {
  await app.openApp(adaptToVariant(CROWDED_PRACTICE));
  await app.openTab('Schedule');
  await openDayView(app);
  await captureScreen(app, 'ScheduleScreen', 'day-six-chairs');
  await app.selectOption(/Chair 4/);
  await captureScreen(app, 'ScheduleScreen', 'day-overlaps');
});

test('schedule without a matching status', async ({ app }) => {
  await app.openApp({ appointments: [buildAppointment()] });
  await app.openTab('Schedule');
  await app.selectOption('No Show');
  await captureScreen(app, 'ScheduleScreen', 'no-match');
});

test('schedule while the history loads', async ({ app }) => {
  await app.launchAppWithoutHistory(adaptToVariant(PRACTICE));
  await app.openTab('Schedule');
  await captureScreen(app, 'ScheduleScreen', 'loading');
  await app.page.getByRole('progressbar', { name: 'Loading' }).scrollIntoViewIfNeeded();
  await captureScreen(app, 'ScheduleScreen', 'loading-earlier-days');
  await app.selectOption(/^Monday/);
  await captureScreen(app, 'ScheduleScreen', 'loading-past-day');
  await openDayView(app);
  await captureScreen(app, 'ScheduleScreen', 'day-loading');
});

test('schedule without records', async ({ app }) => {
  await app.openApp();
  await app.openTab('Schedule');
  await captureScreen(app, 'ScheduleScreen', 'empty');
});

test('schedule on the first launch', async ({ app }) => {
  await app.launchApp();
  await app.openTab('Schedule');
  await captureScreen(app, 'ScheduleScreen', 'first-launch');
  await openDayView(app);
  await captureScreen(app, 'ScheduleScreen', 'day-first-launch');
});
