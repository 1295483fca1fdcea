import { groupBy } from 'remeda';

import type { RecordIndex } from './RecordIndex';

export interface StatusIndex<Item extends { status: string }, Partition> extends RecordIndex<Item> {
  getPartition: (status: Item['status']) => Partition;
}

/** Keeps a separate index for the records of each status. */
export function createStatusIndex<
  Item extends { status: string },
  Partition extends RecordIndex<Item>,
>(createPartition: () => Partition): StatusIndex<Item, Partition> {
  const partitions = new Map<string, Partition>();

  function getPartition(status: string): Partition {
    const partition = partitions.get(status) ?? createPartition();
    partitions.set(status, partition);
    return partition;
  }

  return {
    getPartition,
    applyChanges: (removed, added) => {
      const removedByStatus = groupBy(removed, ({ status }): string => status);
      const addedByStatus = groupBy(added, ({ status }): string => status);
      for (const status of Object.keys({ ...removedByStatus, ...addedByStatus })) {
        getPartition(status).applyChanges(
          removedByStatus[status] ?? [],
          addedByStatus[status] ?? [],
        );
      }
    },
  };
}
