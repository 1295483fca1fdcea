import pLimit from 'p-limit';

import type { SqlExecutor, SqlValue } from '../../device/DatabaseDriver';

/**
 * Runs one statement at a time, and after an error rejects every statement except ROLLBACK.
 * TinyBase issues a transaction's statements concurrently; without this, those still pending
 * after the rollback would commit on their own.
 */
export function createSerialExecutor(
  connection: SqlExecutor,
  onStatementComplete?: () => void,
): SqlExecutor {
  const enqueueTask = pLimit(1);
  let failure: { error: unknown } | null = null;

  async function executeStatement<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    if (failure && sql !== 'ROLLBACK') throw failure.error;
    try {
      const rows = await connection.getAllAsync<Row>(sql, parameters);
      onStatementComplete?.();
      return rows;
    } catch (error) {
      failure ??= { error };
      throw error;
    }
  }

  return {
    getAllAsync: <Row>(sql: string, parameters: SqlValue[]) =>
      enqueueTask(() => executeStatement<Row>(sql, parameters)),
  };
}
