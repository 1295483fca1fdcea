import { screen, userEvent } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../../src/ui/theme/metrics';
import { openAppointment } from '../support/appointmentScreens';
import { flushUpdates, openMoreItem } from '../support/interactions';
import { renderApp } from '../support/renderApp';

/** Unlike `pressButton`, sends a touch. Every touch has the same coordinates. */
async function tapButton(name: string) {
  await userEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

test.each([
  ['ignores an immediate second tap', 0, 'Confirmed'],
  ['accepts a second tap after the interval', DOUBLE_TAP_INTERVAL_MS, 'Checked In'],
])('%s at the same position', async (_title, delayMs, expectedStatus) => {
  const { readAppointment } = await openAppointment();
  await tapButton('Confirm');
  await flushUpdates(() => jest.advanceTimersByTime(delayMs));

  await tapButton('Check in');

  expect((await readAppointment())?.status).toBe(expectedStatus);
});

test('counts both taps of a double tap on a stepper', async () => {
  await renderApp();
  await openMoreItem('Estimator');
  const initialCount = Number(screen.getByLabelText('Visits').props.value);

  await tapButton('Increase Visits');
  await tapButton('Increase Visits');

  expect(screen.getByLabelText('Visits')).toHaveDisplayValue(String(initialCount + 2));
});
