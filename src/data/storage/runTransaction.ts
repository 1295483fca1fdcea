import { doNothing } from 'remeda';

import type { SqlExecutor } from '../../device/DatabaseDriver';

export async function runTransaction(
  executor: SqlExecutor,
  executeStatements: () => Promise<void>,
): Promise<void> {
  await executor.getAllAsync('BEGIN IMMEDIATE', []);
  try {
    await executeStatements();
    await executor.getAllAsync('COMMIT', []);
  } catch (error) {
    // ROLLBACK fails if SQLite has already rolled back, as it does on SQLITE_FULL.
    await executor.getAllAsync('ROLLBACK', []).catch(doNothing());
    throw error;
  }
}
