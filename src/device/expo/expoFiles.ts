import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Files, OutputFile } from '../Files';

import { hasErrorCode } from './hasErrorCode';

const SHARE_DIRECTORY_NAME = 'Shared';
const EXPO_PRINT_DIRECTORY_NAME = 'Print';

// On Android, the receiving app can read a shared file after shareAsync has resolved.
const SHARED_FILE_LIFETIME_MS = 10 * 60 * 1000;

// The codes on iOS and on Android.
const PICKER_CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

function deleteIgnoringErrors(entry: File | Directory): void {
  try {
    entry.delete();
  } catch {
    // delete() throws if the entry does not exist, and a cleanup must not fail its caller.
  }
}

async function writeFileTo(
  directory: Directory,
  { name, mimeType, bytes }: OutputFile,
): Promise<File> {
  const file = directory.createFile(name, mimeType);
  try {
    file.write(bytes);
    return file;
  } catch (error) {
    deleteIgnoringErrors(file);
    throw error;
  }
}

/** Numbers the name if it is taken, because createFile throws for an existing file on iOS. */
function getUnusedFileName(directory: Directory, fileName: string): string {
  const usedNames = new Set(directory.list().map(({ name }) => name));
  let candidate = fileName;
  for (let copyNumber = 2; usedNames.has(candidate); copyNumber += 1) {
    candidate = fileName.replace(/(\.[^.]*)?$/, `-${copyNumber}$1`);
  }
  return candidate;
}

export const expoFiles: Files = {
  pickFile: async (maxByteCount) => {
    // Any type is accepted, because Android's providers disagree on the MIME type of CSV.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return { kind: 'cancelled' };

    const file = new File(asset.uri);
    try {
      if ((asset.size ?? file.size) > maxByteCount) return { kind: 'tooLarge', name: asset.name };
      return { kind: 'picked', name: asset.name, bytes: await file.bytes() };
    } finally {
      // iOS returns a temporary copy. Android returns the user's own file, which must remain.
      if (Platform.OS === 'ios') deleteIgnoringErrors(file);
    }
  },

  pickDirectory: async () => {
    try {
      const directory = await Directory.pickDirectoryAsync();
      return {
        writeFile: async (file) => {
          await writeFileTo(directory, { ...file, name: getUnusedFileName(directory, file.name) });
        },
      };
    } catch (error) {
      if (hasErrorCode(error, PICKER_CANCELLATION_CODES)) return null;
      throw error;
    }
  },

  shareFile: async (outputFile) => {
    const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME, randomUUID());
    directory.create({ intermediates: true });
    try {
      const file = await writeFileTo(directory, outputFile);
      await shareAsync(file.uri, { mimeType: outputFile.mimeType });
    } finally {
      setTimeout(() => deleteIgnoringErrors(directory), SHARED_FILE_LIFETIME_MS);
    }
  },

  deleteTemporaryFiles: async () => {
    for (const directoryName of [SHARE_DIRECTORY_NAME, EXPO_PRINT_DIRECTORY_NAME]) {
      deleteIgnoringErrors(new Directory(Paths.cache, directoryName));
    }
  },
};
