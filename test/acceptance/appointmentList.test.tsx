import { screen } from '@testing-library/react-native';
import { range } from 'remeda';

import { buildAppointment, buildDeskFile } from '../support/builders';
import { openTab, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function openDeskFileAppointments(appointmentCount: number) {
  const deskFile = buildDeskFile({ name: 'Ana Silva' });
  const linkedAppointments = range(0, appointmentCount).map(() =>
    buildAppointment({ deskFileId: deskFile.id }),
  );
  await renderApp({
    deskFiles: [deskFile],
    appointments: [...linkedAppointments, buildAppointment()],
  });
  await openTab('Desk Files');
  await pressButton('Ana Silva');
  await pressButton('See all appointments');
}

test('lists only the appointments of the desk file', async () => {
  await openDeskFileAppointments(5);

  expect(screen.getAllByText('Cleaning')).toHaveLength(5);
});

test('mounts only the rows near the viewport', async () => {
  await openDeskFileAppointments(300);

  expect(screen.getByText('300 appointments')).toBeOnTheScreen();
  expect(screen.getAllByText('Cleaning').length).toBeLessThan(40);
});

test('prefills the desk file of a new appointment', async () => {
  await openDeskFileAppointments(5);

  await pressButton('New appointment');

  expect(screen.getByRole('button', { name: /Ana Silva/ })).toBeOnTheScreen();
});

test('shows an empty state behind a figure of zero', async () => {
  await renderApp({ appointments: [buildAppointment()] });

  await pressButton('No Show: 0 appointments');

  expect(screen.getByText('There were none in the last 30 days.')).toBeOnTheScreen();
});
