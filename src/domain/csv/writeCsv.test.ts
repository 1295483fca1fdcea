import fc from 'fast-check';
import Papa from 'papaparse';
import * as v from 'valibot';

import { buildDeskFile, buildService } from '../../../test/support/builders';
import { DEFAULT_LOCALE, type Locale } from '../format/locale';
import { toMoney } from '../money';
import { deskFileFormSchema, type DeskFileFields } from '../schemas/deskFile';
import { cleanText } from '../text';

import { runTaskSync } from './batchedTask';
import { decodeCsvBytes } from './decodeCsvBytes';
import { DESK_FILE_COLUMNS, SERVICE_COLUMNS } from './exportColumns';
import { parseDeskFileCsv } from './parseDeskFileCsv';
import { parseServiceCsv } from './parseServiceCsv';
import { writeCsv, type CsvColumn } from './writeCsv';

const GERMAN_LOCALE: Locale = { ...DEFAULT_LOCALE, regionCode: 'DE', decimalSeparator: ',' };
const SWISS_LOCALE: Locale = { ...DEFAULT_LOCALE, regionCode: 'CH' };
const PROPERTY_OPTIONS = { seed: 5, numRuns: 500 };

function exportItems<Item>(items: Item[], columns: readonly CsvColumn<Item>[], locale: Locale) {
  return decodeCsvBytes(new TextEncoder().encode(runTaskSync(writeCsv(items, columns, locale))));
}

function exportDeskFiles(rows: Partial<DeskFileFields>[], locale = DEFAULT_LOCALE) {
  const deskFiles = rows.map((row) => buildDeskFile(row));
  return exportItems(deskFiles, DESK_FILE_COLUMNS, locale);
}

test.each([
  [DEFAULT_LOCALE, ',', 'Cleaning,45,95.00,130.00,Yes'],
  [GERMAN_LOCALE, ';', 'Cleaning;45;95,00;130,00;Yes'],
  [SWISS_LOCALE, ';', 'Cleaning;45;95.00;130.00;Yes'],
])('writes a byte-order mark, CRLF and the dialect of locale %#', (locale, delimiter, line) => {
  const header = ['Service', 'Duration (min)', 'Minimum fee', 'Maximum fee', 'Active'];

  const text = runTaskSync(writeCsv([buildService()], SERVICE_COLUMNS, locale));

  expect(text).toBe(`\uFEFF${header.join(delimiter)}\r\n${line}\r\n`);
});

const FORMULA_FIELDS = { fileCode: 'A-1', phone: '+1 202 555 0142', notes: '=1+1' };

test('exports the note =1+1 and the phone +1 202 555 0142 as text', () => {
  expect(exportDeskFiles([FORMULA_FIELDS])).toContain("A-1,,'+1 202 555 0142,,,'=1+1");
});

test('imports exported formula text unchanged', () => {
  expect(parseDeskFileCsv(exportDeskFiles([FORMULA_FIELDS])).rows).toMatchObject([FORMULA_FIELDS]);
});

const HOSTILE_FRAGMENTS = [
  ...'=+-@\'",;\t\n\r 07.é😀\uFEFF\0',
  ...[
    '\r\n',
    '""',
    ' "',
    '="1"',
    '4.48E+11',
    '12.0',
    ':::',
    'sep=;',
    'Total',
    'Name',
    '***',
    'TRUE',
  ],
];
const textArbitrary = fc.oneof(
  fc.string({ unit: fc.constantFrom(...HOSTILE_FRAGMENTS), maxLength: 2 }),
  fc.string({ unit: fc.constantFrom(...HOSTILE_FRAGMENTS), maxLength: 8 }),
  fc.string({ unit: 'grapheme', maxLength: 8 }),
);
const localeArbitrary = fc.constantFrom(DEFAULT_LOCALE, GERMAN_LOCALE, SWISS_LOCALE);

const deskFileArbitrary = fc
  .record({
    fileCode: textArbitrary,
    name: textArbitrary,
    phone: fc.oneof(fc.constant(''), fc.stringMatching(/^[\d+() -]{5,20}$/)),
    email: fc.oneof(fc.constant(''), fc.emailAddress()),
    notes: textArbitrary,
    nextFollowUp: fc.constantFrom(null, '2027-01-02', '2028-02-29'),
  })
  .filter((values) => v.is(deskFileFormSchema, values))
  .map((values) => v.parse(deskFileFormSchema, values));
const deskFilesArbitrary = fc.uniqueArray(deskFileArbitrary, {
  minLength: 1,
  selector: ({ fileCode }) => fileCode.toLowerCase(),
});

const serviceArbitrary = fc
  .record({
    name: textArbitrary.map(cleanText).filter((name) => name !== '' && name.length <= 80),
    durationMin: fc.integer({ min: 5, max: 480 }),
    active: fc.boolean(),
    minCents: fc.nat(),
    extraCents: fc.nat(),
  })
  .map(({ minCents, extraCents, ...fields }) => ({
    ...fields,
    feeMin: toMoney(`${minCents}e-2`),
    feeMax: toMoney(`${minCents + extraCents}e-2`),
  }));
const servicesArbitrary = fc.uniqueArray(serviceArbitrary, {
  minLength: 1,
  selector: ({ feeMax }) => feeMax,
});

test('imports any exported desk files unchanged', () => {
  const property = fc.property(deskFilesArbitrary, localeArbitrary, (rows, locale) => {
    expect(parseDeskFileCsv(exportDeskFiles(rows, locale)).rows).toEqual(rows);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('imports any exported services unchanged', () => {
  const property = fc.property(servicesArbitrary, localeArbitrary, (rows, locale) => {
    const services = rows.map((row) => buildService(row));

    expect(parseServiceCsv(exportItems(services, SERVICE_COLUMNS, locale)).rows).toEqual(rows);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('starts no exported cell with a formula character', () => {
  const property = fc.property(deskFilesArbitrary, (rows) => {
    const { data } = Papa.parse<string[]>(exportDeskFiles(rows), { delimiter: ',' });

    expect(data.flat().filter((cell) => /^\s*[=+\-@\t\r]/.test(cell))).toEqual([]);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
