import type { ProgressListener } from '../../domain/batches';
import { mapInBatches, runTask, type BatchedTask } from '../../domain/csv/batchedTask';
import type { CsvTable } from '../../domain/csv/csvTable';
import type { DeskFileColumnMapping } from '../../domain/csv/deskFileColumns';
import { planDeskFileImport } from '../../domain/csv/parseDeskFileCsv';
import { planServiceImport } from '../../domain/csv/parseServiceCsv';
import { getNameKey } from '../../domain/csv/rowResults';
import type { ServiceColumnMapping } from '../../domain/csv/serviceColumns';
import { putRecord, type RecordChange } from '../changes';
import type { Records } from '../records/Records';
import type { CommitContext } from '../storage/commitChanges';
import type { Database } from '../storage/database';

import { revertImport, type ImportChange } from './revertImport';

interface ImportOptions<Mapping> {
  table: CsvTable;
  mapping: Mapping;
  onProgress?: ProgressListener;
}

export interface CompletedImport {
  importedCount: number;
  /** See `revertImport`. */
  undoImport: (onProgress?: ProgressListener) => Promise<number>;
}

async function commitImport(
  database: Database,
  buildChanges: (records: Records, context: CommitContext) => BatchedTask<RecordChange[]>,
  onProgress?: ProgressListener,
): Promise<CompletedImport> {
  let importChanges: ImportChange[] = [];
  await database.commitChanges(
    async (records, context) => {
      const changes = await runTask(buildChanges(records, context));
      importChanges = changes.map((change) => ({
        ...change,
        previousRecord: records[change.tableName].get(change.id) ?? null,
      }));
      return changes;
    },
    { requiredStage: 'deskFiles', onProgress },
  );
  return {
    importedCount: importChanges.length,
    undoImport: (onUndoProgress) => revertImport(database, importChanges, onUndoProgress),
  };
}

/** Adds, in one commit, the rows that are not stored when that commit runs. */
export function importDeskFiles(
  database: Database,
  { table, mapping, onProgress }: ImportOptions<DeskFileColumnMapping>,
): Promise<CompletedImport> {
  function* buildChanges(
    records: Records,
    { now, createId }: CommitContext,
  ): BatchedTask<RecordChange[]> {
    const { rows } = yield* planDeskFileImport(table, mapping, [...records.deskFiles.values()]);
    const base = { lastContactAttemptAt: null, isSample: false, createdAt: now, updatedAt: now };
    return yield* mapInBatches(rows, (fields) =>
      putRecord('deskFiles', { id: createId(), ...base, ...fields }),
    );
  }
  return commitImport(database, buildChanges, onProgress);
}

/** Like `importDeskFiles`. A service replaces the sample that has its name. */
export function importServices(
  database: Database,
  { table, mapping, onProgress }: ImportOptions<ServiceColumnMapping>,
): Promise<CompletedImport> {
  function* buildChanges(
    records: Records,
    { createId }: CommitContext,
  ): BatchedTask<RecordChange[]> {
    const services = [...records.services.values()];
    const samples = services.filter(({ isSample }) => isSample);
    const sampleIdsByName = new Map(samples.map(({ name, id }) => [getNameKey(name), id]));

    const { rows } = yield* planServiceImport(table, mapping, services);
    return yield* mapInBatches(rows, (fields) => {
      const nameKey = getNameKey(fields.name);
      const id = sampleIdsByName.get(nameKey) ?? createId();
      sampleIdsByName.delete(nameKey);
      return putRecord('services', { id, ...fields, isSample: false });
    });
  }
  return commitImport(database, buildChanges, onProgress);
}
