import type { ClosedDay, CloseOverview } from '@cheerline/shared/api/endpoints/ranking';
import { dateInputSchema, type Page, type PageQuery } from '@cheerline/shared/api/schemas';
import { addDays, getDayEnd, type DayKey } from '@cheerline/shared/rules/calendar';
import { BONUS_COST_DAY_COUNT, LATE_CLOSE_THRESHOLD_MINUTES } from '@cheerline/shared/rules/ranking';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { sql } from 'kysely';
import type { AppContext } from '../../context';
import type { Database } from '../../db/database';
import { decodeCursor, toPage } from '../../db/pagination';
import { getBonusMinimum, normalizeMinimum } from './bonus-minimum';
import { findDueDay, getUnclosedDays } from './open-day';
import { addBonusPoints, getTotalBonusCost } from './rank-bonuses';

function isCloseLate(dayKey: DayKey, closeTime: Date): boolean {
  return differenceInMinutes(closeTime, getDayEnd(dayKey)) >= LATE_CLOSE_THRESHOLD_MINUTES;
}

/** Returns how many fandoms the close of `dayKey` ranked, and the minimum that it applied. */
export async function getClosedDay(db: Database, dayKey: DayKey) {
  const day = await db
    .selectFrom('closedDays')
    .select(['fandomCount', 'minimumFanCount', 'minimumPoints'])
    .where('dayKey', '=', dayKey)
    .executeTakeFirst();
  return {
    fandomCount: day?.fandomCount ?? 0,
    minimum: normalizeMinimum(day && { fanCount: day.minimumFanCount, points: day.minimumPoints }),
  };
}

export async function listClosedDays(db: Database, { cursor, limit }: PageQuery): Promise<Page<ClosedDay>> {
  const lastDayKey = decodeCursor(cursor, dateInputSchema);
  let query = db
    .selectFrom('closedDays')
    .select(['dayKey', 'closedAt', 'fandomCount', 'bonusCount', 'adEquivalent', 'completedRoundCount'])
    .orderBy('dayKey', 'desc')
    .limit(limit + 1);
  if (lastDayKey !== null) query = query.where('dayKey', '<', lastDayKey);

  const days = (await query.execute()).map((day) => ({
    ...addBonusPoints(day),
    closedAt: day.closedAt.toISOString(),
    isLate: isCloseLate(day.dayKey, day.closedAt),
  }));
  return toPage(days, limit, (day) => day.dayKey);
}

async function getRecentCost(db: Database, openDay: DayKey): Promise<CloseOverview['recentCost']> {
  const cost = await db
    .selectFrom('closedDays')
    .select([
      sql<number>`coalesce(sum(bonus_count), 0)`.as('bonusCount'),
      sql<number>`coalesce(sum(ad_equivalent), 0)`.as('adEquivalent'),
      sql<number>`coalesce(sum(completed_round_count), 0)`.as('completedRoundCount'),
      sql<number>`coalesce(sum(fan_points), 0)::bigint`.as('fanPoints'),
    ])
    .where('dayKey', '>=', addDays(openDay, -BONUS_COST_DAY_COUNT))
    .executeTakeFirstOrThrow();
  return addBonusPoints(cost);
}

export async function findPendingClose(db: Database, now: Date): Promise<CloseOverview['pendingClose']> {
  const dayKey = await findDueDay(db, now);
  return dayKey === null ? null : { dayKey, isLate: isCloseLate(dayKey, now) };
}

export async function getCloseOverview({ db, clock }: AppContext): Promise<CloseOverview> {
  const now = clock.now();
  const { openDay } = await getUnclosedDays(db, now);
  return {
    pendingClose: await findPendingClose(db, now),
    recentCost: await getRecentCost(db, openDay),
    totalCost: await getTotalBonusCost(db, null),
    todayMinimum: await getBonusMinimum(db, openDay),
    tomorrowMinimum: await getBonusMinimum(db, addDays(openDay, 1)),
  };
}
