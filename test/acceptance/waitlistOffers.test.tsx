import { fireEvent, screen } from '@testing-library/react-native';

import { openAppointment } from '../support/appointmentScreens';
import { buildAppointment, buildDeskFile, TODAY } from '../support/builders';
import { flushUpdates, pressButton, selectOption } from '../support/interactions';

const FREED_START = '2027-01-13T10:00';

const seedData = {
  deskFiles: [buildDeskFile({ id: 'ben', name: 'Ben Okoro', phone: '(202) 555-0177' })],
  appointments: [
    buildAppointment({
      id: 'benVisit',
      deskFileId: 'ben',
      start: '2027-01-26T09:00',
      isWaitlisted: true,
    }),
    buildAppointment({ id: 'otherVisit', start: '2027-01-27T09:00', isWaitlisted: true }),
  ],
};

async function cancelVisit(start = FREED_START) {
  const app = await openAppointment({ start }, seedData);
  await pressButton('Cancel visit');
  return app;
}

test('calls a waitlisted patient', async () => {
  const { adapters } = await cancelVisit();

  await pressButton('Call Ben Okoro');

  expect(adapters.openUrl).toHaveBeenCalledWith('tel:2025550177');
});

test('moves the chosen visit to the freed time and off the waitlist', async () => {
  const { readAppointment } = await cancelVisit();

  await pressButton('Move here: Ben Okoro');

  expect(await readAppointment('benVisit')).toMatchObject({
    start: FREED_START,
    isWaitlisted: false,
  });
});

test('moves only the first of two visits that are tapped at once', async () => {
  const { readAppointment } = await cancelVisit();
  const moveButtons = screen.getAllByRole('button', { name: /^Move here/ });

  await flushUpdates(() => moveButtons.forEach((button) => fireEvent.press(button)));

  expect(await readAppointment('benVisit')).toMatchObject({ start: FREED_START });
  expect(await readAppointment('otherVisit')).toMatchObject({ start: '2027-01-27T09:00' });
});

test('makes no offer for a past visit', async () => {
  await cancelVisit(`${TODAY}T08:00`);

  expect(screen.queryByText(/^Fill this time/)).not.toBeOnTheScreen();
});

test('reopens the offers after they were dismissed', async () => {
  await cancelVisit();
  await pressButton('Leave it free');

  await pressButton('Fill this time');

  expect(screen.getAllByRole('button', { name: /^Move here/ })).toHaveLength(2);
});

test('offers the time after a cancellation in the editor', async () => {
  await openAppointment({ start: FREED_START }, seedData);
  await pressButton('Edit');
  await selectOption('Cancelled');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Fill this time' })).toHaveTextContent(
    /2 visits want an earlier time/,
  );
});
