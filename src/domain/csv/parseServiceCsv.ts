import type { Service } from '../schemas/service';

import { runTaskSync, visitInBatches, type BatchedTask } from './batchedTask';
import { readCsvTable, type CsvTable } from './csvTable';
import { evaluateRows } from './evaluateRows';
import { readServiceRow, type ImportedService } from './readServiceRow';
import { buildSkippedResult, getNameKey, type CsvImport, type RowResult } from './rowResults';
import {
  matchServiceHeaders,
  suggestServiceMapping,
  type ServiceColumnMapping,
} from './serviceColumns';

type ServiceImport = CsvImport<ImportedService>;

const CHANGED_SERVICE_ISSUE =
  'Already in the catalog with a different fee, duration or status, which will be kept';

function getServiceKey({ name, durationMin, feeMin, feeMax, active }: ImportedService): string {
  return [getNameKey(name), durationMin, feeMin, feeMax, active].join('\n');
}

/**
 * Decides what importing `table` adds to `storedServices`. Sharing only a name with a sample does
 * not make a row a duplicate: the service would be lost when the samples are removed.
 */
export function* planServiceImport(
  table: CsvTable,
  mapping: ServiceColumnMapping,
  storedServices: readonly Service[],
): BatchedTask<ServiceImport> {
  const storedKeys = new Set<string>();
  const ownNameKeys = new Set<string>();
  const rowNumbersByKey = new Map<string, number>();
  yield* visitInBatches(storedServices, (service) => {
    storedKeys.add(getServiceKey(service));
    if (!service.isSample) ownNameKeys.add(getNameKey(service.name));
  });

  function markDuplicate(result: RowResult<ImportedService>): RowResult<ImportedService> {
    if (result.status === 'skipped') return result;
    const { rowNumber, label, fields } = result;
    const key = getServiceKey(fields);
    if (storedKeys.has(key)) return { ...result, status: 'existing', issues: [] };
    if (ownNameKeys.has(getNameKey(fields.name))) {
      return { ...result, status: 'existing', issues: [CHANGED_SERVICE_ISSUE] };
    }
    const firstRowNumber = rowNumbersByKey.get(key);
    if (firstRowNumber !== undefined) {
      return buildSkippedResult(rowNumber, label, `it repeats row ${firstRowNumber}`);
    }
    rowNumbersByKey.set(key, rowNumber);
    return result;
  }

  return yield* evaluateRows(table, mapping.hasHeader, (row) =>
    markDuplicate(readServiceRow(row, mapping)),
  );
}

/** Without `mapping`, columns are mapped from the header. Throws a CsvFileError. */
export function parseServiceCsv(text: string, mapping?: ServiceColumnMapping): ServiceImport {
  const table = runTaskSync(readCsvTable(text, matchServiceHeaders));
  return runTaskSync(planServiceImport(table, mapping ?? suggestServiceMapping(table), []));
}
