import type { DayKey } from '@cheerline/shared/rules/calendar';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { loadDaySnapshot, reloadChangedFandoms, type DaySnapshot } from './day-snapshot';

interface LoadedRanking {
  snapshot: DaySnapshot;
  isPreviousDayClosed: boolean;
  /** Every transaction with a lower id had ended before `snapshot` was read. */
  oldestRunningTransactionId: string;
}

interface DayCache {
  loaded?: LoadedRanking;
  pendingRefresh?: Promise<LoadedRanking>;
}

const cachesByDatabase = new WeakMap<Database, Map<DayKey, DayCache>>();

/** Returns the cache of `dayKey`, and evicts those of closed days. */
function getDayCache(db: Database, dayKey: DayKey, firstUnclosedDay: DayKey): DayCache {
  const cacheByDay = cachesByDatabase.get(db) ?? new Map<DayKey, DayCache>();
  for (const cachedDay of cacheByDay.keys()) if (cachedDay < firstUnclosedDay) cacheByDay.delete(cachedDay);
  const cache = cacheByDay.get(dayKey) ?? {};
  cachesByDatabase.set(db, cacheByDay.set(dayKey, cache));
  return cache;
}

async function refreshRanking(
  db: Database,
  { dayKey, isPreviousDayClosed }: { dayKey: DayKey; isPreviousDayClosed: boolean },
  loaded: LoadedRanking | undefined,
): Promise<LoadedRanking> {
  const { oldestRunningTransactionId } = await db
    .selectNoFrom(sql<string>`pg_snapshot_xmin(pg_current_snapshot())`.as('oldestRunningTransactionId'))
    .executeTakeFirstOrThrow();
  // The previous ranks can change until their day is closed, so only then do the changed rows suffice.
  const snapshot = loaded?.isPreviousDayClosed
    ? await reloadChangedFandoms(db, loaded.snapshot, loaded.oldestRunningTransactionId)
    : await loadDaySnapshot(db, dayKey);
  return { snapshot, isPreviousDayClosed, oldestRunningTransactionId };
}

/** Returns an unclosed day's snapshot. It includes every write that any process had committed before the call. */
export async function getLiveRanking(
  db: Database,
  dayKey: DayKey,
  firstUnclosedDay: DayKey,
): Promise<DaySnapshot> {
  const cache = getDayCache(db, dayKey, firstUnclosedDay);
  const day = { dayKey, isPreviousDayClosed: dayKey === firstUnclosedDay };

  // A refresh in flight may predate the caller's write, so all waiting callers share the one after it.
  await cache.pendingRefresh;
  cache.pendingRefresh ??= refreshRanking(db, day, cache.loaded)
    .then((loaded) => (cache.loaded = loaded))
    .finally(() => (cache.pendingRefresh = undefined));
  return (await cache.pendingRefresh).snapshot;
}
