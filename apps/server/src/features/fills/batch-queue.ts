import { setImmediate } from 'node:timers/promises';
import { ApiError } from '@cheerline/shared/api';

export interface BatchQueueOptions<Item, Result> {
  maxBatchSize: number;
  maxQueueLength: number;
  /** Must be atomic, and must return one result per item, in order. */
  processBatch: (items: Item[]) => Promise<Result[]>;
  /** True when a single item may have caused `error`. */
  shouldSplitBatch: (error: unknown) => boolean;
}

interface QueueEntry<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

const RESULTS_PER_EVENT_LOOP_TURN = 4;

/** Yields between results. Writing every response at once would leave the next batch's statements waiting. */
async function deliverResults<Item, Result>(
  batch: QueueEntry<Item, Result>[],
  results: Result[],
): Promise<void> {
  for (const [index, result] of results.entries()) {
    if (index > 0 && index % RESULTS_PER_EVENT_LOOP_TURN === 0) await setImmediate();
    batch[index]?.resolve(result);
  }
}

/**
 * Implements group commit: one batch is in flight, and the items that arrive meanwhile form the next batch.
 * There is no timer, so a lone item is processed at once. Returns the enqueue function.
 */
export function createBatchQueue<Item, Result>(options: BatchQueueOptions<Item, Result>) {
  const queue: QueueEntry<Item, Result>[] = [];
  let isDraining = false;

  async function runBatch(batch: QueueEntry<Item, Result>[]): Promise<void> {
    try {
      const results = await options.processBatch(batch.map((entry) => entry.item));
      void deliverResults(batch, results);
    } catch (error) {
      if (batch.length === 1 || !options.shouldSplitBatch(error)) {
        for (const entry of batch) entry.reject(error);
        return;
      }
      const middleIndex = Math.ceil(batch.length / 2);
      await runBatch(batch.slice(0, middleIndex));
      await runBatch(batch.slice(middleIndex));
    }
  }

  async function drainQueue(): Promise<void> {
    isDraining = true;
    while (queue.length > 0) await runBatch(queue.splice(0, options.maxBatchSize));
    isDraining = false;
  }

  return function enqueueItem(item: Item): Promise<Result> {
    if (queue.length >= options.maxQueueLength) {
      return Promise.reject(new ApiError(503, 'serverBusy', { retryAfterSeconds: 1 }));
    }
    return new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (!isDraining) void drainQueue();
    });
  };
}
