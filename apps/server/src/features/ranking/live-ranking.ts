import type { DayKey } from '@cheerline/shared/rules/calendar';
import { sql } from 'kysely';
import type { AppContext } from '../../context';
import type { Database } from '../../db/database';
import { loadDaySnapshot, reloadChangedFandoms, type DaySnapshot } from './day-snapshot';

interface LoadedRanking {
  snapshot: DaySnapshot;
  lastClosedDay: DayKey | null;
  /** Every transaction with a lower id had ended before `snapshot` was read. */
  oldestRunningTransactionId: string;
}

interface RankingCache {
  loaded?: LoadedRanking;
  pendingRefresh?: Promise<LoadedRanking>;
}

const cacheByDatabase = new WeakMap<Database, RankingCache>();

/** Reads only the rows that changed since `previous`, unless a new day began or a day was closed. */
async function refreshRanking(
  db: Database,
  dayKey: DayKey,
  previous: LoadedRanking | undefined,
): Promise<LoadedRanking> {
  const state = await db
    .selectFrom('closedDays')
    .select((eb) => [
      eb.fn.max<DayKey | null>('dayKey').as('lastClosedDay'),
      sql<string>`pg_snapshot_xmin(pg_current_snapshot())`.as('oldestRunningTransactionId'),
    ])
    .executeTakeFirstOrThrow();

  const snapshot =
    previous?.snapshot.dayKey === dayKey && previous.lastClosedDay === state.lastClosedDay
      ? await reloadChangedFandoms(db, previous.snapshot, previous.oldestRunningTransactionId)
      : await loadDaySnapshot(db, dayKey);
  return { ...state, snapshot };
}

/** Returns the open day's snapshot. It includes every write that any process had committed before the call. */
export async function getLiveRanking(context: AppContext, openDay: DayKey): Promise<DaySnapshot> {
  const cache = cacheByDatabase.get(context.db) ?? {};
  cacheByDatabase.set(context.db, cache);

  // A refresh in flight may predate the caller's write, so all waiting callers share the one after it.
  await cache.pendingRefresh;
  cache.pendingRefresh ??= refreshRanking(context.db, openDay, cache.loaded)
    .then((loaded) => (cache.loaded = loaded))
    .finally(() => (cache.pendingRefresh = undefined));
  const { snapshot } = await cache.pendingRefresh;
  // Callers on both sides of midnight can share a refresh.
  return snapshot.dayKey === openDay ? snapshot : getLiveRanking(context, openDay);
}
