import { render, screen } from '@testing-library/react-native';
import { AppState, Dimensions, type AppStateStatus } from 'react-native';

import { DEFAULT_LOCALE, type Locale } from '../../src/domain/format/locale';
import { App } from '../../src/root/App';

import { NOW, type SeedData } from './builders';
import { createFakeAdapters } from './fakeAdapters';
import { flushUpdates } from './interactions';
import { readStoredRecords, seedDatabase } from './testDatabase';
import { createTestDriver, type TestDriver } from './testDriver';

interface RenderOptions {
  now?: string;
  locale?: Partial<Locale>;
}

const PHONE_DIMENSIONS = { width: 390, height: 844, scale: 3, fontScale: 1 };

function mockAppState() {
  const listeners = new Set<(state: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state: AppStateStatus) =>
    flushUpdates(() => {
      AppState.currentState = state;
      for (const listener of [...listeners]) listener(state);
    });
}

/** Renders the whole app on the file of `driver` as it is. A new driver gives a first launch. */
export async function launchApp(
  driver: TestDriver = createTestDriver(),
  { now = NOW, locale }: RenderOptions = {},
) {
  jest.useFakeTimers({ now: new Date(now) });
  Dimensions.set({ window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS });
  const setAppState = mockAppState();
  const { adapters, writeFile } = createFakeAdapters(driver, { ...DEFAULT_LOCALE, ...locale });

  async function mountApp() {
    render(<App adapters={adapters} />);
    // The first flush loads the fonts, and the second loads the records.
    await flushUpdates();
    await flushUpdates();
  }

  await mountApp();
  return {
    adapters,
    driver,
    /** The `writeFile` of the directory that `adapters.files.pickDirectory` returns. */
    writeFile,
    setAppState,
    readStoredRecords: () => readStoredRecords(driver),
    async restartApp() {
      screen.unmount();
      await mountApp();
    },
  };
}

/** Renders the whole app with `seedData` stored, and without sample data. */
export async function renderApp(seedData: SeedData = {}, options: RenderOptions = {}) {
  jest.useRealTimers();
  const driver = createTestDriver();
  const database = await seedDatabase(driver, seedData);
  await database.closeConnection();
  return launchApp(driver, options);
}
