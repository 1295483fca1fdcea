import { parseDeskFileCsv } from './parseDeskFileCsv';

function parseDates(texts: string[]) {
  const lines = texts.map((text, index) => `${index};${text}`);
  return parseDeskFileCsv(['Code;Recall', ...lines].join('\n'));
}

test.each([
  '2027-02-01',
  '2027/2/1',
  '20270201',
  '2027-02-01T23:30:00Z',
  '2027-02-01 9:00 AM',
  '1 Feb 2027',
  '01-Feb-27',
  'Monday, February 1st, 2027',
])('reads %s as February 1, 2027', (text) => {
  expect(parseDates([text]).rows[0].nextFollowUp).toBe('2027-02-01');
});

test('leaves out and lists a date that is valid in both orders', () => {
  const { rows, results, ambiguousDateText } = parseDates(['01/02/2024']);

  expect(rows[0].nextFollowUp).toBeNull();
  expect(results[0].issues).toEqual([expect.stringContaining('day or the month could come first')]);
  expect(ambiguousDateText).toBe('01/02/2024');
});

test.each([
  ['25/03/2027', ['2027-02-01', '2027-03-25']],
  ['03/25/2027', ['2027-01-02', '2027-03-25']],
  ['25 Mar 2027', [null, '2027-03-25']],
  ['03/03/2027', [null, '2027-03-03']],
])('reads 01/02/2027 and %s as %j', (otherText, expectedDates) => {
  const { rows } = parseDates(['01/02/2027', otherText]);

  expect(rows.map(({ nextFollowUp }) => nextFollowUp)).toEqual(expectedDates);
});

test('infers no order from a column that mixes both orders', () => {
  const { rows } = parseDates(['01/02/2027', '25/03/2027', '03/25/2027']);

  expect(rows.map(({ nextFollowUp }) => nextFollowUp)).toEqual([null, '2027-03-25', '2027-03-25']);
});
