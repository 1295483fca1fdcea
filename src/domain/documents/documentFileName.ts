import type { LocalDate } from '../localDate';

/** The name has only ASCII letters, digits and hyphens, which every file system accepts. */
export function buildDocumentFileName(title: string, date: LocalDate, fileCode = ''): string {
  return `${[title, fileCode, date].join('-').replace(/[^A-Za-z0-9]+/g, '-')}.pdf`;
}
