import { screen } from '@testing-library/react-native';

import {
  buildAppointment,
  buildDeskFile,
  buildPlan,
  buildService,
  TODAY,
} from '../support/builders';
import { flushUpdates, openTab, pressButton, selectOption } from '../support/interactions';
import { launchApp } from '../support/renderApp';
import { seedDatabase } from '../support/testDatabase';
import { createTestDriver } from '../support/testDriver';

/** Blocks the first page of desk files, which follows the `schedule` stage. */
async function launchAtScheduleStage() {
  jest.useRealTimers();
  const driver = createTestDriver();
  const database = await seedDatabase(driver, {
    deskFiles: [buildDeskFile({ id: 'ana', name: 'Ana Silva' })],
    services: [buildService({ name: 'Filling' })],
    plans: [buildPlan({ id: 'crown', deskFileId: 'ana' })],
    appointments: [buildAppointment({ id: 'visit', deskFileId: 'ana', planId: 'crown' })],
  });
  await database.closeConnection();

  let resumeLoading: () => void;
  const loadingResumed = new Promise<void>((resolve) => (resumeLoading = resolve));
  driver.beforeStatement = (sql) =>
    /^SELECT rowid.*FROM deskFiles/.test(sql) ? loadingResumed : undefined;
  return { ...(await launchApp(driver)), finishLoading: () => flushUpdates(resumeLoading) };
}

test('offers the correct first free time before the history has loaded', async () => {
  await launchAtScheduleStage();
  await pressButton('Add appointment');

  await selectOption('Filling');

  expect(screen.getByRole('radio', { name: '10:30 AM' })).toBeChecked();
});

test('shows a skeleton for the plan that has not loaded', async () => {
  await launchAtScheduleStage();
  await openTab('Schedule');

  await pressButton('Cleaning');

  expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('keeps the plan link in an edit made before the plan has loaded', async () => {
  const { finishLoading, readStoredRecords } = await launchAtScheduleStage();
  await openTab('Schedule');
  await pressButton('Cleaning');
  await pressButton('Edit');
  await selectOption('1:00 PM');

  await pressButton('Save');
  await finishLoading();

  expect((await readStoredRecords()).appointments.get('visit')).toMatchObject({
    start: `${TODAY}T13:00`,
    planId: 'crown',
  });
});
