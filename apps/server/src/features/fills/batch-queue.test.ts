import { expect, test, vi } from 'vitest';
import { createBatchQueue } from './batch-queue';

function createQueue(processItems = async (items) => items) {
  const processBatch = vi.fn(processItems);
  const enqueueItem = createBatchQueue({
    maxBatchSize: 3,
    maxQueueLength: 4,
    processBatch,
    shouldSplitBatch: () => false,
  });
  return { processBatch, enqueueItem };
}

test('items that arrive during a batch form the next batches', async () => {
  const { processBatch, enqueueItem } = createQueue();
  expect(await Promise.all([1, 2, 3, 4, 5].map(enqueueItem))).toEqual([1, 2, 3, 4, 5]);
  expect(processBatch.mock.calls.flat()).toEqual([[1], [2, 3, 4], [5]]);
});

test('a full queue refuses with 503 and a retry delay', async () => {
  const { enqueueItem } = createQueue(() => new Promise(() => undefined));
  [1, 2, 3, 4, 5].forEach(enqueueItem);
  await expect(enqueueItem(6)).rejects.toMatchObject({ status: 503, details: { retryAfterSeconds: 1 } });
});

test('the queue keeps running after a failed batch', async () => {
  const { processBatch, enqueueItem } = createQueue();
  processBatch.mockRejectedValueOnce(new Error('Connection terminated'));
  const results = await Promise.allSettled([1, 2].map(enqueueItem));
  expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
});
