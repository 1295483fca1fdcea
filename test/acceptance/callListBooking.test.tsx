import { screen } from '@testing-library/react-native';

import { buildAppointment, buildDeskFile, TODAY, type SeedData } from '../support/builders';
import { openMoreItem, pressButton, selectOption } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const deskFile = buildDeskFile({ id: 'ana', name: 'Ana Silva' });

async function openCallList(seedData: SeedData) {
  const app = await renderApp({ deskFiles: [deskFile], ...seedData });
  await openMoreItem('Call list');
  return app;
}

test.each([
  ['Confirm 0', 'No visits to confirm'],
  ['Recall 0', 'No recalls due'],
  ['Rebook 0', 'No one to rebook'],
  ['Wants earlier 0', 'No one is waiting'],
])('%s shows the empty state "%s"', async (chipLabel, name) => {
  await openCallList({});

  await selectOption(chipLabel);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

describe('Recall', () => {
  const seedData = { deskFiles: [{ ...deskFile, nextFollowUp: '2027-01-08' }] };

  test('is selected when no visit needs confirming', async () => {
    await openCallList(seedData);

    expect(screen.getByRole('radio', { name: 'Recall 1' })).toBeChecked();
  });

  test('drops a desk file once it is booked', async () => {
    await openCallList(seedData);
    await pressButton('Book Ana Silva');

    await pressButton('Save');

    expect(screen.getByText('No recalls due')).toBeOnTheScreen();
  });

  test('shows No answer after a restart', async () => {
    const { restartApp } = await openCallList(seedData);
    await pressButton('Ana Silva');
    await pressButton('No answer');

    await restartApp();
    await openMoreItem('Call list');

    expect(screen.getByText('No answer at 9:41 AM')).toBeOnTheScreen();
  });

  test('postpones the recall to a month from today', async () => {
    const { readStoredRecords } = await openCallList(seedData);
    await pressButton('Ana Silva');

    await pressButton('Ask again in a month');

    expect((await readStoredRecords()).deskFiles.get('ana')?.nextFollowUp).toBe('2027-02-12');
  });

  test('Undo restores a postponed recall', async () => {
    await openCallList(seedData);
    await pressButton('Ana Silva');
    await pressButton('Ask again in a month');

    await pressButton('Undo');

    expect(screen.getByText(/^Due Jan 8/)).toBeOnTheScreen();
  });
});

test('Rebook books the title and the duration of the missed visit again', async () => {
  const missedVisit = buildAppointment({
    title: 'Filling',
    deskFileId: 'ana',
    start: '2027-01-06T09:00',
    end: '2027-01-06T10:00',
    status: 'No Show',
  });
  const { readStoredRecords } = await openCallList({ appointments: [missedVisit] });
  await pressButton('Rebook Ana Silva');

  await pressButton('Save');

  expect((await readStoredRecords()).indexes.appointments.byDate.get(TODAY)).toMatchObject([
    { title: 'Filling', deskFileId: 'ana', start: `${TODAY}T09:45`, end: `${TODAY}T10:45` },
  ]);
  expect(screen.getByText('No one to rebook')).toBeOnTheScreen();
});

describe('a cancelled future visit', () => {
  const appointments = [
    buildAppointment({ deskFileId: 'ana', start: '2027-02-01T09:00', status: 'Cancelled' }),
  ];

  test('is listed under Rebook before its date', async () => {
    await openCallList({ appointments });

    expect(screen.getByText('Cancelled for Feb 1 · Cleaning')).toBeOnTheScreen();
  });

  test('shows No answer before its date', async () => {
    await openCallList({ appointments });
    await pressButton('Ana Silva');

    await pressButton('No answer');

    expect(screen.getByText('No answer at 9:41 AM')).toBeOnTheScreen();
  });
});

describe('Wants earlier', () => {
  const visit = buildAppointment({
    deskFileId: 'ana',
    start: '2027-02-01T09:00',
    isWaitlisted: true,
  });

  test("moves the visit to one of today's free times", async () => {
    const { readStoredRecords } = await openCallList({ appointments: [visit] });
    await pressButton('Move Ana Silva');

    await pressButton('1:00 PM');

    expect((await readStoredRecords()).appointments.get(visit.id)).toMatchObject({
      start: `${TODAY}T13:00`,
      isWaitlisted: false,
    });
  });

  test('keeps the booked time and clears isWaitlisted', async () => {
    const { readStoredRecords } = await openCallList({ appointments: [visit] });
    await pressButton('Ana Silva');

    await pressButton('Keep the booked time');

    expect((await readStoredRecords()).appointments.get(visit.id)).toMatchObject({
      start: visit.start,
      isWaitlisted: false,
    });
  });
});
