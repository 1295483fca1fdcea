import fc from 'fast-check';

import { buildDeskFile } from '../../../test/support/builders';
import type { DeskFile } from '../schemas/deskFile';

import { runTaskSync } from './batchedTask';
import { readCsvTable } from './csvTable';
import { matchDeskFileHeaders, suggestDeskFileMapping } from './deskFileColumns';
import { planDeskFileImport } from './parseDeskFileCsv';

const ANA = buildDeskFile({ fileCode: 'P-099', name: 'Ana O’Neil', phone: '(202) 555-0142' });

function planImport(lines: string[], storedFiles: DeskFile[] = [ANA]) {
  const text = ['Code,Name,Phone,Email', ...lines].join('\n');
  const table = runTaskSync(readCsvTable(text, matchDeskFileHeaders));
  return runTaskSync(planDeskFileImport(table, suggestDeskFileMapping(table), storedFiles));
}

test.each([
  ['the same code and name', "p-099,ANA O'NEIL,555-0000,", 'existing'],
  ['no code and the same contact details', ',Ana O’Neil,2025550142,', 'existing'],
  ['no code and another phone', ',Ana O’Neil,2025550199,', 'new'],
  ['no code and the phone of a family member', ',Ben O’Neil,2025550142,', 'new'],
])('gives a row with %s (%s) the status %s', (_, line, expectedStatus) => {
  expect(planImport([line]).results).toMatchObject([{ status: expectedStatus, issues: [] }]);
});

test.each([
  ['another email', ',Ana O’Neil,2025550142,ana@example.com', ANA],
  ['another code', 'P-100,Ana O’Neil,2025550142,', ANA],
  ['a country code', ',Ana O’Neil,+1 202 555 0142,', ANA],
  ['a phone that the stored file lacks', ',Ana O’Neil,2025550142,', { ...ANA, phone: null }],
])('adds and flags a row that differs from a stored file only by %s', (_, line, storedFile) => {
  expect(planImport([line], [storedFile]).results).toMatchObject([
    { status: 'new', issues: ['Will be added, but may be the same person as P-099'] },
  ]);
});

test.each([
  [['P-099,Ben Ito'], 'code P-099 already belongs to Ana O’Neil'],
  [['7,Ben Ito', '7,Cleo Park'], 'code 7 already belongs to Ben Ito in row 2'],
  [['7,Ben Ito', '7,Ben Ito'], 'it is the same person as row 2'],
  [[',Ben Ito', ',Ben Ito'], 'it is the same person as row 2'],
  [[',,none,'], 'it has no usable code, name, phone or email'],
])('skips the last row of %j because %s', (lines, expectedReason) => {
  expect(planImport(lines).results.at(-1)).toMatchObject({
    status: 'skipped',
    issues: [`Won't be imported: ${expectedReason}`],
  });
});

test('generates codes in the stored pattern, after the codes of later rows', () => {
  const { rows } = planImport([',Ben Ito', 'P-100,Cleo Park', ',Dev Rao']);

  expect(rows.map(({ fileCode }) => fileCode)).toEqual(['P-101', 'P-100', 'P-102']);
});

test('neither continues nor reuses the code of a sample file', () => {
  const samples = ['Desk File 01', 'Desk File 02', 'A-0001'].map((fileCode) =>
    buildDeskFile({ fileCode, isSample: true }),
  );

  expect(planImport([',Ben Ito'], samples).rows[0].fileCode).toBe('A-0002');
});

const linesArbitrary = fc.array(
  fc
    .tuple(
      fc.constantFrom('', 'P-099', 'P-100', 'p-100', '4.48E+11', 'L'.repeat(21)),
      fc.constantFrom('', 'Ana O’Neil', 'Ben Ito', 'long name '.repeat(9)),
      fc.constantFrom('202 555 0142', '202.555.0143', 'ask at desk'),
      fc.constantFrom('', 'ben@example.com', 'a@b'),
    )
    .map((cells) => cells.join()),
  { minLength: 1 },
);

test('adds nothing when any file is imported a second time', () => {
  const property = fc.property(linesArbitrary, (lines) => {
    const storedFiles = [ANA, ...planImport(lines).rows.map((row) => buildDeskFile(row))];

    expect(planImport(lines, storedFiles).rows).toEqual([]);
  });

  fc.assert(property, { seed: 5, numRuns: 300 });
});

test('never yields a duplicate code', () => {
  const property = fc.property(linesArbitrary, (lines) => {
    const codes = [ANA, ...planImport(lines).rows].map(({ fileCode }) => fileCode.toLowerCase());

    expect(new Set(codes).size).toBe(codes.length);
  });

  fc.assert(property, { seed: 5, numRuns: 300 });
});
