import fc from 'fast-check';

import { buildDocumentFileName } from './documentFileName';

test.each([
  ['Estimate', 'A-0831', 'Estimate-A-0831-2027-01-12.pdf'],
  ['Receipt', '../12/B:4', 'Receipt-12-B-4-2027-01-12.pdf'],
  ['Receipt', '山田', 'Receipt-2027-01-12.pdf'],
  ['Day sheet', undefined, 'Day-sheet-2027-01-12.pdf'],
])('names the document %p with the file code %p as %p', (title, fileCode, expected) => {
  expect(buildDocumentFileName(title, '2027-01-12', fileCode)).toBe(expected);
});

test('returns only letters, digits and hyphens for any file code', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 20 }), (fileCode) => {
      expect(buildDocumentFileName('Receipt', '2027-01-12', fileCode)).toMatch(
        /^[A-Za-z\d-]+\.pdf$/,
      );
    }),
    { seed: 1 },
  );
});
