export const BATCH_SIZE = 1000;

export interface Progress {
  completedCount: number;
  totalCount: number;
}

export type ProgressListener = (progress: Progress) => void;

/** Resolves in a later macrotask, so that rendering and touch events can run first. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Calls `processBatch` with up to BATCH_SIZE items at a time, and yields between the calls. */
export async function processInBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => void | Promise<void>,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    if (startIndex > 0) await yieldToEventLoop();
    await processBatch(items.slice(startIndex, startIndex + BATCH_SIZE));
  }
}

/** Returns a function that reports a completed batch of `rowCount` rows, and yields after a full one. */
export function createRowCounter(
  totalCount: number,
  onProgress?: ProgressListener,
): (rowCount: number) => Promise<void> {
  let completedCount = 0;
  return async (rowCount) => {
    completedCount += rowCount;
    onProgress?.({ completedCount, totalCount });
    if (rowCount === BATCH_SIZE) await yieldToEventLoop();
  };
}
