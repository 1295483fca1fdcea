import { pickBy, unique } from 'remeda';

import { processInBatches, yieldToEventLoop } from '../../domain/batches';
import type { LocalDate } from '../../domain/localDate';
import { TABLE_NAMES, type TableName } from '../../domain/schemas/tables';

import type { ConnectionQueue } from './connectionQueue';
import type { DatabaseState } from './databaseState';
import {
  FIRST_PAGE_CURSOR,
  readRowPage,
  readRowsById,
  readScheduleRows,
  readSettings,
} from './readRows';
import { isValidSetting, parseRow, type RowWrite, type StoredRow } from './storedData';

const SCHEDULE_TABLES: readonly TableName[] = ['chairs', 'services'];
// Plans come first, because a link is interned only if its parent has loaded.
const HISTORY_TABLES = [...new Set<TableName>(['plans', ...TABLE_NAMES])].filter(
  (tableName) => tableName !== 'deskFiles' && !SCHEDULE_TABLES.includes(tableName),
);

/** Loads every valid row into the record store, and publishes each LoadStage on completion. */
export async function loadRecords(
  queue: ConnectionQueue,
  state: DatabaseState,
  today: LocalDate,
): Promise<void> {
  const recordStore = state.getRecordStore();
  // A set, because a row of the schedule stage is read again with the rest of its table.
  const invalidRowKeys = new Set<string>();

  function addRows(tableName: TableName, rows: readonly StoredRow[]): void {
    const loadedRecords = recordStore.getContent()[tableName];
    const writes: RowWrite[] = [];
    for (const row of rows) {
      if (loadedRecords.has(row.id)) continue;
      const record = parseRow(tableName, row);
      if (record) writes.push({ tableName, id: record.id, json: row.json, record });
      else invalidRowKeys.add(`${tableName}/${row.id}`);
    }
    recordStore.applyRows(writes);
  }

  async function loadSettings(): Promise<void> {
    const storedSettings = await readSettings(await queue.getConnection());
    const validSettings = pickBy(storedSettings, (json, name) => isValidSetting(name, json));
    for (const name of Object.keys(storedSettings)) {
      if (!(name in validSettings)) invalidRowKeys.add(`settings/${name}`);
    }
    recordStore.applySettings(validSettings);
  }

  async function loadSchedule(): Promise<void> {
    const connection = await queue.getConnection();
    const appointmentRows = await readScheduleRows(connection, today);
    await processInBatches(appointmentRows, (rows) => addRows('appointments', rows));

    const appointments = [...recordStore.getContent().appointments.values()];
    const deskFileIds = unique(appointments.flatMap(({ deskFileId }) => deskFileId ?? []));
    await processInBatches(deskFileIds, async (ids) => {
      addRows('deskFiles', await readRowsById(connection, 'deskFiles', ids));
    });
  }

  // A page is read and applied in one task. A commit therefore runs between two pages, and no
  // page can apply a row that is older than a commit.
  function loadPage(tableName: TableName, cursor: number): Promise<number | null> {
    return queue.enqueueTask(async () => {
      const page = await readRowPage(await queue.getConnection(), tableName, cursor);
      addRows(tableName, page.rows);
      return page.nextCursor;
    });
  }

  async function loadTable(tableName: TableName): Promise<void> {
    let cursor = await loadPage(tableName, FIRST_PAGE_CURSOR);
    while (cursor !== null) {
      await yieldToEventLoop();
      cursor = await loadPage(tableName, cursor);
    }
  }

  await queue.enqueueTask(loadSettings);
  for (const tableName of SCHEDULE_TABLES) await loadTable(tableName);
  await queue.enqueueTask(loadSchedule);
  state.publishRecords({ loadStage: 'schedule' });

  await loadTable('deskFiles');
  state.publishRecords({ loadStage: 'deskFiles' });

  for (const tableName of HISTORY_TABLES) await loadTable(tableName);
  state.publishRecords({ loadStage: 'history', invalidRowCount: invalidRowKeys.size });
}
