import { addDays, toDayKey, type DayKey } from '@cheerline/shared/rules/calendar';
import type { Database } from '../../db/database';

export async function findLastClosedDay(db: Database): Promise<DayKey | null> {
  const row = await db
    .selectFrom('closedDays')
    .select('dayKey')
    .orderBy('dayKey', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.dayKey ?? null;
}

/**
 * Returns the ranking day that a write at `now` counts toward. Call it after locking the artist: the daily close
 * locks every artist, so a closed day cannot be returned even when this process's clock lags.
 */
export async function getOpenDay(db: Database, now: Date): Promise<DayKey> {
  const today = toDayKey(now);
  const lastClosedDay = await findLastClosedDay(db);
  return lastClosedDay !== null && lastClosedDay >= today ? addDays(lastClosedDay, 1) : today;
}
