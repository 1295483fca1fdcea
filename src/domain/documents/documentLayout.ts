import type { Formatters } from '../format/formatters';
import type { LocalDate } from '../localDate';
import type { Settings } from '../schemas/settings';

import { buildDocumentFileName } from './documentFileName';
import { renderMultilineText } from './documentParts';
import { DOCUMENT_STYLES } from './documentStyles';
import { html, serializeHtml, type HtmlValue } from './html';

export interface DocumentContext {
  practice: Pick<Settings, 'practiceName' | 'practicePhone' | 'practiceAddress'>;
  formatters: Formatters;
  today: LocalDate;
}

export interface PrintableDocument {
  /** A complete page that refers to no other resource. */
  html: string;
  fileName: string;
}

interface DocumentContent {
  title: string;
  date: LocalDate;
  /** Becomes part of the file name. */
  fileCode?: string;
  body: HtmlValue;
  footnote: string;
}

/** Puts `body` between the letterhead and the footnote. */
export function buildDocument(
  { title, date, fileCode, body, footnote }: DocumentContent,
  { practice, formatters }: DocumentContext,
): PrintableDocument {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${DOCUMENT_STYLES}
      </head>
      <body>
        <header>
          <div class="nowrap">
            <h1>${title}</h1>
            <p class="muted">${formatters.formatDate(date, 'full')}</p>
          </div>
          <div class="practice">
            <p class="name">${practice.practiceName}</p>
            <p class="muted">${renderMultilineText(practice.practiceAddress)}</p>
            <p class="muted">${practice.practicePhone}</p>
          </div>
        </header>
        ${body}
        <footer>${footnote}</footer>
      </body>
    </html>`;
  return { html: serializeHtml(page), fileName: buildDocumentFileName(title, date, fileCode) };
}
