import type { SqlExecutor } from '../../device/DatabaseDriver';

import { runTransaction } from './runTransaction';

// A released migration is never edited, so it names its tables and columns literally.
const VERSION_1_STATEMENTS = [
  ...[
    'deskFiles',
    'chairs',
    'services',
    'appointments',
    'plans',
    'planLines',
    'quotes',
    'quoteLines',
    'payments',
    'followUps',
  ].map(
    (name) => `CREATE TABLE ${name} (_id TEXT PRIMARY KEY NOT NULL, record TEXT NOT NULL) STRICT`,
  ),
  `CREATE TABLE settings (
    _id TEXT PRIMARY KEY NOT NULL, currencyCode TEXT, practiceName TEXT, practicePhone TEXT,
    practiceAddress TEXT, dashboardRange TEXT, sampleSeeded TEXT, openingHours TEXT,
    closedDates TEXT, isAppLockEnabled TEXT, lastBackupAt TEXT, firstChangeSinceBackupAt TEXT
  ) STRICT`,
  `CREATE INDEX appointmentsByEnd
    ON appointments (CASE WHEN json_valid(record) THEN record ->> 'end' END)`,
  `CREATE INDEX appointmentsByStatus
    ON appointments (CASE WHEN json_valid(record) THEN record ->> 'status' END)`,
];

/**
 * The statements at index N upgrade user_version N to N + 1. An UPDATE of `record` must have
 * `WHERE json_valid(record)`, so that an invalid row cannot fail the migration.
 */
const MIGRATIONS: readonly (readonly string[])[] = [VERSION_1_STATEMENTS];

export const FORMAT_VERSION = MIGRATIONS.length;

export class UnsupportedVersionError extends Error {
  constructor(version: number) {
    super(`Unsupported user_version ${version}; the maximum is ${FORMAT_VERSION}`);
    this.name = 'UnsupportedVersionError';
  }
}

/** Throws UnsupportedVersionError if a later release wrote the database. */
export async function readSupportedVersion(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > FORMAT_VERSION) throw new UnsupportedVersionError(version);
  return version;
}

export async function migrateDatabase(executor: SqlExecutor, fromVersion: number): Promise<void> {
  for (const [version, statements] of MIGRATIONS.entries()) {
    if (version < fromVersion) continue;
    await runTransaction(executor, async () => {
      for (const sql of statements) await executor.getAllAsync(sql, []);
      await executor.getAllAsync(`PRAGMA user_version = ${version + 1}`, []);
    });
  }
}
