import { sortBy } from 'remeda';

import { visitInBatches, type BatchedTask } from '../../domain/csv/batchedTask';
import {
  createAppointmentColumns,
  createPaymentColumns,
  DESK_FILE_COLUMNS,
  SERVICE_COLUMNS,
} from '../../domain/csv/exportColumns';
import { writeCsv } from '../../domain/csv/writeCsv';
import type { Locale } from '../../domain/format/locale';
import type { GroupIndex } from '../records/groupIndex';
import type { Records } from '../records/Records';

import { listChairs } from './chairQueries';
import { searchDeskFiles } from './deskFileQueries';
import { listServices } from './serviceQueries';

export const EXPORT_TABLE_NAMES = ['deskFiles', 'appointments', 'payments', 'services'] as const;

export type ExportTableName = (typeof EXPORT_TABLE_NAMES)[number];

function* listChronologically<Item>(
  itemsByDate: GroupIndex<Item>,
  getTime: (item: Item) => string,
): BatchedTask<Item[]> {
  const items: Item[] = [];
  yield* visitInBatches(itemsByDate.listKeys(), (date) => {
    items.push(...sortBy(itemsByDate.get(date), getTime));
  });
  return items;
}

/** Returns every record of `tableName` as CSV text. Needs the `history` stage. */
export function* buildCsvExport(
  records: Records,
  tableName: ExportTableName,
  locale: Locale,
): BatchedTask<string> {
  const { indexes, settings } = records;
  switch (tableName) {
    case 'deskFiles':
      return yield* writeCsv(searchDeskFiles(records, ''), DESK_FILE_COLUMNS, locale);
    case 'services':
      return yield* writeCsv(listServices(records), SERVICE_COLUMNS, locale);
    case 'appointments': {
      const { byDate } = indexes.appointments;
      const appointments = yield* listChronologically(byDate, ({ start }) => start);
      const columns = createAppointmentColumns(records, listChairs(records));
      return yield* writeCsv(appointments, columns, locale);
    }
    case 'payments': {
      const { byDate } = indexes.payments;
      const payments = yield* listChronologically(byDate, ({ createdAt }) => createdAt);
      const columns = createPaymentColumns(records, settings.currencyCode);
      return yield* writeCsv(payments, columns, locale);
    }
  }
}
