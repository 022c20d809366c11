import { ApiError } from '@cheerline/shared/api';
import {
  ACCOUNT_REQUEST_RATE,
  SIGNED_OUT_REQUEST_RATE,
  type RequestRate,
} from '@cheerline/shared/rules/limits';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../../ports';

const MAX_TRACKED_KEYS = 100_000;

export interface RequestLimiter {
  /** Counts one request for `key`, and returns the 429 error when its token bucket is empty. */
  consume(key: string): ApiError | null;
}

export interface RequestLimiters {
  account: RequestLimiter;
  signedOut: RequestLimiter;
}

function createRequestLimiter({ perSecond, burst }: RequestRate, clock: Clock): RequestLimiter {
  const buckets = new LRUCache<string, { tokenCount: number; updatedAtMs: number }>({
    max: MAX_TRACKED_KEYS,
  });
  return {
    consume(key) {
      const nowMs = clock.now().getTime();
      const bucket = buckets.get(key) ?? { tokenCount: burst, updatedAtMs: nowMs };
      const elapsedSeconds = Math.max(0, nowMs - bucket.updatedAtMs) / 1000;
      const tokenCount = Math.min(burst, bucket.tokenCount + elapsedSeconds * perSecond);
      if (tokenCount < 1) return new ApiError(429, 'rateLimited', { perSecond, retryAfterSeconds: 1 });
      buckets.set(key, { tokenCount: tokenCount - 1, updatedAtMs: nowMs });
      return null;
    },
  };
}

/** The limits are per process, which keeps them off the database. */
export function createRequestLimiters(clock: Clock): RequestLimiters {
  return {
    account: createRequestLimiter(ACCOUNT_REQUEST_RATE, clock),
    signedOut: createRequestLimiter(SIGNED_OUT_REQUEST_RATE, clock),
  };
}
