import { screen } from '@testing-library/react-native';
import { range } from 'remeda';

import {
  buildAppointment,
  buildFollowUp,
  buildPayment,
  buildPlan,
  TODAY,
} from '../support/builders';
import {
  openTab,
  pickDateTime,
  pressButton,
  pressControl,
  typeText,
} from '../support/interactions';
import { launchApp, renderApp } from '../support/renderApp';

describe('without records', () => {
  test('shows the empty state and zero for every figure', async () => {
    await renderApp();

    expect(screen.getByText('No appointments yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Collected: $0.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Open quotes: 0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Open follow-ups: 0')).toBeOnTheScreen();
    expect(screen.getAllByText('No visits in the last 30 days')).toHaveLength(2);
  });

  test('shows an added appointment as the next one and in the queue', async () => {
    await renderApp();

    await pressButton('Add appointment');
    await typeText('Visit title', 'Cleaning');
    await pickDateTime('Start date', '2027-01-13');
    await pickDateTime('Start time', '09:00');
    await pickDateTime('End time', '09:30');
    await pressButton(/^(Save|Book)/);

    const [nextAppointment, queueRow] = screen.getAllByRole('button', { name: 'Cleaning' });
    expect(nextAppointment).toHaveTextContent(/Next appointment.*Tomorrow.*9:00 – 9:30 AM/);
    expect(queueRow).toHaveTextContent(/Tomorrow.*9:00 AM/);
  });
});

describe('follow-ups', () => {
  const followUps = [
    buildFollowUp({ title: 'Send the receipt', dueDate: '2027-01-19' }),
    buildFollowUp({ title: 'Return the call', dueDate: '2027-01-08' }),
  ];

  test('lists an overdue one first', async () => {
    await renderApp({ followUps });

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Return the call');
  });

  test('removes a ticked one from the list and the open count', async () => {
    await renderApp({ followUps });

    await pressControl('checkbox', 'Return the call');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Send the receipt');
    expect(screen.getByLabelText('Open follow-ups: 0')).toBeOnTheScreen();
  });
});

describe('plans', () => {
  test('lists only an Active plan, with its progress', async () => {
    await renderApp({
      plans: [
        buildPlan({ id: 'plan', title: 'Crown A' }),
        buildPlan({ title: 'Crown B', status: 'Draft' }),
      ],
      appointments: [
        buildAppointment({ planId: 'plan', start: '2026-12-01T09:00', status: 'Completed' }),
      ],
    });

    expect(screen.getByRole('button', { name: /^Crown/ })).toHaveTextContent(/Crown A.*1 of 4/);
  });

  test('clears an earlier search of the Plans tab on See all', async () => {
    await renderApp({ plans: [buildPlan({ title: 'Crown' })] });
    await pressButton('See all: Active plans');
    await typeText('Search plans', 'implant');
    await openTab('Today');

    await pressButton('See all: Active plans');

    expect(screen.getByLabelText('Search plans')).toHaveDisplayValue('');
  });

  test('opens the Plans tab from See all', async () => {
    await renderApp({ plans: range(0, 5).map(() => buildPlan({ title: 'Crown' })) });

    await pressButton('See all: Active plans');

    expect(screen.getAllByText('Crown')).toHaveLength(5);
  });
});

test('opens the Schedule tab from the queue', async () => {
  await renderApp({ appointments: [buildAppointment()] });

  await pressButton('Open Schedule');

  expect(screen.getByRole('tab', { name: 'Schedule' })).toBeSelected();
});

test('advances the date, the range and the overdue marks on resuming after midnight', async () => {
  const { setAppState } = await renderApp(
    {
      settings: { dashboardRange: 7 },
      payments: [buildPayment({ date: '2027-01-06' }), buildPayment({ date: '2027-01-07' })],
      followUps: [buildFollowUp({ dueDate: TODAY })],
    },
    { now: `${TODAY}T23:55` },
  );

  await setAppState('background');
  jest.setSystemTime(new Date('2027-01-13T00:05'));
  await setAppState('active');

  expect(screen.getByText('Wednesday, January 13')).toBeOnTheScreen();
  expect(screen.getByLabelText('Collected: $100.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Return the call' })).toHaveTextContent(
    /Yesterday|overdue/,
  );
});

describe('notices', () => {
  test('opens Data from the reminder for a week-old change', async () => {
    await renderApp({ settings: { firstChangeSinceBackupAt: '2027-01-05T08:00:00' } });

    await pressButton('Time for a backup');

    expect(screen.getByRole('heading', { name: 'Data' })).toBeOnTheScreen();
  });

  test('shows none for a recent change, valid rows and no samples', async () => {
    await renderApp({ settings: { firstChangeSinceBackupAt: '2027-01-06T08:00:00' } });

    expect(screen.queryByText(/backup|samples/)).not.toBeOnTheScreen();
  });

  test('opens Data from the notice of sample data', async () => {
    await launchApp();

    await pressButton('You’re looking at sample data');

    expect(screen.getByRole('button', { name: 'Remove sample data' })).toBeOnTheScreen();
  });

  test('reports the number of invalid rows', async () => {
    const { driver, restartApp } = await renderApp();
    await driver.executeOnFile("INSERT INTO payments VALUES ('first', '{'), ('second', '{}')");

    await restartApp();

    expect(screen.getByRole('button', { name: "2 records couldn't be read" })).toBeOnTheScreen();
  });
});
