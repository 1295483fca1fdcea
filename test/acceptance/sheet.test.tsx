import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { openAppointment } from '../support/appointmentScreens';
import { flushUpdates, pressButton } from '../support/interactions';

const SHEET_TITLE = 'Delete appointment “Cleaning”?';

async function openSheet() {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const app = await openAppointment();
  await pressButton('Delete appointment');
  // Android calls the newest listener first.
  const backListener = addEventListener.mock.lastCall?.[1] as () => void;
  return { ...app, pressBackButton: () => flushUpdates(backListener) };
}

test('announces its title', async () => {
  await openSheet();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(SHEET_TITLE);
});

test('exposes no element of the library to a screen reader', async () => {
  await openSheet();

  expect(screen.queryAllByLabelText(/bottom sheet/i)).toHaveLength(0);
});

test("closes on VoiceOver's escape gesture", async () => {
  await openSheet();

  await flushUpdates(() => fireEvent(screen.getByLabelText(SHEET_TITLE), 'accessibilityEscape'));

  expect(screen.queryByText(SHEET_TITLE)).not.toBeOnTheScreen();
});

test("closes on Android's back button, and keeps its screen", async () => {
  const { pressBackButton } = await openSheet();

  await pressBackButton();

  expect(screen.queryByText(SHEET_TITLE)).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
});

test("ignores Android's back button during a write", async () => {
  const { driver, pressBackButton } = await openSheet();
  driver.beforeStatement = () => new Promise(() => {});
  await pressButton('Delete appointment');

  await pressBackButton();

  expect(screen.getByText(SHEET_TITLE)).toBeOnTheScreen();
});
