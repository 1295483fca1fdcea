import { isEmptyish } from 'remeda';

import type { DeviceAdapters } from '../../device/DeviceAdapters';
import { processInBatches, type ProgressListener } from '../../domain/batches';
import { toLocalTimestamp, type LocalTimestamp } from '../../domain/localDate';
import type { Change } from '../changes';
import { hasLoaded, type LoadStage, type Records } from '../records/Records';

import { buildWriteSet } from './buildWriteSet';
import type { ConnectionQueue } from './connectionQueue';
import type { DatabaseState } from './databaseState';
import { isWriteSetOnDisk } from './isWriteSetOnDisk';
import { saveWrites } from './saveWrites';
import type { WriteSet } from './storedData';

export type StorageAdapters = Pick<
  DeviceAdapters,
  'databaseDriver' | 'getCurrentTime' | 'createId'
>;

export interface CommitContext {
  now: LocalTimestamp;
  createId: () => string;
}

interface CommitOptions {
  /** The rows that `buildChanges` reads. The commit waits until they load. Default: `history`. */
  requiredStage?: LoadStage;
  onProgress?: ProgressListener;
}

/**
 * Writes the changes to disk in one transaction, and only then to memory. Commits run one at a
 * time, so `buildChanges` sees the result of every earlier commit.
 */
export type CommitChanges = (
  buildChanges: (records: Records, context: CommitContext) => Change[] | Promise<Change[]>,
  options?: CommitOptions,
) => Promise<void>;

export function createCommitChanges(
  queue: ConnectionQueue,
  state: DatabaseState,
  { databaseDriver, getCurrentTime, createId }: StorageAdapters,
): CommitChanges {
  // The writes of a save that reported an error. An error can follow a successful COMMIT, so the
  // outcome is unknown until the rows are reread.
  let unconfirmedWrites: WriteSet | null = null;

  async function applyToMemory({ rows, settings }: WriteSet): Promise<void> {
    const recordStore = state.getRecordStore();
    await processInBatches(rows, recordStore.applyRows);
    recordStore.applySettings(settings);
    state.publishRecords();
  }

  /** Resolves to true if the unconfirmed writes did reach the disk. */
  async function resolveUnconfirmedWrites(): Promise<boolean> {
    if (!unconfirmedWrites) return false;
    const isOnDisk = await isWriteSetOnDisk(await queue.getConnection(), unconfirmedWrites);
    if (isOnDisk) await applyToMemory(unconfirmedWrites);
    unconfirmedWrites = null;
    return isOnDisk;
  }

  async function commitWrites(writes: WriteSet, onProgress?: ProgressListener): Promise<void> {
    const connection = await queue.getConnection();
    const { store } = state.getRecordStore();
    try {
      await saveWrites(writes, { driver: databaseDriver, connection, store, onProgress });
    } catch (error) {
      unconfirmedWrites = writes;
      await queue.closeConnection();
      // If the reread fails too, the next commit repeats it before building its changes.
      if (await resolveUnconfirmedWrites().catch(() => false)) return;
      throw error;
    }
    await applyToMemory(writes);
  }

  return async (buildChanges, { requiredStage = 'history', onProgress } = {}) => {
    await state.waitForStage(requiredStage);
    await queue.enqueueTask(async () => {
      if (state.getLoadError() || !hasLoaded(state.getRecords(), requiredStage)) {
        throw new Error(
          `Load stage "${requiredStage}" became unavailable while the commit was queued`,
        );
      }
      await resolveUnconfirmedWrites();
      const records = state.getRecords();
      const now = toLocalTimestamp(getCurrentTime());
      const changes = await buildChanges(records, { now, createId });
      const writes = await buildWriteSet(records, changes, now);
      if (writes.rows.length === 0 && isEmptyish(writes.settings)) return;
      await commitWrites(writes, onProgress);
    });
  };
}
