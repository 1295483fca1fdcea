import type { DeskFileFields } from '../schemas/deskFile';

import {
  findBestColumn,
  findColumns,
  getHeaderKey,
  type ColumnIndexes,
  type ColumnMapping,
} from './columns';
import { getHeaders, isHeaderExpected, type CsvTable } from './csvTable';
import type { DateOrder } from './dateCells';

export type DeskFileField = keyof DeskFileFields;

/** The columns of `name` and `notes` are joined. `phone` and `email` take the first valid value. */
export interface DeskFileColumnMapping extends ColumnMapping<DeskFileField> {
  /** If null, 01/02/2027 is read only if the column's other dates establish the order. */
  dateOrder: DateOrder | null;
}

// Each list holds patterns of header keys, in order of preference. A key has no PERSON_PREFIX.
const PERSON_PREFIX = /^(?:patient|client|customer)(?=.)/;
const NUMBER = '(number|num|no|nr)';
const ORDINALS = [1, 2, 3];

const CODE_HEADERS = [
  'filecode',
  'patnum',
  `(chart|file|record)(${NUMBER}|id)?`,
  'code',
  'referenceid',
  'id',
  `(reference|ref)${NUMBER}?`,
];
const FULL_NAME_HEADERS = ['fullname', '(display|contact)name'];
const FIRST_NAME_HEADERS = ['(first|given|fore|f)names?', 'first', 'vorname|prenom'];
const LAST_NAME_HEADERS = ['(last|family|sur|l)name', 'last', 'nachname|apellidos?'];
const PLAIN_NAME_HEADERS = ['name', 'patient|client|customer', 'nom|nombre|nome'];
const PHONE_HEADERS = [
  `(mobile|cell|wireless)(phone)?${NUMBER}?|phone(mobile|cell)`,
  `(primary|main|contact)?(phone|telephone|tel)${NUMBER}?|contact${NUMBER}|telefon[eo]?`,
  ...ORDINALS.map((ordinal) => `phone${ordinal}(value)?`),
  `(home|hm)phone${NUMBER}?|phonehome|home${NUMBER}`,
  `(work|wk|business)phone${NUMBER}?|phonework|work${NUMBER}`,
];
const EMAIL_HEADERS = [
  '(primary)?email(address)?',
  ...ORDINALS.map((ordinal) => `email${ordinal}(value|address)?`),
];
const NOTES_HEADERS = ['notes?(text)?', 'addrnote', 'memo', 'comments?|remarks?'];
const FOLLOW_UP_HEADERS = ['(next)?followup(date)?', '(next)?recall(due)?(date)?'];

function findCodeColumn(fullKeys: readonly string[], keys: readonly string[]): number[] {
  // Without its prefix, "Patient Number" could be a phone number or a row counter.
  const numberColumns = findColumns(fullKeys, [`(patient|client|customer)${NUMBER}`]);
  const codeKeys = keys.map((key, index) => (numberColumns.includes(index) ? 'code' : key));
  return findBestColumn(codeKeys, CODE_HEADERS);
}

function findNameColumns(keys: readonly string[]): number[] {
  const fullName = findBestColumn(keys, FULL_NAME_HEADERS);
  if (fullName.length > 0) return fullName;

  // Beside only a first or only a last name, "Name" is the other part. Beside both, it is the whole.
  const plainName = findBestColumn(keys, PLAIN_NAME_HEADERS);
  const nameParts = [
    ...findBestColumn(keys, FIRST_NAME_HEADERS),
    ...plainName,
    ...findBestColumn(keys, LAST_NAME_HEADERS),
  ];
  return nameParts.length === 3 ? plainName : nameParts;
}

export function matchDeskFileHeaders(headers: readonly string[]): ColumnIndexes<DeskFileField> {
  const fullKeys = headers.map(getHeaderKey);
  const keys = fullKeys.map((key) => key.replace(PERSON_PREFIX, ''));
  return {
    fileCode: findCodeColumn(fullKeys, keys),
    name: findNameColumns(keys),
    phone: findColumns(keys, PHONE_HEADERS),
    email: findColumns(keys, EMAIL_HEADERS),
    notes: findBestColumn(keys, NOTES_HEADERS),
    nextFollowUp: findBestColumn(keys, FOLLOW_UP_HEADERS),
  };
}

export function suggestDeskFileMapping(table: CsvTable): DeskFileColumnMapping {
  const hasHeader = isHeaderExpected(table);
  return {
    hasHeader,
    columns: matchDeskFileHeaders(getHeaders(table, hasHeader)),
    dateOrder: null,
  };
}

/** True if `columns` can identify a person. */
export function hasDeskFileColumns({ columns }: DeskFileColumnMapping): boolean {
  return [columns.fileCode, columns.name, columns.phone, columns.email].flat().length > 0;
}
