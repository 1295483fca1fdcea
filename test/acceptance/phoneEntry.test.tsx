import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';

import '../../index';
import { flushUpdates } from '../support/interactions';
import { readStoredRecords } from '../support/testDatabase';
import { createTestDriver } from '../support/testDriver';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ languageCode: 'en', regionCode: 'GB', currencyCode: 'GBP' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));

async function bootPhoneEntry() {
  jest.useFakeTimers();
  const driver = createTestDriver();
  (openDatabaseAsync as jest.Mock).mockImplementation(driver.openConnection);
  await readStoredRecords(driver);
  const [PhoneRoot] = (registerRootComponent as jest.Mock).mock.lastCall;
  render(<PhoneRoot />);
  await flushUpdates();
  await flushUpdates();
  return driver;
}

test('hides the splash screen and shows Today', async () => {
  await bootPhoneEntry();

  expect(SplashScreen.hide).toHaveBeenCalled();
  expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
});

test("stores the phone's currency through expo-sqlite on the first launch", async () => {
  const driver = await bootPhoneEntry();

  expect((await readStoredRecords(driver)).settings.currencyCode).toBe('GBP');
});
