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
  hasFileCode: (fileCode: string) => boolean;
}

function getContactKey({ name, phone, email }: DeskFileFields): string {
  return `${getNameKey(name)}\n${extractDigits(phone ?? '')}\n${email?.toLowerCase() ?? ''}`;
}

export function createDeskFileMatcher(): DeskFileMatcher {
  const filesByCode = new Map<string, KnownDeskFile>();
  const filesByContact = new Map<string, KnownDeskFile>();

  return {
    addDeskFile: (deskFile) => {
      const { fields } = deskFile;
      if (fields.fileCode) filesByCode.set(getFileCodeKey(fields.fileCode), deskFile);
      filesByContact.set(getContactKey(fields), deskFile);
    },
    findMatch: (fields) =>
      fields.fileCode
        ? filesByCode.get(getFileCodeKey(fields.fileCode))
        : filesByContact.get(getContactKey(fields)),
    hasFileCode: (fileCode) => filesByCode.has(getFileCodeKey(fileCode)),
  };
}
