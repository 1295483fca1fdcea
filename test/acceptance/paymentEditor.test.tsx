import { fireEvent, screen } from '@testing-library/react-native';

import { buildDeskFile, buildPayment } from '../support/builders';
import {
  flushUpdates,
  openMoreItem,
  pickDateTime,
  pressButton,
  selectOption,
  typeText,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function openPayments(...renderArguments: Parameters<typeof renderApp>) {
  const app = await renderApp(...renderArguments);
  await openMoreItem('Payments');
  return {
    ...app,
    readPayments: async () => [...(await app.readStoredRecords()).payments.values()],
  };
}

async function enterPayment(amountText: string) {
  await pressButton('New payment');
  await typeText('Amount', amountText);
}

test('stores the entered fields', async () => {
  const { readPayments } = await openPayments({
    deskFiles: [buildDeskFile({ id: 'ana', name: 'Ana Silva' })],
  });
  await enterPayment('100.1');
  await selectOption('Transfer');
  await pressButton('Choose a desk file');
  await pressButton('Ana Silva');
  await pickDateTime('Date', '2027-01-08');
  await typeText(/^Note/, 'Deposit');

  await pressButton('Save');

  expect(await readPayments()).toMatchObject([
    {
      amount: '100.10',
      method: 'Transfer',
      deskFileId: 'ana',
      date: '2027-01-08',
      note: 'Deposit',
    },
  ]);
});

// The UTC date differs from the local one at 21:30 in New York, and at 00:30 in Auckland.
test.each(['21:30', '00:30'])('dates a payment at %s by the local day', async (time) => {
  const { readPayments } = await openPayments({}, { now: `2027-01-10T${time}` });
  await enterPayment('80');

  await pressButton('Save');

  expect(screen.getByLabelText('Collected today: $80.00')).toBeOnTheScreen();
  expect(await readPayments()).toMatchObject([{ date: '2027-01-10' }]);
});

test.each([',', '.'] as const)(
  'keeps 7,50 as 7.50 through a second save where the decimal mark is %p',
  async (decimalSeparator) => {
    const { readPayments } = await openPayments({}, { locale: { decimalSeparator } });
    await enterPayment('7,50');
    await pressButton('Save');
    await pressButton('No desk file');

    await pressButton('Save');

    expect(await readPayments()).toMatchObject([{ amount: '7.50' }]);
  },
);

test('stores Arabic-Indic digits as 12.50', async () => {
  const { readPayments } = await openPayments();
  await enterPayment('١٢٫٥');

  await pressButton('Save');

  expect(await readPayments()).toMatchObject([{ amount: '12.50' }]);
});

test('stores one payment on a double tap on Save', async () => {
  const { readPayments } = await openPayments();
  await enterPayment('80');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await flushUpdates(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await readPayments()).toHaveLength(1);
});

test('blocks an amount of 0', async () => {
  const { readPayments } = await openPayments();
  await enterPayment('0');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount above 0, up to 1,000,000');
  expect(await readPayments()).toEqual([]);
});

test('blocks a date in the future', async () => {
  const { readPayments } = await openPayments();
  await enterPayment('80');
  await pickDateTime('Date', '2027-01-13');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose today or an earlier date');
  expect(await readPayments()).toEqual([]);
});

test('shows the save error and keeps the form on a full disk', async () => {
  const { driver } = await openPayments();
  await enterPayment('80');
  driver.isDiskFull = true;

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save — try again");
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('80');
});

describe('a stored payment', () => {
  const payment = buildPayment({ date: '2027-01-04', method: 'Other', note: 'Voucher' });

  async function editAmount() {
    const app = await openPayments({ payments: [payment] });
    await pressButton('No desk file');
    await typeText('Amount', '90');
    return app;
  }

  test('changes only in the edited field', async () => {
    const { readPayments } = await editAmount();

    await pressButton('Save');

    expect(await readPayments()).toEqual([{ ...payment, amount: '90.00' }]);
  });

  test('is deleted without a question about unsaved changes', async () => {
    const { readPayments } = await editAmount();
    await pressButton('Delete payment');

    await pressButton('Delete payment');

    expect(screen.getByText('No payments yet')).toBeOnTheScreen();
    expect(await readPayments()).toEqual([]);
  });
});
