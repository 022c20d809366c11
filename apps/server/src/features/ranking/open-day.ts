import { addDays, toDayKey, type DayKey } from '@cheerline/shared/rules/calendar';
import { min } from 'date-fns/min';
import type { Database } from '../../db/database';
import { PREPARED } from '../../db/prepared-statements';

export async function findLastClosedDay(db: Database): Promise<DayKey | null> {
  const row = await db
    .selectFrom('closedDays')
    .select('dayKey')
    .orderBy('dayKey', 'desc')
    .limit(1)
    .modifyEnd(PREPARED)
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

/** Returns the day that closes next. Every earlier day is final. */
async function getFirstUnclosedDay(db: Database, now: Date): Promise<DayKey> {
  const lastClosedDay = await findLastClosedDay(db);
  if (lastClosedDay !== null) return addDays(lastClosedDay, 1);
  // No fill can precede the first artist.
  const firstArtist = await db
    .selectFrom('artists')
    .select('createdAt')
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();
  return toDayKey(min([firstArtist?.createdAt ?? now, now]));
}

/** For reads. The days from `firstUnclosedDay` to the day before `openDay` are being counted. */
export async function getUnclosedDays(db: Database, now: Date) {
  const today = toDayKey(now);
  const firstUnclosedDay = await getFirstUnclosedDay(db, now);
  return { firstUnclosedDay, openDay: firstUnclosedDay > today ? firstUnclosedDay : today };
}

/** Returns the oldest day that has ended by `now` and is not closed. */
export async function findDueDay(db: Database, now: Date): Promise<DayKey | null> {
  const firstUnclosedDay = await getFirstUnclosedDay(db, now);
  return firstUnclosedDay < toDayKey(now) ? firstUnclosedDay : null;
}
