import { TODAY } from '../../../test/support/builders';
import {
  buildDocumentContext,
  countOccurrences,
  extractText,
  MARKUP_TEXT,
} from '../../../test/support/documents';

import { buildDocument, type DocumentContext } from './documentLayout';

function buildPage(practice: Partial<DocumentContext['practice']> = {}) {
  const content = { title: 'Receipt', date: TODAY, body: 'Body', footnote: 'Footnote' };
  return buildDocument(content, buildDocumentContext(practice)).html;
}

test("prints the practice's name, address and phone above the body", () => {
  const page = buildPage({
    practiceName: 'Harbor Dental',
    practiceAddress: '12 Harbor Street',
    practicePhone: '555-0100',
  });

  expect(extractText(page)).toContain('Harbor Dental 12 Harbor Street 555-0100 Body');
});

test('prints no placeholder for missing practice details', () => {
  expect(extractText(buildPage())).toBe('Receipt Tuesday, January 12, 2027 Body Footnote');
});

test('keeps the line breaks of the address', () => {
  expect(buildPage({ practiceAddress: 'Suite 4\nSpringfield' })).toContain(
    'Suite 4<br />Springfield',
  );
});

test('prints markup in the practice details as text', () => {
  const page = buildPage({ practiceName: MARKUP_TEXT, practiceAddress: MARKUP_TEXT });

  expect(countOccurrences(extractText(page), MARKUP_TEXT)).toBe(2);
});

test('refers to no other resource', () => {
  expect(buildPage()).not.toMatch(/src=|href=|url\(|@import|<script|<link/);
});
