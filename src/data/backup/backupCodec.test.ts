import { range, swapIndices, times, unique } from 'remeda';

import {
  BACKUP_TIME,
  buildBackupFile,
  CODEC_OPTIONS,
  invertByte,
  openBackupFile,
} from '../../../test/support/backupFiles';
import { serializeContainer } from '../../domain/backup/backupContainer';
import type { BackupError } from '../../domain/backup/BackupError';

import { decryptBackup, isMatchingKey, parseBackupFile } from './backupCodec';

const FRAME_COUNT_OFFSET = 16;

function buildData(rowCount: number) {
  const rows = times(rowCount, (index) => ({ id: `id-${index}`, json: '{"name":"Ana Silva"}' }));
  return { tables: { deskFiles: rows }, settings: { practiceName: '"Harbor Street"' } };
}

/** Returns the outcome that a restore would report for `bytes`. */
async function classifyFile(bytes: Uint8Array, options = CODEC_OPTIONS) {
  try {
    const container = parseBackupFile(bytes);
    if (!(await isMatchingKey(container, options))) return 'wrongKey';
    await decryptBackup(container, options);
    return 'valid';
  } catch (error) {
    return (error as BackupError).reason;
  }
}

async function listDistinctOutcomes(files: Uint8Array[]) {
  return unique(await Promise.all(files.map((bytes) => classifyFile(bytes))));
}

test.each([1, 1000, 1001])('returns %i rows unchanged', async (rowCount) => {
  const data = buildData(rowCount);

  const backup = await openBackupFile(await buildBackupFile(data));

  expect(backup).toEqual({ createdAt: BACKUP_TIME, data });
});

test('reads a file whose bytes start at an offset in their buffer', async () => {
  const bytes = await buildBackupFile(buildData(1));

  expect(await classifyFile(Uint8Array.of(0, 0, 0, ...bytes).subarray(3))).toBe('valid');
});

test('reports progress after each batch', async () => {
  const container = parseBackupFile(await buildBackupFile(buildData(2500)));
  const onProgress = jest.fn();

  await decryptBackup(container, { ...CODEC_OPTIONS, onProgress });

  expect(onProgress.mock.calls.flat()).toEqual(
    [1000, 2000, 2500].map((completedCount) => ({ completedCount, totalCount: 2500 })),
  );
});

test('writes no record, setting or date as plaintext', async () => {
  const bytes = await buildBackupFile(buildData(1));

  expect(Buffer.from(bytes).toString('latin1')).not.toMatch(/Ana Silva|Harbor|deskFiles|2027-01/);
});

test('reports a different key as a wrong key', async () => {
  const bytes = await buildBackupFile(buildData(1));

  const outcome = await classifyFile(bytes, { ...CODEC_OPTIONS, recoveryKey: '0'.repeat(26) });

  expect(outcome).toBe('wrongKey');
});

test('reports a file truncated at any length as damaged', async () => {
  const bytes = await buildBackupFile(buildData(2));
  const files = times(bytes.length, (length) => bytes.subarray(0, length));

  expect(await listDistinctOutcomes(files)).toEqual(['damagedFile']);
});

test('reports an appended byte as damage', async () => {
  const bytes = await buildBackupFile(buildData(1));

  expect(await classifyFile(Uint8Array.of(...bytes, 0))).toBe('damagedFile');
});

test.each([
  ['the signature', 'foreignFile', 0, 8],
  ['either version', 'newerVersion', 8, FRAME_COUNT_OFFSET],
  ['the rest of the file', 'damagedFile', FRAME_COUNT_OFFSET, Infinity],
])('reports any changed byte of %s as %s', async (_part, expectedOutcome, startIndex, endIndex) => {
  const bytes = await buildBackupFile(buildData(2));
  const byteIndexes = range(startIndex, Math.min(endIndex, bytes.length));
  const files = byteIndexes.map((byteIndex) => invertByte(bytes, byteIndex));

  expect(await listDistinctOutcomes(files)).toEqual([expectedOutcome]);
});

test('reports reordered frames as damage', async () => {
  const { header, frames } = parseBackupFile(await buildBackupFile(buildData(2000)));

  const bytes = serializeContainer({ header, frames: swapIndices(frames, 2, 3) });

  expect(await classifyFile(bytes)).toBe('damagedFile');
});

test('reports a frame from another backup with the same key as damage', async () => {
  const { header, frames } = parseBackupFile(await buildBackupFile(buildData(1)));
  const other = parseBackupFile(await buildBackupFile(buildData(1)));

  const bytes = serializeContainer({
    header,
    frames: [...frames.slice(0, 2), ...other.frames.slice(2)],
  });

  expect(await classifyFile(bytes)).toBe('damagedFile');
});

test('reports a dropped frame as damage even if frameCount is adjusted', async () => {
  const { header, frames } = parseBackupFile(await buildBackupFile(buildData(2000)));

  const bytes = serializeContainer({ header, frames: frames.slice(0, -1) });
  new DataView(bytes.buffer).setUint32(FRAME_COUNT_OFFSET, frames.length - 1);

  expect(await classifyFile(bytes)).toBe('damagedFile');
});
