import { fireEvent, screen } from '@testing-library/react-native';

import type { Appointment } from '../../src/domain/schemas/appointment';
import { buildAppointment, buildDeskFile, TODAY } from '../support/builders';
import { flushUpdates, pressButton } from '../support/interactions';
import { launchApp, renderApp } from '../support/renderApp';

const deskFile = buildDeskFile({ name: 'Ana Silva', fileCode: 'A-100', phone: '(202) 555-0142' });

function renderWithAppointment(overrides: Partial<Appointment> = {}) {
  const appointment = buildAppointment({ id: 'visit', deskFileId: deskFile.id, ...overrides });
  return renderApp({ deskFiles: [deskFile], appointments: [appointment] });
}

function getNextAppointment() {
  return screen.getByRole('button', { name: 'Next appointment' });
}

test('shows the countdown, the time, the patient and the status', async () => {
  await renderWithAppointment();

  expect(getNextAppointment()).toHaveTextContent(
    /In 19 min.*10:00 – 10:30 AM.*Cleaning · Ana Silva.*A-100 · Scheduled/,
  );
});

test('updates the countdown every minute', async () => {
  await renderWithAppointment();

  await flushUpdates(() => jest.advanceTimersByTime(60_000));

  expect(getNextAppointment()).toHaveTextContent(/In 18 min/);
});

test('stores a check-in with one press', async () => {
  const { readStoredRecords } = await renderWithAppointment();

  await pressButton('Check in Ana Silva');

  expect((await readStoredRecords()).appointments.get('visit')?.status).toBe('Checked In');
});

test('offers Check in again after Undo', async () => {
  await renderWithAppointment();
  await pressButton('Check in Ana Silva');

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'Check in Ana Silva' })).toBeOnTheScreen();
});

test('shows the save error and keeps Check in when the write fails', async () => {
  const { driver } = await renderWithAppointment();
  driver.isDiskFull = true;

  await pressButton('Check in Ana Silva');

  expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check in Ana Silva' })).toBeOnTheScreen();
});

test('offers only one Check out for a next appointment that is checked in', async () => {
  await renderWithAppointment({ status: 'Checked In' });

  expect(getNextAppointment()).toHaveTextContent(/Checked In/);
  expect(screen.getByRole('button', { name: /^Check (in|out)/ })).toHaveTextContent('Check out');
});

test.each([
  ['Scheduled', 'Confirm'],
  ['Confirmed', 'View appointment'],
] as const)('replaces Check in for a %s visit tomorrow with %s', async (status, expectedLabel) => {
  await renderWithAppointment({ start: '2027-01-13T09:00', status });

  expect(screen.getByText(/^(Check in|Confirm|View appointment)$/)).toHaveTextContent(
    expectedLabel,
  );
});

test('opens the dialer from Call', async () => {
  const { adapters } = await renderWithAppointment();

  await pressButton('Call Ana Silva');

  expect(adapters.openUrl).toHaveBeenCalledWith('tel:2025550142');
});

test('says that nothing is coming up when every appointment is past', async () => {
  await renderWithAppointment({ start: '2026-12-01T09:00', status: 'Completed' });

  expect(screen.getByText('Nothing coming up')).toBeOnTheScreen();
  expect(screen.queryByText('No appointments yet')).not.toBeOnTheScreen();
});

test.each(['06:00', '23:50'])(
  'shows a sample appointment on a first launch at %s',
  async (time) => {
    await launchApp(undefined, { now: `${TODAY}T${time}` });

    expect(getNextAppointment()).toHaveTextContent(/Sample/);
  },
);

test('keeps one Search and an icon-only Add appointment after scrolling', async () => {
  await renderWithAppointment();

  fireEvent.scroll(screen.getByText('Up next'), { nativeEvent: { contentOffset: { y: 300 } } });

  expect(screen.queryByText('Tuesday, January 12')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Search' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add appointment' })).not.toHaveTextContent(/Add/);
});
