import { unescape } from 'html-escaper';

import type { DocumentContext } from '../../src/domain/documents/documentLayout';
import { createFormatters } from '../../src/domain/format/formatters';
import { DEFAULT_LOCALE } from '../../src/domain/format/locale';
import { DEFAULT_SETTINGS } from '../../src/domain/schemas/settings';

import { TODAY } from './builders';

/** User text that would add an element to a document if it were not escaped. */
export const MARKUP_TEXT = `<u>"a" & 'b'</u>`;

export function buildDocumentContext(
  practice: Partial<DocumentContext['practice']> = {},
): DocumentContext {
  return {
    practice: { ...DEFAULT_SETTINGS, ...practice },
    formatters: createFormatters(DEFAULT_LOCALE, 'USD'),
    today: TODAY,
  };
}

/** Returns the visible text of a document, with one space between its elements. */
export function extractText(html: string) {
  const body = html.slice(html.indexOf('<body>'));
  return unescape(body.replace(/(<[^>]*>|\s)+/g, ' ')).trim();
}

export function countOccurrences(text: string, part: string) {
  return text.split(part).length - 1;
}
