import { fireEvent, screen } from '@testing-library/react-native';

import { buildPayment, TODAY } from '../support/builders';
import { ACCEPTED_QUOTES, buildCheckedInVisit, openCheckOut } from '../support/checkOutFixtures';
import {
  flushUpdates,
  pressButton,
  pressControl,
  selectOption,
  typeText,
} from '../support/interactions';

test('completes the visit and records no payment unless an amount was given', async () => {
  const { readStoredRecords } = await openCheckOut(ACCEPTED_QUOTES);
  await selectOption('Transfer');

  await pressButton('Complete visit');

  const { appointments, payments } = await readStoredRecords();
  expect(appointments.get('visit')?.status).toBe('Completed');
  expect(payments.size).toBe(0);
});

test('records a typed amount against the oldest Accepted quote', async () => {
  const { readPayments } = await openCheckOut(ACCEPTED_QUOTES);
  await typeText('Payment received (optional)', '450');
  await selectOption('Card terminal');

  await pressButton('Complete visit');

  expect(await readPayments()).toMatchObject([
    {
      amount: '450.00',
      method: 'Card terminal',
      date: TODAY,
      deskFileId: 'file',
      quoteId: 'crown',
    },
  ]);
});

test.each([
  ['Night guard', 'Balance $480.00', { quoteId: 'guard', amount: '480.00' }],
  ['No quote', 'Min fee $95.00', { quoteId: null, amount: '95.00' }],
])('records the choice of "%s" and "%s"', async (quoteLabel, amountLabel, expectedPayment) => {
  const { readPayments } = await openCheckOut(ACCEPTED_QUOTES);
  await pressButton(/^Toward quote/);
  await selectOption(quoteLabel);
  await selectOption(amountLabel);

  await pressButton('Complete visit');

  expect(await readPayments()).toMatchObject([expectedPayment]);
});

test('clears a suggested amount on a second press', async () => {
  await openCheckOut();
  await selectOption('Max fee $130.00');

  await selectOption('Max fee $130.00');

  expect(screen.getByLabelText('Payment received (optional)')).toHaveDisplayValue('');
});

test("warns of an amount above the quote's balance", async () => {
  await openCheckOut(ACCEPTED_QUOTES);

  await typeText('Payment received (optional)', '900.01');

  expect(screen.getByRole('alert')).toHaveTextContent('This overpays the quote by $0.01.');
});

test("warns of the desk file's payments of today", async () => {
  const payments = [TODAY, '2027-01-11'].map((date) => buildPayment({ deskFileId: 'file', date }));

  await openCheckOut({ payments });

  expect(screen.getByRole('alert')).toHaveTextContent('Already paid today: $100.00 (Cash).');
});

test.each([
  ['95', 'Receipt'],
  ['', 'Today'],
])('with Show the receipt and the amount "%s", ends on %s', async (amount, name) => {
  await openCheckOut();
  await selectOption('Max fee $130.00');
  await pressControl('checkbox', 'Show the receipt');
  await typeText('Payment received (optional)', amount);

  await pressButton('Complete visit');

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('leaves the visit open while the amount is invalid', async () => {
  const { readStoredRecords } = await openCheckOut();
  await typeText('Payment received (optional)', '10.005');

  await pressButton('Complete visit');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Enter an amount like 120.50/);
  expect((await readStoredRecords()).appointments.get('visit')?.status).toBe('Checked In');
});

test('dates an evening payment on the local day', async () => {
  const { readPayments } = await openCheckOut({}, '2027-01-10T21:30');
  await typeText('Payment received (optional)', '95');

  await pressButton('Complete visit');

  expect(await readPayments()).toMatchObject([{ date: '2027-01-10' }]);
});

test("warns of a payment on the day of yesterday's visit", async () => {
  const payments = [buildPayment({ deskFileId: 'file', date: '2027-01-11' })];

  await openCheckOut({ ...buildCheckedInVisit({ start: '2027-01-11T16:00' }), payments });

  expect(screen.getByRole('alert')).toHaveTextContent('Already paid yesterday: $100.00 (Cash).');
});

test("dates the payment of yesterday's visit on the chosen day", async () => {
  const { readPayments } = await openCheckOut(buildCheckedInVisit({ start: '2027-01-11T16:00' }));
  await typeText('Payment received (optional)', '60');
  await selectOption('Yesterday');

  await pressButton('Complete visit');

  expect(await readPayments()).toMatchObject([{ date: '2027-01-11' }]);
});

test('records the payment of a visit without a desk file', async () => {
  const { readPayments } = await openCheckOut(buildCheckedInVisit({ deskFileId: null }));
  await typeText('Payment received (optional)', '95');

  await pressButton('Complete visit');

  expect(await readPayments()).toMatchObject([{ amount: '95.00', deskFileId: null }]);
});

test('stores one payment on a double tap', async () => {
  const { readPayments } = await openCheckOut();
  await typeText('Payment received (optional)', '95');
  const completeButton = screen.getByRole('button', { name: 'Complete visit' });

  await flushUpdates(() => {
    fireEvent.press(completeButton);
    fireEvent.press(completeButton);
  });

  expect(await readPayments()).toHaveLength(1);
});

describe('on a full disk', () => {
  async function failToSave() {
    const app = await openCheckOut();
    await typeText('Payment received (optional)', '95');
    app.driver.isDiskFull = true;
    await pressButton('Complete visit');
    return app;
  }

  test('shows the save error', async () => {
    await failToSave();

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save — try again");
  });

  test('stores one payment on a retry', async () => {
    const { driver, readPayments } = await failToSave();
    driver.isDiskFull = false;

    await pressButton('Complete visit');

    expect(await readPayments()).toMatchObject([{ amount: '95.00' }]);
  });
});

test('Undo reopens the visit and removes its payment', async () => {
  const { readPayments } = await openCheckOut();
  await typeText('Payment received (optional)', '95');
  await pressButton('Complete visit');

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'Check out Ana Silva' })).toBeOnTheScreen();
  expect(await readPayments()).toEqual([]);
});

test('asks before it discards a typed amount', async () => {
  await openCheckOut();
  await typeText('Payment received (optional)', '95');

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});
