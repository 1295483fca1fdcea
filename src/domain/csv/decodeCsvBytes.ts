import { CsvFileError } from './CsvFileError';

export const FILE_FORMAT_MESSAGE =
  "The file isn't saved as CSV UTF-8. Open it in Excel, choose File › Save As › CSV UTF-8, and import that copy.";

export function decodeCsvBytes(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new CsvFileError(FILE_FORMAT_MESSAGE);
  }
}
