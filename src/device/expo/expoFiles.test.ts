import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

import { expoFiles } from './expoFiles';

// expo-file-system runs on the in-memory mock that it ships for jest-expo.
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const bytes = new Uint8Array([1, 2, 3]);
const outputFile = { name: 'export.csv', mimeType: 'text/csv', bytes };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

function createEmptyDirectory() {
  return Paths.document.createDirectory(randomUUID());
}

describe('pickFile', () => {
  function mockPickedFile() {
    const file = createEmptyDirectory().createFile('patients.csv', 'text/csv');
    file.write(bytes);
    const asset = { name: file.name, uri: file.uri, size: file.size, lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    return file;
  }

  test('returns the bytes of a file at the size limit', async () => {
    mockPickedFile();

    expect(await expoFiles.pickFile(3)).toEqual({ kind: 'picked', name: 'patients.csv', bytes });
  });

  test('refuses a file above the size limit', async () => {
    mockPickedFile();

    expect(await expoFiles.pickFile(2)).toEqual({ kind: 'tooLarge', name: 'patients.csv' });
  });

  test('reports a cancellation', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await expoFiles.pickFile(3)).toEqual({ kind: 'cancelled' });
  });

  test('deletes the copy on iOS and keeps the original on Android', async () => {
    const file = mockPickedFile();

    await expoFiles.pickFile(3);

    expect(file.exists).toBe(Platform.OS === 'android');
  });
});

describe('pickDirectory', () => {
  async function pickEmptyDirectory() {
    const directory = createEmptyDirectory();
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
    const { writeFile } = (await expoFiles.pickDirectory())!;
    return { directory, writeFile };
  }

  function mockPickerError(code: string) {
    jest
      .spyOn(Directory, 'pickDirectoryAsync')
      .mockRejectedValue(Object.assign(new Error(code), { code }));
  }

  test('writes a file to the picked directory', async () => {
    const { directory, writeFile } = await pickEmptyDirectory();

    await writeFile(outputFile);

    expect(await new File(directory, 'export.csv').bytes()).toEqual(bytes);
  });

  test('keeps an existing file of the same name', async () => {
    const { directory, writeFile } = await pickEmptyDirectory();
    await writeFile(outputFile);

    await writeFile(outputFile);

    expect(directory.list().map(({ name }) => name)).toEqual(['export.csv', 'export-2.csv']);
  });

  test('leaves no file after a failed write', async () => {
    const { directory, writeFile } = await pickEmptyDirectory();
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('No space left on device');
    });

    await expect(writeFile(outputFile)).rejects.toThrow('No space left on device');

    expect(directory.list()).toEqual([]);
  });

  test('returns null on a cancellation', async () => {
    mockPickerError(Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED');

    expect(await expoFiles.pickDirectory()).toBeNull();
  });

  test('rejects on any other error', async () => {
    mockPickerError('ERR_PICKING_IN_PROGRESS');

    await expect(expoFiles.pickDirectory()).rejects.toThrow('ERR_PICKING_IN_PROGRESS');
  });
});

describe('shareFile', () => {
  async function shareOutputFile() {
    await expoFiles.shareFile(outputFile);
    return new File(jest.mocked(shareAsync).mock.lastCall![0]);
  }

  test('shares a file with the given name and bytes', async () => {
    const file = await shareOutputFile();

    expect([file.name, await file.bytes()]).toEqual(['export.csv', bytes]);
  });

  test('deletes the copy after a timeout', async () => {
    const file = await shareOutputFile();

    jest.runOnlyPendingTimers();

    expect(file.exists).toBe(false);
  });

  test('deletes the copy in deleteTemporaryFiles', async () => {
    const file = await shareOutputFile();

    await expoFiles.deleteTemporaryFiles();

    expect(file.exists).toBe(false);
  });
});
