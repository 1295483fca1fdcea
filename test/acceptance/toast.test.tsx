import { screen } from '@testing-library/react-native';

import { openAppointment } from '../support/appointmentScreens';
import { flushUpdates, pressButton } from '../support/interactions';

async function showUndoToast() {
  await openAppointment();
  await pressButton('Confirm');
  expect(screen.getByText('Undo')).toBeOnTheScreen();
}

test.each([
  ['an editor', 'Edit'],
  ['a sheet', 'Reschedule'],
])('removes Undo when %s opens', async (_description, buttonName) => {
  await showUndoToast();

  await pressButton(buttonName);

  expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
});

test('removes Undo after six seconds', async () => {
  await showUndoToast();

  await flushUpdates(() => jest.advanceTimersByTime(6000));

  expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
});
