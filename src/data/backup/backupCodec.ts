import { chunk } from 'remeda';
import * as v from 'valibot';

import type { CipherOptions, Encryption } from '../../device/Encryption';
import {
  buildAdditionalData,
  buildHeader,
  FILE_ID_BYTE_COUNT,
  parseContainer,
  SIGNATURE,
  type BackupContainer,
} from '../../domain/backup/backupContainer';
import { BackupError } from '../../domain/backup/BackupError';
import { decodeRecoveryKey, type RecoveryKey } from '../../domain/backup/recoveryKey';
import { BATCH_SIZE, createRowCounter, type ProgressListener } from '../../domain/batches';
import type { LocalTimestamp } from '../../domain/localDate';
import { timestampSchema } from '../../domain/schemas/fields';
import { TABLE_NAMES, type TableName } from '../../domain/schemas/tables';
import { FORMAT_VERSION } from '../storage/migrations';
import { countRows, SETTING_NAMES, type StoredData, type StoredRow } from '../storage/storedData';

export interface Backup {
  createdAt: LocalTimestamp;
  data: StoredData;
}

interface CodecOptions {
  encryption: Encryption;
  recoveryKey: RecoveryKey;
  onProgress?: ProgressListener;
}

const KEY_CHECK_INDEX = 0;
const MANIFEST_INDEX = 1;
const FIRST_BATCH_INDEX = 2;

const manifestSchema = v.object({
  createdAt: timestampSchema,
  rowCount: v.number(),
  settings: v.record(v.picklist(SETTING_NAMES), v.string()),
});

const batchSchema = v.object({
  tableName: v.picklist(TABLE_NAMES),
  rows: v.array(v.object({ id: v.string(), json: v.string() })),
});

function getCipherOptions(
  recoveryKey: RecoveryKey,
  header: Uint8Array,
  frameIndex: number,
): CipherOptions {
  // The key check omits the header, so that a damaged header is not reported as a wrong key.
  const additionalData =
    frameIndex === KEY_CHECK_INDEX ? SIGNATURE : buildAdditionalData(header, frameIndex);
  return { key: decodeRecoveryKey(recoveryKey), additionalData };
}

/** Resolves to null if the frame is missing or fails authentication. */
async function decryptFrame(
  { header, frames }: BackupContainer,
  frameIndex: number,
  { encryption, recoveryKey }: CodecOptions,
): Promise<Uint8Array | null> {
  const frame = frames[frameIndex];
  if (!frame) return null;
  return encryption
    .decryptBytes(frame, getCipherOptions(recoveryKey, header, frameIndex))
    .catch(() => null);
}

export async function encryptBackup(
  { createdAt, data }: Backup,
  { encryption, recoveryKey, onProgress }: CodecOptions,
): Promise<BackupContainer> {
  const rowCount = countRows(data);
  const batches = TABLE_NAMES.flatMap((tableName) =>
    chunk(data.tables[tableName] ?? [], BATCH_SIZE).map((rows) => ({ tableName, rows })),
  );
  const header = buildHeader({
    dataVersion: FORMAT_VERSION,
    frameCount: FIRST_BATCH_INDEX + batches.length,
    fileId: await encryption.generateRandomBytes(FILE_ID_BYTE_COUNT),
  });
  const frames: Uint8Array[] = [];

  async function appendFrame(content: object): Promise<void> {
    const plaintext = new TextEncoder().encode(JSON.stringify(content));
    const cipherOptions = getCipherOptions(recoveryKey, header, frames.length);
    frames.push(await encryption.encryptBytes(plaintext, cipherOptions));
  }

  await appendFrame({});
  await appendFrame({ createdAt, rowCount, settings: data.settings });
  const completeRows = createRowCounter(rowCount, onProgress);
  for (const batch of batches) {
    await appendFrame(batch);
    await completeRows(batch.rows.length);
  }
  return { header, frames };
}

/** Checks everything that needs no key. Throws a BackupError. */
export function parseBackupFile(bytes: Uint8Array): BackupContainer {
  return parseContainer(bytes, FORMAT_VERSION);
}

/** Tries two frames, so that damage to one of them is not reported as a wrong key. */
export async function isMatchingKey(
  container: BackupContainer,
  options: CodecOptions,
): Promise<boolean> {
  const plaintext =
    (await decryptFrame(container, KEY_CHECK_INDEX, options)) ??
    (await decryptFrame(container, MANIFEST_INDEX, options));
  return plaintext !== null;
}

/** Rejects with a BackupError. Call `isMatchingKey` first: a wrong key fails as a damaged file. */
export async function decryptBackup(
  container: BackupContainer,
  options: CodecOptions,
): Promise<Backup> {
  async function readFrame<Content>(
    frameIndex: number,
    schema: v.GenericSchema<unknown, Content>,
  ): Promise<Content> {
    const plaintext = await decryptFrame(container, frameIndex, options);
    const json = plaintext && new TextDecoder().decode(plaintext);
    const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
    if (result.success) return result.output;
    throw new BackupError('damagedFile', `Frame ${frameIndex} failed authentication or validation`);
  }

  await readFrame(KEY_CHECK_INDEX, v.object({}));
  const { createdAt, rowCount, settings } = await readFrame(MANIFEST_INDEX, manifestSchema);
  const completeRows = createRowCounter(rowCount, options.onProgress);
  const tables: Partial<Record<TableName, StoredRow[]>> = {};
  for (let frameIndex = FIRST_BATCH_INDEX; frameIndex < container.frames.length; frameIndex++) {
    const { tableName, rows } = await readFrame(frameIndex, batchSchema);
    (tables[tableName] ??= []).push(...rows);
    await completeRows(rows.length);
  }
  return { createdAt, data: { tables, settings } };
}
