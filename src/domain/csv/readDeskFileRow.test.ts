import { parseDeskFileCsv } from './parseDeskFileCsv';

function parseCell(header: string, cell: string) {
  const { rows, results } = parseDeskFileCsv(`Last Name;${header}\nSilva;${cell}`);
  return { fields: rows[0], issues: results[0].issues };
}

test('keeps the zeros of the code 00042 and flags the phone 4.48E+11', () => {
  const { rows, results } = parseDeskFileCsv('Code,Name,Phone\n00042,Ana Silva,4.48E+11');

  expect(rows).toMatchObject([{ fileCode: '00042', phone: null }]);
  expect(results[0]).toMatchObject({
    rowNumber: 2,
    issues: ['Phone “4.48E+11” will be left out: the spreadsheet cut off its digits'],
  });
});

test.each([
  ['Code', '="00042"', { fileCode: '00042' }],
  ['Code', '100234.0', { fileCode: '100234' }],
  ['Code', 'C'.repeat(20), { fileCode: 'C'.repeat(20) }],
  ['First Name', "'t Hart", { name: "'t Hart Silva" }],
  ['Phone', "'+12025550142", { phone: '+12025550142' }],
  ['Phone', '202.555.0142', { phone: '202-555-0142' }],
  ['Phone', '\u202D+1 202 555 0142\u202C', { phone: '+1 202 555 0142' }],
  ['Email', 'ana@example.com ::: work@example.com', { email: 'ana@example.com' }],
  ['Notes', 'n'.repeat(2000), { notes: 'n'.repeat(2000) }],
])('reads a valid %s cell (case %#)', (header, cell, expectedFields) => {
  expect(parseCell(header, cell)).toMatchObject({ fields: expectedFields, issues: [] });
});

test.each([
  ['Code', 'C'.repeat(21), { fileCode: 'A-0001' }, /more than 20 characters/],
  ['Code', '1,23457E+12', { fileCode: 'A-0001' }, /cut off its digits/],
  ['First Name', `${'a'.repeat(79)}😀`, { name: 'a'.repeat(79) }, /from 87 to 80 characters/],
  ['Phone', 'ask at desk', { phone: null }, /“ask at desk” will be left out/],
  ['Email', 'a@b', { email: null }, /“a@b” will be left out/],
  ['Notes', 'n'.repeat(2001), { notes: 'n'.repeat(2000) }, /from 2001 to 2000 characters/],
  ['Recall', '2027-02-31', { nextFollowUp: null }, /isn't a date/],
  ['Recall', '46419', { nextFollowUp: null }, /isn't a date/],
])('lists an unusable %s cell (case %#)', (header, cell, expectedFields, expectedIssue) => {
  expect(parseCell(header, cell)).toMatchObject({
    fields: expectedFields,
    issues: [expect.stringMatching(expectedIssue)],
  });
});

test('takes the next phone column when the preferred one is empty or unusable', () => {
  const { rows } = parseDeskFileCsv('Name,Home Phone,Mobile\nAna,555-0101,\nBen,555-0102,none');

  expect(rows.map(({ phone }) => phone)).toEqual(['555-0101', '555-0102']);
});

test('stores nothing from an unmapped column whose values look like phones', () => {
  const result = parseDeskFileCsv('Name,SSN\nAna Silva,078-05-1120');

  expect(JSON.stringify(result)).not.toContain('1120');
});

test('reads a file without a header through an explicit mapping', () => {
  const columns = {
    fileCode: [2],
    name: [1, 0],
    phone: [],
    email: [],
    notes: [],
    nextFollowUp: [],
  };

  const { rows } = parseDeskFileCsv('Silva,Ana,101', {
    columns,
    hasHeader: false,
    dateOrder: null,
  });

  expect(rows).toMatchObject([{ fileCode: '101', name: 'Ana Silva' }]);
});

test('imports nothing from unknown headers without a mapping', () => {
  expect(parseDeskFileCsv('Wer,Rufnummer\nAna Silva,202 555 0142').rows).toEqual([]);
});
