import { screen } from '@testing-library/react-native';

import { openNewAppointment } from '../support/appointmentScreens';
import { TODAY } from '../support/builders';
import { openTab, pickDateTime, pressButton, selectOption } from '../support/interactions';

describe.each([
  ['Filling', '23:00', '2027-01-13T00:00'],
  ['Cleaning', '23:30', '2027-01-13T00:15'],
])('%s at %s', (serviceName, startTime, expectedEnd) => {
  async function bookVisit() {
    const app = await openNewAppointment();
    await pickDateTime('Start time', startTime);
    await selectOption(serviceName);
    await pressButton('Save');
    return app;
  }

  test(`ends at ${expectedEnd}`, async () => {
    const { readNewAppointments } = await bookVisit();

    expect(await readNewAppointments()).toMatchObject([
      { start: `${TODAY}T${startTime}`, end: expectedEnd },
    ]);
  });

  test('is in the agenda once', async () => {
    await bookVisit();

    await openTab('Schedule');

    expect(screen.getAllByRole('button', { name: serviceName })).toHaveLength(1);
  });
});
