import { isNonNull, pickBy } from 'remeda';

import type { SqlExecutor } from '../../device/DatabaseDriver';
import { OPEN_STATUSES } from '../../domain/appointments/appointmentStatus';
import { BATCH_SIZE } from '../../domain/batches';
import type { LocalDate } from '../../domain/localDate';
import type { TableName } from '../../domain/schemas/tables';

import { SETTING_NAMES, type StoredRow, type StoredSettings } from './storedData';

export interface RowPage {
  rows: StoredRow[];
  /** Null on the last page. */
  nextCursor: number | null;
}

export const FIRST_PAGE_CURSOR = 0;

/** Reads up to BATCH_SIZE rows whose rowid is greater than `cursor`. */
export async function readRowPage(
  executor: SqlExecutor,
  tableName: TableName,
  cursor: number,
): Promise<RowPage> {
  const rows = await executor.getAllAsync<StoredRow & { rowid: number }>(
    `SELECT rowid, _id AS id, record AS json FROM ${tableName}
      WHERE rowid > ? ORDER BY rowid LIMIT ${BATCH_SIZE}`,
    [cursor],
  );
  return { rows, nextCursor: rows[BATCH_SIZE - 1]?.rowid ?? null };
}

export function readRowsById(
  executor: SqlExecutor,
  tableName: TableName,
  ids: readonly string[],
): Promise<StoredRow[]> {
  return executor.getAllAsync(
    `SELECT _id AS id, record AS json FROM ${tableName}
      WHERE _id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
}

/** Reads the appointments that are open or end on or after `today`. */
export function readScheduleRows(executor: SqlExecutor, today: LocalDate): Promise<StoredRow[]> {
  // Each CASE expression must equal that of its index in migrations.ts.
  return executor.getAllAsync(
    `SELECT _id AS id, record AS json FROM appointments WHERE rowid IN (
      SELECT rowid FROM appointments
        WHERE CASE WHEN json_valid(record) THEN record ->> 'end' END >= ?
      UNION ALL
      SELECT rowid FROM appointments
        WHERE CASE WHEN json_valid(record) THEN record ->> 'status' END
          IN (SELECT value FROM json_each(?)))`,
    [today, JSON.stringify(OPEN_STATUSES)],
  );
}

export async function readSettings(executor: SqlExecutor): Promise<StoredSettings> {
  const [row = {}] = await executor.getAllAsync<Record<string, string | null>>(
    `SELECT ${SETTING_NAMES.join(', ')} FROM settings`,
    [],
  );
  return pickBy(row, isNonNull);
}
