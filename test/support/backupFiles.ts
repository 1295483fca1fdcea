import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fromKeys, sortBy } from 'remeda';

import { decryptBackup, encryptBackup, parseBackupFile } from '../../src/data/backup/backupCodec';
import type { Records } from '../../src/data/records/Records';
import {
  serializeRecord,
  serializeSettings,
  type StoredData,
} from '../../src/data/storage/storedData';
import { serializeContainer } from '../../src/domain/backup/backupContainer';
import { TABLE_NAMES, type AnyRecord } from '../../src/domain/schemas/tables';
import { VERSION_1_BACKUP_TIME, VERSION_1_KEY } from '../fixtures/version1';

import type { SeedData } from './builders';
import { nodeEncryption } from './nodeEncryption';

export const TEST_KEY = VERSION_1_KEY;
export const BACKUP_TIME = VERSION_1_BACKUP_TIME;
export const CODEC_OPTIONS = { encryption: nodeEncryption, recoveryKey: TEST_KEY };

export function readFixture(fileName: string) {
  return new Uint8Array(readFileSync(path.join(__dirname, '../fixtures', fileName)));
}

export function toStoredData(seedData: SeedData): StoredData {
  return {
    tables: fromKeys(TABLE_NAMES, (tableName) =>
      (seedData[tableName] ?? []).map((record) => ({
        id: record.id,
        json: serializeRecord(tableName, record),
      })),
    ),
    settings: serializeSettings(seedData.settings ?? {}),
  };
}

/** Returns the bytes of a backup file that TEST_KEY opens. */
export async function buildBackupFile(data: StoredData) {
  return serializeContainer(await encryptBackup({ createdAt: BACKUP_TIME, data }, CODEC_OPTIONS));
}

export async function openBackupFile(bytes: Uint8Array) {
  return decryptBackup(parseBackupFile(bytes), CODEC_OPTIONS);
}

/** Returns a copy of `bytes` with every bit of one byte inverted. */
export function invertByte(bytes: Uint8Array, byteIndex: number) {
  return bytes.map((byte, index) => (index === byteIndex ? ~byte : byte));
}

/** Returns every record by table name, sorted by id. */
export function toRecordLists(records: Records) {
  return fromKeys(TABLE_NAMES, (tableName) =>
    sortBy<AnyRecord[]>([...records[tableName].values()], ({ id }) => id),
  );
}
