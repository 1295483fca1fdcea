import { range } from 'remeda';

import { mapInBatches, runTask } from './batchedTask';

test('reports the progress after each full batch', async () => {
  const onProgress = jest.fn();

  await runTask(mapInBatches(range(0, 2500), String), { onProgress });

  expect(onProgress.mock.calls).toEqual([
    [{ completedCount: 1000, totalCount: 2500 }],
    [{ completedCount: 2000, totalCount: 2500 }],
  ]);
});

test('runs no further batch after its signal is aborted', async () => {
  const controller = new AbortController();
  const mapItem = jest.fn();

  const promise = runTask(mapInBatches(range(0, 2500), mapItem), { signal: controller.signal });
  controller.abort();

  await expect(promise).rejects.toThrow('aborted');
  expect(mapItem).toHaveBeenCalledTimes(1000);
});
