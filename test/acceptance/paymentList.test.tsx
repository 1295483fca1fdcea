import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'remeda';

import { addDays } from '../../src/domain/localDate';
import { toMoney } from '../../src/domain/money';
import { buildPayment, TODAY, type SeedData } from '../support/builders';
import { flushUpdates, openMoreItem, pressButton, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const payments = [
  buildPayment({ amount: toMoney('100.10') }),
  buildPayment({ amount: toMoney('20.20') }),
  buildPayment({ amount: toMoney('365'), method: 'Card terminal' }),
  buildPayment({ amount: toMoney('0.10'), date: '2026-12-31' }),
  buildPayment({ amount: toMoney('0.20'), date: '2026-12-31' }),
  buildPayment({ amount: toMoney('50'), date: '2026-12-01', note: 'Deposit' }),
];

async function openPayments(seedData?: SeedData) {
  await renderApp(seedData);
  await openMoreItem('Payments');
}

test('states that it processes no cards', async () => {
  await openPayments();

  expect(screen.getByText('Records amounts only. Processes no cards.')).toBeOnTheScreen();
});

test('opens the editor from the empty state', async () => {
  await openPayments();

  await pressButton('Add payment');

  expect(screen.getByRole('heading', { name: 'New payment' })).toBeOnTheScreen();
});

test("shows today's total by method", async () => {
  await openPayments({ payments });

  expect(screen.getByLabelText('Collected today: $485.30')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cash: $120.30')).toBeOnTheScreen();
  expect(screen.getByLabelText('Card terminal: $365.00')).toBeOnTheScreen();
});

test('shows the total of an earlier day', async () => {
  await openPayments({ payments });

  expect(screen.getByRole('heading', { name: 'Thu, Dec 31' })).toBeOnTheScreen();
  expect(screen.getByText('$0.30')).toBeOnTheScreen();
});

test("includes a month's first and last day in its total", async () => {
  await openPayments({ payments });

  expect(screen.getByLabelText('Collected in December 2026: $50.30')).toBeOnTheScreen();
});

test("resets today's total when the app resumes after midnight", async () => {
  const { setAppState } = await renderApp({ payments }, { now: `${TODAY}T23:55` });
  await openMoreItem('Payments');
  await setAppState('background');
  jest.setSystemTime(new Date('2027-01-13T00:05'));

  await setAppState('active');

  expect(screen.getByLabelText('Collected today: $0.00')).toBeOnTheScreen();
});

describe('search', () => {
  async function searchPayments(query: string) {
    await openPayments({ payments });
    await pressButton('Search');
    await typeText('Search payments', query);
  }

  test('lists only the matching payments', async () => {
    await searchPayments('deposit');

    expect(screen.getByRole('button', { name: 'No desk file' })).toHaveTextContent(/\$50\.00/);
  });

  test('lists every payment again after clearing a search with no match', async () => {
    await searchPayments('zzz');

    await pressButton('Clear search');

    expect(screen.getAllByText('No desk file')).toHaveLength(payments.length);
  });
});

describe("from Today's collected total", () => {
  async function openRange() {
    await renderApp({ payments });
    await pressButton(/^Collected:/);
  }

  test('lists and totals only the 30 days of the range', async () => {
    await openRange();

    expect(screen.getByText('5 payments since Dec 14')).toBeOnTheScreen();
    expect(screen.getByText('$485.60')).toBeOnTheScreen();
    expect(screen.queryByText('Cash · Deposit')).not.toBeOnTheScreen();
  });

  test("still shows today's total", async () => {
    await openRange();

    expect(screen.getByLabelText('Collected today: $485.30')).toBeOnTheScreen();
  });

  test('lists the earlier payments after Show all', async () => {
    await openRange();

    await pressButton('Show all');

    expect(screen.getByText('Cash · Deposit')).toBeOnTheScreen();
  });
});

describe('with 300 payments', () => {
  const seedData = {
    payments: range(0, 300).map((index) => buildPayment({ date: addDays(TODAY, -(index % 30)) })),
  };
  const getList = () => screen.UNSAFE_getByType(FlashList);
  const countListedPayments = () =>
    getList().props.data.filter(({ kind }: { kind: string }) => kind === 'payment').length;

  test('starts with the latest 100', async () => {
    await openPayments(seedData);

    expect(countListedPayments()).toBe(100);
  });

  test('adds the next 100 at the end of the list', async () => {
    await openPayments(seedData);

    await flushUpdates(() => fireEvent(getList(), 'endReached'));

    expect(countListedPayments()).toBe(200);
  });
});
