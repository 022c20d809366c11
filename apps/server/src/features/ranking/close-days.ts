import { addDays, toDayKey, type DayKey } from '@cheerline/shared/rules/calendar';
import { projectBonus, type BonusProjection } from '@cheerline/shared/rules/ranking';
import { sql } from 'kysely';
import type { AppContext } from '../../context';
import { lockSubject } from '../../db/advisory-lock';
import type { Transaction } from '../../db/database';
import type { LedgerTime } from '../points/apply-point-changes';
import { loadDaySnapshot, toFandomDay } from './day-snapshot';
import { grantDueNewFanBonuses } from './new-fans';
import { findDueDay } from './open-day';
import { grantRankBonuses } from './rank-bonuses';

/** Waits for the fills in flight and blocks new ones. Uses the lock order and mode of `lockArtists`. */
async function lockAllArtists(trx: Transaction): Promise<void> {
  await trx.selectFrom('artists').select('id').orderBy('id').forNoKeyUpdate().execute();
}

/**
 * Closes the days from `dueDay` on that have no activity, in one statement. Returns the day at which it stopped:
 * the first with activity, or else yesterday.
 */
async function closeEmptyDays(trx: Transaction, dueDay: DayKey, now: Date): Promise<DayKey> {
  const yesterday = addDays(toDayKey(now), -1);
  const firstActivity = await trx
    .selectFrom('dailyFandoms')
    .select('dayKey')
    .where('dayKey', '>=', dueDay)
    .where('dayKey', '<=', yesterday)
    .orderBy('dayKey')
    .limit(1)
    .executeTakeFirst();
  const stopDay = firstActivity?.dayKey ?? yesterday;
  await sql`
    insert into closed_days (day_key, closed_at)
    select ${dueDay}::date + day_offset, ${now}
    from generate_series(0, ${stopDay}::date - ${dueDay}::date - 1) as day_offset
  `.execute(trx);
  return stopDay;
}

async function storeRanks(
  trx: Transaction,
  results: (BonusProjection & { artistId: string })[],
  dayKey: DayKey,
): Promise<void> {
  await sql`
    update daily_fandoms
    set rank = result.rank, previous_rank = result.previous_rank, rank_bonus_given = result.is_eligible
    from unnest(
      ${results.map((result) => result.artistId)}::uuid[],
      ${results.map((result) => result.rank)}::integer[],
      ${results.map((result) => result.previousRank)}::integer[],
      ${results.map((result) => result.status === 'eligible')}::boolean[]
    ) as result(artist_id, rank, previous_rank, is_eligible)
    where daily_fandoms.artist_id = result.artist_id and day_key = ${dayKey}
  `.execute(trx);
}

async function closeDay(trx: Transaction, time: LedgerTime): Promise<void> {
  const snapshot = await loadDaySnapshot(trx, time.dayKey);
  const results = snapshot.fandoms.map((fandom) => ({
    artistId: fandom.artistId,
    ...projectBonus(snapshot, toFandomDay(snapshot, fandom)),
  }));
  const eligibleArtistIds = results
    .filter(({ status }) => status === 'eligible')
    .map(({ artistId }) => artistId);

  await storeRanks(trx, results, time.dayKey);
  await grantDueNewFanBonuses(trx, time);
  const bonusCost = await grantRankBonuses(trx, eligibleArtistIds, time);
  await trx
    .insertInto('closedDays')
    .values({
      dayKey: time.dayKey,
      closedAt: time.now,
      minimumFanCount: snapshot.minimum?.fanCount,
      minimumPoints: snapshot.minimum?.points,
      fandomCount: results.length,
      fanPoints: results.reduce((sum, result) => sum + result.points, 0),
      ...bonusCost,
    })
    .execute();
}

async function closeNextDueDay(trx: Transaction, now: Date): Promise<void> {
  // A process that loses the race finds nothing due here, and so never blocks fills.
  await lockSubject(trx, 'dailyClose');
  const dueDay = await findDueDay(trx, now);
  if (dueDay === null) return;

  await lockAllArtists(trx);
  const dayKey = await closeEmptyDays(trx, dueDay, now);
  await closeDay(trx, { now, dayKey });
}

/** Closes every day that has ended by `context.clock`, oldest first, with one transaction per day with activity. */
export async function closeDueDays(context: AppContext): Promise<void> {
  const { db, clock } = context;
  while ((await findDueDay(db, clock.now())) !== null) {
    await db.transaction().execute((trx) => closeNextDueDay(trx, clock.now()));
  }
}
