import { crc32 } from 'node:zlib';
import { ApiError } from '@cheerline/shared/api';
import type { FillReceipt } from '@cheerline/shared/api/endpoints/fills';
import type { AppContext } from '../../context';
import { isTransientDatabaseError } from '../../db/errors';
import type { RequestLimiter } from '../auth/request-limiter';
import { createBatchQueue } from './batch-queue';
import { USER_LOCKED, type FillRequest } from './decide-fills';
import type { LockMode } from './lock-fans';
import { settleFills, type FillOutcome } from './settle-fills';

const MAIN_LANE_COUNT = 4;
const SIDE_LANE_COUNT = 4;
const MAX_BATCH_SIZE = 500;
const MAX_QUEUE_LENGTH = 2_000;

/**
 * Returns the function that submits a fill. Main lanes are partitioned by artist and never wait for a user's
 * row lock. A locked user moves to a side lane, so that one slow row cannot stall a fandom.
 */
export function createFillLanes(context: AppContext, limiter: RequestLimiter) {
  function createLanes(laneCount: number, lockMode: LockMode) {
    const lanes = Array.from({ length: laneCount }, () =>
      createBatchQueue<FillRequest, FillOutcome>({
        maxBatchSize: MAX_BATCH_SIZE,
        maxQueueLength: MAX_QUEUE_LENGTH,
        processBatch: (requests) => settleFills(context, requests, { limiter, lockMode }),
        shouldSplitBatch: (error) => !isTransientDatabaseError(error),
      }),
    );
    return function enqueueFill(partitionKey: string, request: FillRequest): Promise<FillOutcome> {
      return lanes[crc32(partitionKey) % laneCount]!(request);
    };
  }

  const enqueueInMainLane = createLanes(MAIN_LANE_COUNT, 'skipLocked');
  const enqueueInSideLane = createLanes(SIDE_LANE_COUNT, 'wait');

  return async function submitFill(request: FillRequest): Promise<FillReceipt> {
    let outcome = await enqueueInMainLane(request.artistId, request);
    if (outcome === USER_LOCKED) outcome = await enqueueInSideLane(request.tokenHash, request);
    if (outcome === USER_LOCKED)
      throw new Error('settleFills skipped a locked user although lockMode is "wait"');
    if (outcome instanceof ApiError) throw outcome;
    return outcome;
  };
}
