import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { buildAppointment, buildDeskFile } from '../support/builders';
import {
  flushUpdates,
  openMoreItem,
  openTab,
  pressButton,
  pressControl,
  typeText,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

const LOCKED_TITLE = 'Dental Desk is locked';
const TIMEOUT_MS = 120_000;

/** With the lock on, the app is unlocked. Every later prompt fails unless the test changes that. */
async function renderWithLock(isAppLockEnabled = true) {
  const app = await renderApp({
    deskFiles: [buildDeskFile({ id: 'ana', name: 'Ana Silva' })],
    appointments: [buildAppointment({ deskFileId: 'ana' })],
    settings: { isAppLockEnabled },
  });
  const { authenticateUser, isDeviceSecured } = app.adapters.authentication;
  authenticateUser.mockClear().mockResolvedValue(false);

  /** `awakeMs` advances both clocks. `wallOffsetMs` moves the wall clock only, as sleep does. */
  async function leaveAndReturn({ awakeMs = 0, wallOffsetMs = 0 }) {
    await app.setAppState('background');
    await act(() => jest.advanceTimersByTimeAsync(awakeMs));
    jest.setSystemTime(Date.now() + wallOffsetMs);
    await app.setAppState('active');
  }

  return { ...app, authenticateUser, isDeviceSecured, leaveAndReturn };
}

describe('on a cold start', () => {
  test('exposes nothing but Unlock until authentication succeeds', async () => {
    const { restartApp } = await renderWithLock();

    await restartApp();

    expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
    expect(screen.queryByText(/Ana Silva/)).not.toBeOnTheScreen();
  });

  test('opens with Unlock', async () => {
    const { restartApp, authenticateUser } = await renderWithLock();
    await restartApp();
    authenticateUser.mockResolvedValue(true);

    await pressButton('Unlock');

    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });

  test("opens, with a notice, if the phone's passcode was removed", async () => {
    const { restartApp, isDeviceSecured } = await renderWithLock();
    isDeviceSecured.mockResolvedValue(false);

    await restartApp();

    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
    expect(screen.getByText(/App lock is paused/)).toBeOnTheScreen();
  });

  test('stays locked if the passcode check rejects', async () => {
    const { restartApp, isDeviceSecured } = await renderWithLock();
    isDeviceSecured.mockRejectedValue(new Error('Service unavailable'));

    await restartApp();

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
  });
});

describe('while the app is inactive', () => {
  test('covers the screen, an open sheet and a toast', async () => {
    const { setAppState } = await renderWithLock();
    await openTab('Desk Files');
    await pressButton('New desk file');
    await pressButton('Save');
    await pressButton('Delete desk file');

    await setAppState('inactive');

    expect(screen.getByText(/./)).toHaveTextContent('Dental Desk');
  });

  test('covers nothing if the lock is off', async () => {
    const { setAppState } = await renderWithLock(false);

    await setAppState('inactive');

    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });
});

describe('on return', () => {
  test('does not prompt after a short absence', async () => {
    const { leaveAndReturn, authenticateUser } = await renderWithLock();

    await leaveAndReturn({ awakeMs: TIMEOUT_MS - 1000 });

    expect(authenticateUser).not.toHaveBeenCalled();
    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });

  test.each([
    ['the timeout passed', { awakeMs: TIMEOUT_MS }],
    ['the timeout passed while the phone slept', { wallOffsetMs: TIMEOUT_MS }],
    [
      'the clock was set back to within the timeout',
      { awakeMs: TIMEOUT_MS, wallOffsetMs: -90_000 },
    ],
    ['the clock was set back to before the absence', { wallOffsetMs: -60_000 }],
  ])('locks if %s', async (_description, absence) => {
    const { leaveAndReturn } = await renderWithLock();

    await leaveAndReturn(absence);

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
  });

  test('consumes the back button while locked, and leaves the app', async () => {
    const { leaveAndReturn } = await renderWithLock();
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
    await leaveAndReturn({ wallOffsetMs: TIMEOUT_MS });

    const isConsumed = addEventListener.mock.lastCall![1]();

    expect(isConsumed).toBe(true);
    expect(exitApp).toHaveBeenCalled();
  });

  test('keeps a half-filled form through a lock', async () => {
    const { leaveAndReturn, authenticateUser } = await renderWithLock();
    await openTab('Desk Files');
    await pressButton('New desk file');
    await typeText('File code', 'B-2');
    await leaveAndReturn({ wallOffsetMs: TIMEOUT_MS });
    authenticateUser.mockResolvedValue(true);

    await pressButton('Unlock');

    expect(screen.getByLabelText('File code')).toHaveDisplayValue('B-2');
  });

  test.each([true, false])(
    'does not prompt again after a slow prompt resolves to %s',
    async (isSuccess) => {
      const { leaveAndReturn, setAppState, authenticateUser } = await renderWithLock();
      let resolvePrompt = (_isSuccess: boolean) => {};
      authenticateUser.mockReturnValue(new Promise((resolve) => (resolvePrompt = resolve)));
      await leaveAndReturn({ wallOffsetMs: TIMEOUT_MS });

      await setAppState('inactive');
      jest.setSystemTime(Date.now() + TIMEOUT_MS);
      await flushUpdates(() => resolvePrompt(isSuccess));
      await setAppState('active');

      expect(authenticateUser).toHaveBeenCalledTimes(1);
    },
  );
});

describe('the switch', () => {
  test.each([
    { isEnabled: false, hasPasscode: true, isSuccess: true, isExpected: true },
    { isEnabled: false, hasPasscode: true, isSuccess: false, isExpected: false },
    { isEnabled: false, hasPasscode: false, isSuccess: true, isExpected: false },
    { isEnabled: true, hasPasscode: true, isSuccess: true, isExpected: false },
    { isEnabled: true, hasPasscode: true, isSuccess: false, isExpected: true },
    { isEnabled: true, hasPasscode: false, isSuccess: false, isExpected: false },
  ])(
    'goes from $isEnabled to $isExpected with passcode $hasPasscode and authentication $isSuccess',
    async ({ isEnabled, hasPasscode, isSuccess, isExpected }) => {
      const app = await renderWithLock(isEnabled);
      app.isDeviceSecured.mockResolvedValue(hasPasscode);
      app.authenticateUser.mockResolvedValueOnce(isSuccess);
      await openMoreItem('Data');
      await pressButton('App lock');

      await pressControl('switch', 'App lock');

      expect(screen.getByRole('switch', { checked: isExpected })).toBeOnTheScreen();
      expect((await app.readStoredRecords()).settings.isAppLockEnabled).toBe(isExpected);
    },
  );
});
