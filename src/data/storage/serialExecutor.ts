import pLimit from 'p-limit';

import type { SqlExecutor, SqlValue } from '../../device/DatabaseDriver';

const TRANSACTION_STATEMENTS = ['BEGIN', 'END', 'ROLLBACK'];

/**
 * Runs the persister's statements inside the caller's transaction, so it skips the persister's own.
 * Runs one statement at a time, and after an error rejects all the others: TinyBase issues them
 * concurrently, and those still pending after the rollback would commit on their own.
 */
export function createSerialExecutor(connection: SqlExecutor): SqlExecutor {
  const enqueueTask = pLimit(1);
  let failure: { error: unknown } | null = null;

  async function executeStatement<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    if (TRANSACTION_STATEMENTS.includes(sql)) return [];
    if (failure) throw failure.error;
    try {
      return await connection.getAllAsync<Row>(sql, parameters);
    } catch (error) {
      failure = { error };
      throw error;
    }
  }

  return {
    getAllAsync: <Row>(sql: string, parameters: SqlValue[]) =>
      enqueueTask(() => executeStatement<Row>(sql, parameters)),
  };
}
