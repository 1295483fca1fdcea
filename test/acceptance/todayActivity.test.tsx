import { fireEvent, screen } from '@testing-library/react-native';
import { BarChart, PieChart } from 'react-native-gifted-charts';

import { toMoney } from '../../src/domain/money';
import {
  buildAppointment,
  buildFollowUp,
  buildPayment,
  buildQuote,
  TODAY,
} from '../support/builders';
import { flushUpdates, pressButton, selectOption } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const practice = {
  payments: [
    buildPayment({ amount: toMoney('100.10'), date: TODAY }),
    buildPayment({ amount: toMoney('50'), date: '2026-12-03' }),
  ],
  appointments: [
    buildAppointment({ title: 'Filling', start: '2027-01-11T09:00', status: 'Completed' }),
    buildAppointment({ title: 'Check-up', start: '2027-01-11T10:00', status: 'Completed' }),
    buildAppointment({ title: 'Whitening', start: `${TODAY}T09:00`, status: 'Cancelled' }),
    buildAppointment({ title: 'Cleaning', start: `${TODAY}T10:00` }),
  ],
  quotes: [
    buildQuote({ title: 'Night guard', status: 'Sent' }),
    buildQuote({ title: 'Implant', status: 'Declined' }),
  ],
  followUps: [
    buildFollowUp({ title: 'Return the call', dueDate: TODAY }),
    buildFollowUp({ title: 'Send the receipt', dueDate: '2027-01-19' }),
  ],
};

test.each([
  ['30 days', '$100.10'],
  ['90 days', '$150.10'],
])('the collected total of %s is %s', async (rangeLabel, expectedTotal) => {
  await renderApp({ ...practice, settings: { dashboardRange: 7 } });

  await selectOption(rangeLabel);

  expect(screen.getByText(expectedTotal)).toBeOnTheScreen();
});

test('keeps the selected range after a restart', async () => {
  const { restartApp } = await renderApp();
  await selectOption('90 days');

  await restartApp();

  expect(screen.getByRole('radio', { name: '90 days' })).toBeChecked();
});

test.each([
  'Status mix: 4 appointments in the last 30 days',
  'Visit volume: 3 visits in the last 30 days. Busiest day: Monday, January 11, with 2 visits.',
])('has the chart summary "%s"', async (expectedSummary) => {
  await renderApp(practice);

  expect(screen.getByLabelText(expectedSummary)).toBeOnTheScreen();
});

test('omits the statuses with no appointment from the donut', async () => {
  await renderApp(practice);

  const { data } = screen.UNSAFE_getByType(PieChart).props;

  expect(data).toMatchObject([{ value: 1 }, { value: 2 }, { value: 1 }]);
});

test('draws a single visit at the measured width, on an axis of whole numbers', async () => {
  await renderApp({ appointments: [buildAppointment()] });
  const plot = screen.getByTestId('visit-bars', { includeHiddenElements: true });

  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 280 } } });
  await flushUpdates();

  expect(screen.UNSAFE_getByType(BarChart).props).toMatchObject({
    width: 280,
    maxValue: 2,
    noOfSections: 2,
  });
});

test.each([
  [/^Visits today/, 'Cleaning', 'Whitening'],
  [/^Completed: 2/, 'Filling', 'Cleaning'],
  [/^Visit volume/, 'Filling', 'Whitening'],
  [/^Collected/, '$100.10', '$50.00'],
  [/^Open quotes/, 'Night guard', 'Implant'],
  [/^Open follow-ups/, 'Return the call', 'Send the receipt'],
])('%s opens a list with %s and without %s', async (figureLabel, includedText, excludedText) => {
  await renderApp(practice);

  await pressButton(figureLabel);

  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  expect(screen.queryAllByText(includedText)).not.toHaveLength(0);
  expect(screen.queryAllByText(excludedText)).toHaveLength(0);
});
