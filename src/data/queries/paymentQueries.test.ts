import { buildDeskFile, buildPayment, buildQuote } from '../../../test/support/builders';
import { createTestDatabase, createTestRecords } from '../../../test/support/createTestDatabase';
import { toMoney } from '../../domain/money';
import { putRecord } from '../changes';
import type { Records } from '../records/Records';

import { calculateCollectedTotal, listPaymentDays } from './paymentQueries';

let records: Records;

beforeAll(async () => {
  records = await createTestRecords({
    deskFiles: [buildDeskFile({ id: 'ana', name: 'Ana Silva', fileCode: 'A-7' })],
    quotes: [buildQuote({ id: 'crown', title: 'Crown' })],
    payments: [
      buildPayment({ id: 'jan10', date: '2027-01-10', amount: toMoney('0.20'), quoteId: 'crown' }),
      buildPayment({ id: 'morning', createdAt: '2027-01-12T08:00:00', deskFileId: 'ana' }),
      buildPayment({ id: 'evening', createdAt: '2027-01-12T18:00:00', method: 'Transfer' }),
      buildPayment({ id: 'jan9', date: '2027-01-09', amount: toMoney('0.10'), note: 'Dépôt' }),
    ],
  });
});

function listIdsByDay(criteria: Partial<Parameters<typeof listPaymentDays>[1]>) {
  const { days } = listPaymentDays(records, { minPaymentCount: 100, ...criteria });
  return days.map(({ payments }) => payments.map(({ id }) => id));
}

test.each([
  ['2027-01-09', '2027-01-10', '0.30'],
  ['2027-01-10', '2027-01-12', '200.20'],
  ['2027-01-11', '2027-01-11', '0.00'],
])('totals the payments from %s through %s as %s', (startDate, endDate, expected) => {
  expect(calculateCollectedTotal(records, startDate, endDate)).toBe(expected);
});

test('updates the totals of both days when a payment changes its date', async () => {
  const payment = buildPayment({ date: '2027-01-10' });
  const payments = [
    payment,
    buildPayment({ date: '2027-01-10' }),
    buildPayment({ date: '2027-01-11' }),
  ];
  const { database } = await createTestDatabase({ payments });
  const calculateTotals = () =>
    ['2027-01-10', '2027-01-11'].map((date) =>
      calculateCollectedTotal(database.getRecords(), date, date),
    );
  calculateTotals();

  await database.commitChanges(() => [putRecord('payments', { ...payment, date: '2027-01-11' })]);

  expect(calculateTotals()).toEqual(['100.00', '200.00']);
});

test('groups the payments by day, latest first', () => {
  expect(listIdsByDay({})).toEqual([['evening', 'morning'], ['jan10'], ['jan9']]);
});

test('returns the whole day on which minPaymentCount is reached, and no earlier day', () => {
  expect(listIdsByDay({ minPaymentCount: 1 })).toEqual([['evening', 'morning']]);
});

test.each([
  [3, true],
  [4, false],
])('with a minPaymentCount of %i, hasEarlierDays is %p', (minPaymentCount, expected) => {
  expect(listPaymentDays(records, { minPaymentCount }).hasEarlierDays).toBe(expected);
});

test.each([
  [{ startDate: '2027-01-10', endDate: '2027-01-11' }, 'jan10'],
  [{ deskFileId: 'ana' }, 'morning'],
  [{ query: 'silva cash' }, 'morning'],
  [{ query: 'a-7' }, 'morning'],
  [{ query: 'transfer' }, 'evening'],
  [{ query: 'crown' }, 'jan10'],
  [{ query: '0.20' }, 'jan10'],
  [{ query: 'depot', minPaymentCount: 1 }, 'jan9'],
])('matches %j to the payment %s', (criteria, expectedId) => {
  expect(listIdsByDay(criteria)).toEqual([[expectedId]]);
});
