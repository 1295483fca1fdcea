import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import type { Progress } from '../../domain/batches';
import { runTask, type BatchedTask } from '../../domain/csv/batchedTask';

export interface TaskState<Result> {
  /** While `isRunning`, this is the result of an earlier task, or null. */
  lastResult: Result | null;
  isRunning: boolean;
  progress: Progress | null;
}

/** Runs the task in batches, and restarts it whenever the identity of `createTask` changes. */
export function useTaskResult<Result>(createTask: () => BatchedTask<Result>): TaskState<Result> {
  const { showBoundary } = useErrorBoundary();
  const [lastRun, setLastRun] = useState<{ createTask: unknown; result: Result }>();
  const [progress, setProgress] = useState<Progress | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    runTask(createTask(), { onProgress: setProgress, signal: controller.signal }).then(
      (result) => {
        setLastRun({ createTask, result });
        setProgress(null);
      },
      (error) => {
        if (!controller.signal.aborted) showBoundary(error);
      },
    );
    return () => controller.abort();
  }, [createTask, showBoundary]);

  const isRunning = lastRun?.createTask !== createTask;
  return { lastResult: lastRun?.result ?? null, isRunning, progress };
}
