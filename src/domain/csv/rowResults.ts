/** What an import does with one row. Only a row with the status `new` is stored. */
export type RowResult<Fields> = {
  rowNumber: number;
  /** The name or code by which the user recognizes the row. */
  label: string | null;
  /** Text for the user: each value that is left out or changed, or why the row is skipped. */
  issues: string[];
} & ({ status: 'new' | 'existing'; fields: Fields } | { status: 'skipped' });

export interface CsvImport<Fields> {
  /** The records to add. */
  rows: Fields[];
  /** One entry per data row, in the file's order. */
  results: RowResult<Fields>[];
}

const MAX_QUOTED_LENGTH = 40;

/** Does not split a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd();
}

export function quoteValue(text: string): string {
  const isLong = text.length > MAX_QUOTED_LENGTH;
  return `“${isLong ? `${truncateText(text, MAX_QUOTED_LENGTH)}…` : text}”`;
}

/** Appends to `issues` if it truncates `text`. */
export function limitLength(
  text: string,
  { label, maxLength }: { label: string; maxLength: number },
  issues: string[],
): string {
  if (text.length <= maxLength) return text;
  issues.push(`${label} will be shortened from ${text.length} to ${maxLength} characters`);
  return truncateText(text, maxLength);
}

/** Two names are the same if their keys are equal. */
export function getNameKey(name: string | null): string {
  return name === null ? '' : name.toLowerCase().replace(/\s+/g, ' ').replaceAll('’', "'");
}

export function buildSkippedResult(
  rowNumber: number,
  label: string | null,
  reason: string,
): RowResult<never> {
  return { rowNumber, label, status: 'skipped', issues: [`Won't be imported: ${reason}`] };
}
