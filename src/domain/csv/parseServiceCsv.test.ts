import { HEADERLESS_FEES_TSV, PRICE_LIST_CSV } from '../../../test/support/csvFixtures';

import { parseServiceCsv } from './parseServiceCsv';
import { matchServiceHeaders } from './serviceColumns';

const HEADER = 'label;amount;min_amount;max_amount;duration;active';

test.each([
  ['Exam;42', { feeMin: '42.00', feeMax: '42.00', durationMin: 30, active: true }],
  ['Exam;;60;95', { feeMin: '60.00', feeMax: '95.00' }],
  ['Exam;;60', { feeMin: '60.00', feeMax: '60.00' }],
  ['Exam;60;;95', { feeMin: '60.00', feeMax: '95.00' }],
  ['Exam;7,50 €;;;45;No', { feeMin: '7.50', durationMin: 45, active: false }],
])('reads the row %s', (line, expectedFields) => {
  const { results } = parseServiceCsv(`${HEADER}\n${line}`);

  expect(results).toMatchObject([{ status: 'new', fields: expectedFields, issues: [] }]);
});

test.each([
  ['Exam;42;;;all day', { durationMin: 30 }, '“all day” will be 30 min'],
  ['Exam;42;;;;maybe', { active: true }, "“maybe” isn't Yes or No"],
  ['Exam;;;95', { feeMin: '95.00' }, 'no minimum fee'],
  [`${'n'.repeat(81)};42`, { name: 'n'.repeat(80) }, 'from 81 to 80 characters'],
])('imports the row %s with a listed change', (line, expectedFields, expectedIssue) => {
  const { results } = parseServiceCsv(`${HEADER}\n${line}`);

  expect(results).toMatchObject([
    { status: 'new', fields: expectedFields, issues: [expect.stringContaining(expectedIssue)] },
  ]);
});

test.each([
  ['Implant', 'it has no fee'],
  ['Implant;on request', "fee “on request” isn't an amount"],
  ['Implant;;95;60', 'minimum fee is above its maximum'],
  [';42', 'it has no name'],
  ['EXAM;42', 'it repeats row 2'],
])('skips the row %s because %s', (line, expectedReason) => {
  const { rows, results } = parseServiceCsv(`${HEADER}\nExam;42\n${line}`);

  expect(rows).toHaveLength(1);
  expect(results[1]).toMatchObject({
    rowNumber: 3,
    issues: [expect.stringContaining(expectedReason)],
  });
});

test('uses one of two price columns, not both as a range', () => {
  expect(parseServiceCsv(PRICE_LIST_CSV).rows[0]).toEqual({
    name: 'Scale and polish',
    durationMin: 30,
    feeMin: '65.00',
    feeMax: '65.00',
    active: true,
  });
});

test.each([
  [['Price (GBP)', 'Price (USD)'], { fee: [1] }],
  [['Fee (min)', 'Fee (max)'], { fee: [], feeMin: [0], feeMax: [1] }],
  [['Min', 'Max'], { feeMin: [0], feeMax: [1] }],
  [['Min', 'Price'], { fee: [1], feeMin: [] }],
  [['price_type', 'Price VAT'], { fee: [] }],
  [['Cost', 'Price'], { fee: [1] }],
  [['Description', 'Service'], { name: [1] }],
])('maps %j in a USD practice to %j', (headers, expectedColumns) => {
  expect(matchServiceHeaders(headers, 'USD')).toMatchObject(expectedColumns);
});

test('reads tab-separated fees without a header through an explicit mapping', () => {
  const columns = { name: [3], fee: [1], feeMin: [], feeMax: [], durationMin: [], active: [] };
  const mapping = { columns, hasHeader: false, defaultDurationMinutes: 45 };

  const { rows } = parseServiceCsv(HEADERLESS_FEES_TSV, mapping);

  expect(rows).toMatchObject([
    { name: 'Periodic exam', feeMin: '45.00', durationMin: 45 },
    { name: 'Cleaning, adult', feeMin: '95.00', durationMin: 45 },
  ]);
});
