import { getFileCodeKey } from '../fileCode';
import type { DeskFileFields } from '../schemas/deskFile';
import { extractDigits } from '../search';

import { getNameKey } from './rowResults';

interface KnownDeskFile {
  fields: DeskFileFields;
  /** The row that adds this file, or null for a stored file. */
  rowNumber: number | null;
}

export interface DeskFileMatcher {
  addDeskFile: (deskFile: KnownDeskFile) => void;
  /** Matches by code or, if `fields.fileCode` is empty, by name, phone and email. */
  findMatch: (fields: DeskFileFields) => KnownDeskFile | undefined;
  /** Returns a stored file with the name of `fields`, and either its phone or no phone. */
  findSimilarFile: (fields: DeskFileFields) => DeskFileFields | undefined;
  hasFileCode: (fileCode: string) => boolean;
}

// Ignores a country or area code, which only one of two numbers may have.
const COMPARED_DIGIT_COUNT = 7;

function getSimilarityKey(name: string, phone: string | null): string {
  return `${getNameKey(name)}\n${extractDigits(phone ?? '').slice(-COMPARED_DIGIT_COUNT)}`;
}

function getContactKey({ name, phone, email }: DeskFileFields): string {
  return `${getNameKey(name)}\n${extractDigits(phone ?? '')}\n${email?.toLowerCase() ?? ''}`;
}

export function createDeskFileMatcher(): DeskFileMatcher {
  const filesByCode = new Map<string, KnownDeskFile>();
  const filesByContact = new Map<string, KnownDeskFile>();
  const storedFilesBySimilarity = new Map<string, DeskFileFields>();

  return {
    addDeskFile: (deskFile) => {
      const { fields, rowNumber } = deskFile;
      if (fields.fileCode) filesByCode.set(getFileCodeKey(fields.fileCode), deskFile);
      filesByContact.set(getContactKey(fields), deskFile);
      if (rowNumber === null && fields.name !== null) {
        storedFilesBySimilarity.set(getSimilarityKey(fields.name, fields.phone), fields);
      }
    },
    findMatch: (fields) =>
      fields.fileCode
        ? filesByCode.get(getFileCodeKey(fields.fileCode))
        : filesByContact.get(getContactKey(fields)),
    findSimilarFile: ({ name, phone }) =>
      name === null
        ? undefined
        : (storedFilesBySimilarity.get(getSimilarityKey(name, phone)) ??
          storedFilesBySimilarity.get(getSimilarityKey(name, null))),
    hasFileCode: (fileCode) => filesByCode.has(getFileCodeKey(fileCode)),
  };
}
