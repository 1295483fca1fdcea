import { BATCH_SIZE, yieldToEventLoop, type Progress, type ProgressListener } from '../batches';

/**
 * A computation that suspends between batches, so that the same code can run synchronously or
 * without blocking the screen. It yields null from a step that does not count toward its progress.
 */
export type BatchedTask<Result> = Generator<Progress | null, Result, void>;

/** Reports the number of mapped items as the task's progress. */
export function* mapInBatches<Item, Output>(
  items: readonly Item[],
  mapItem: (item: Item) => Output,
): BatchedTask<Output[]> {
  const outputs: Output[] = [];
  for (const item of items) {
    outputs.push(mapItem(item));
    if (outputs.length % BATCH_SIZE === 0) {
      yield { completedCount: outputs.length, totalCount: items.length };
    }
  }
  return outputs;
}

/** Reports no progress. */
export function* visitInBatches<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
): BatchedTask<void> {
  const task = mapInBatches(items, visitItem);
  while (!task.next().done) yield null;
}

export function runTaskSync<Result>(task: BatchedTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Rejects before the next batch once `signal` is aborted. */
export async function runTask<Result>(
  task: BatchedTask<Result>,
  { onProgress, signal }: { onProgress?: ProgressListener; signal?: AbortSignal } = {},
): Promise<Result> {
  let step = task.next();
  while (!step.done) {
    if (step.value) onProgress?.(step.value);
    await yieldToEventLoop();
    if (signal?.aborted) throw new Error('The task was aborted by its signal');
    step = task.next();
  }
  return step.value;
}
