import type { DayKey } from '@cheerline/shared/rules/calendar';
import type { AppContext } from '../../context';
import type { Database } from '../../db/database';
import { loadDaySnapshot, reloadFandoms, type DaySnapshot } from './day-snapshot';

/** The longest time for which a write by another server process stays unseen. */
const MAX_SNAPSHOT_AGE_MS = 1_000;

interface RankingCache {
  snapshot: DaySnapshot | null;
  /** The start of the last full load. Null forces the next refresh to be a full load. */
  loadedAt: Date | null;
  changedArtistIds: Set<string>;
  pendingRefresh: Promise<DaySnapshot> | null;
}

const cacheByDatabase = new WeakMap<Database, RankingCache>();

function getCache(db: Database): RankingCache {
  let cache = cacheByDatabase.get(db);
  if (!cache) {
    cache = { snapshot: null, loadedAt: null, changedArtistIds: new Set(), pendingRefresh: null };
    cacheByDatabase.set(db, cache);
  }
  return cache;
}

function findUnexpiredSnapshot(
  { snapshot, loadedAt }: RankingCache,
  dayKey: DayKey,
  now: Date,
): DaySnapshot | null {
  if (loadedAt === null || snapshot?.dayKey !== dayKey) return null;
  // The absolute value also expires a snapshot when the system clock is set back.
  return Math.abs(now.getTime() - loadedAt.getTime()) < MAX_SNAPSHOT_AGE_MS ? snapshot : null;
}

async function refreshSnapshot(
  { db, clock }: AppContext,
  cache: RankingCache,
  dayKey: DayKey,
): Promise<DaySnapshot> {
  const now = clock.now();
  const snapshot = findUnexpiredSnapshot(cache, dayKey, now);
  const { changedArtistIds } = cache;
  if (snapshot && changedArtistIds.size === 0) return snapshot;

  // Resetting before the query keeps a concurrent invalidation, and makes a failure end in a full load.
  cache.changedArtistIds = new Set();
  cache.snapshot = null;
  if (snapshot) {
    cache.snapshot = await reloadFandoms(db, snapshot, changedArtistIds);
  } else {
    cache.loadedAt = now;
    cache.snapshot = await loadDaySnapshot(db, dayKey);
  }
  return cache.snapshot;
}

/** Returns the open day's snapshot. It includes every write that this process had reported before the call. */
export async function getLiveRanking(context: AppContext, openDay: DayKey): Promise<DaySnapshot> {
  const cache = getCache(context.db);
  // A refresh in flight may predate the caller's write, so all waiting callers share the one after it.
  await cache.pendingRefresh;
  cache.pendingRefresh ??= refreshSnapshot(context, cache, openDay).finally(() => {
    cache.pendingRefresh = null;
  });
  const snapshot = await cache.pendingRefresh;
  // Callers on both sides of midnight can share a refresh.
  return snapshot.dayKey === openDay ? snapshot : getLiveRanking(context, openDay);
}

/**
 * Call after committing a write that changes today's ranking. With `artistId`, the next read reloads that
 * fandom's totals only; without it, everything.
 */
export function invalidateLiveRanking({ db }: Pick<AppContext, 'db'>, artistId?: string): void {
  const cache = getCache(db);
  if (artistId === undefined) cache.loadedAt = null;
  else cache.changedArtistIds.add(artistId);
}
