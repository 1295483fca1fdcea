import { buildPatientCsv } from '../../../test/support/csvFixtures';

import { getColumnLetters } from './columns';
import { decodeCsvBytes } from './decodeCsvBytes';
import { MAX_BYTE_COUNT, MAX_ROW_COUNT } from './limits';
import { parseDeskFileCsv } from './parseDeskFileCsv';

const HEADER = 'Code,Name,Phone,Notes';
const BODY = '00042,"Álvarez, José",202 555 0142,"Two\nlines"\n00043,Zoë Ito,,';
const CLEAN_CSV = `${HEADER}\n${BODY}`;

const EMPTY_FIELDS = { phone: null, email: null, notes: '', nextFollowUp: null };
const EXPECTED_ROWS = [
  {
    ...EMPTY_FIELDS,
    fileCode: '00042',
    name: 'Álvarez, José',
    phone: '202 555 0142',
    notes: 'Two\nlines',
  },
  { ...EMPTY_FIELDS, fileCode: '00043', name: 'Zoë Ito' },
];

function replaceDelimiter(delimiter: string) {
  return CLEAN_CSV.replace(/,(?! )/g, delimiter);
}

test.each([
  ['commas', CLEAN_CSV],
  ['semicolons', replaceDelimiter(';')],
  ['tabs', replaceDelimiter('\t')],
  ['spaces around each cell', replaceDelimiter(' , ')],
  ['a byte-order mark', `\uFEFF${CLEAN_CSV}`],
  ['CRLF line endings', CLEAN_CSV.replaceAll('\n', '\r\n')],
  ['CR line endings', CLEAN_CSV.replaceAll('\n', '\r')],
  ['mixed line endings', `${HEADER}\r\n${BODY}\r`],
  ['title and empty rows', `Patient list, January\n\n;;;\n${replaceDelimiter(';')}`],
  ['a delimiter hint', `sep=;\n${replaceDelimiter(';')}`],
  ['uppercase headers', `${HEADER.toUpperCase()}\n${BODY}`],
  ['a short row', CLEAN_CSV.replace(/,+$/, '')],
  ['trailing empty rows and cells', `${CLEAN_CSV},,\n,,,\n\n`],
  ['decomposed accents', CLEAN_CSV.normalize('NFD')],
])('reads a file with %s', (_, text) => {
  const { rows, results } = parseDeskFileCsv(text);

  expect(rows).toEqual(EXPECTED_ROWS);
  expect(results.flatMap(({ issues }) => issues)).toEqual([]);
});

test('keeps the unquoted commas of a file with one column', () => {
  const { rows } = parseDeskFileCsv('Name\nSilva, Ana\nIto, Ben');

  expect(rows.map(({ name }) => name)).toEqual(['Silva, Ana', 'Ito, Ben']);
});

test('numbers rows as a spreadsheet does, counting empty rows and a two-line cell once', () => {
  const { results } = parseDeskFileCsv(`Patients\n\n${CLEAN_CSV}`);

  expect(results.map(({ rowNumber }) => rowNumber)).toEqual([4, 5]);
});

test.each([999, 1000, 2001])('reads each of %i rows once across batch boundaries', (rowCount) => {
  const { rows, results } = parseDeskFileCsv(buildPatientCsv(rowCount));

  expect(rows).toHaveLength(rowCount);
  expect(results.at(-1)?.rowNumber).toBe(rowCount + 1);
});

test.each([
  ['00044,Chen, Mei,202 555 0144,New', /more values than there are columns/],
  [HEADER, /repeats the column names/],
  ['Total,2', /row of totals/],
  ['-----,----', /dividing line/],
])('skips and lists the row %s', (row, expectedIssue) => {
  const { rows, results } = parseDeskFileCsv(`${CLEAN_CSV}\n${row}`);

  expect(rows).toEqual(EXPECTED_ROWS);
  expect(results[2]).toMatchObject({
    rowNumber: 4,
    issues: [expect.stringMatching(expectedIssue)],
  });
});

test.each([
  ['an unclosed quote', `${CLEAN_CSV}\n00044,"Mei\n00045,Tom`, 'Row 4 has a quotation mark'],
  ['a quote that a later row closes', `${HEADER}\n1,"Mei\n${BODY}`, 'Row 2 has a quotation mark'],
  ['a quote in a later batch', buildPatientCsv(1500, ['1,"Mei']), 'Row 1502 has a quotation mark'],
  ['no content', '', 'no rows to import'],
  ['only a header', HEADER, 'no rows to import'],
  ['one row too many', buildPatientCsv(MAX_ROW_COUNT + 1), 'more than 50,000 rows'],
  ['one byte too many', 'x'.repeat(MAX_BYTE_COUNT + 1), 'larger than 20 MB'],
])('refuses a file with %s', (_, text, expectedMessage) => {
  expect(() => parseDeskFileCsv(text)).toThrow(expectedMessage);
});

test('accepts exactly 50,000 rows', () => {
  expect(parseDeskFileCsv(buildPatientCsv(MAX_ROW_COUNT)).rows).toHaveLength(MAX_ROW_COUNT);
});

test.each([
  ['Windows-1252', Buffer.from(CLEAN_CSV, 'latin1')],
  ['UTF-16', Buffer.from(`\uFEFF${CLEAN_CSV}`, 'utf16le')],
  ['UTF-16 without a byte-order mark', Buffer.from('Name\nAna', 'utf16le')],
  ['an .xlsx archive', Buffer.from([0x50, 0x4b, 3, 4, 0x14, 0, 0xa4, 0x9b])],
])('says how to save %s as CSV UTF-8', (_, bytes) => {
  expect(() => parseDeskFileCsv(decodeCsvBytes(new Uint8Array(bytes)))).toThrow(
    'Save As › CSV UTF-8',
  );
});

test.each([
  [0, 'A'],
  [25, 'Z'],
  [26, 'AA'],
  [702, 'AAA'],
])('names the column at index %i %s', (columnIndex, expectedLetters) => {
  expect(getColumnLetters(columnIndex)).toBe(expectedLetters);
});
