import type { Forecast, GaugeForecast } from '@cheerline/shared/api/endpoints/campaign-desk';
import type { PageQuery } from '@cheerline/shared/api/schemas';
import { addDays, getDayStart, toDayKey } from '@cheerline/shared/rules/calendar';
import { ANNOUNCEMENT_DEADLINE_DAYS } from '@cheerline/shared/rules/campaigns';
import { forecastWins } from '@cheerline/shared/rules/forecast';
import { calculateDailyPace, getPaceWindowStart } from '@cheerline/shared/rules/pace';
import { z } from 'zod';
import type { AppContext } from '../../context';
import type { Database } from '../../db/database';
import { decodeCursor, toPage } from '../../db/pagination';
import { sumPointsSince } from '../gauge/gauge';
import { selectOpenGauges } from '../gauge/open-gauges';
import { buildStatusFilter } from './select-campaigns';

/** The estimate reads every artist, so requests within this time share one result. */
const CACHE_TTL_MS = 5_000;

function countOwedCampaigns(db: Database, now: Date) {
  const today = toDayKey(now);
  const isPending = buildStatusFilter('pending', today);
  const isScheduled = buildStatusFilter('scheduled', today);
  const overdueBefore = getDayStart(addDays(today, -ANNOUNCEMENT_DEADLINE_DAYS));
  return db
    .selectFrom('campaigns')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere(isPending).as('pendingCount'),
      fn.countAll<number>().filterWhere(isScheduled).as('scheduledCount'),
      fn
        .countAll<number>()
        .filterWhere(isPending)
        .filterWhere(fn.coalesce('requeuedAt', 'wonAt'), '<', overdueBefore)
        .as('overdueCount'),
    ])
    .where((eb) => eb.or([isPending, isScheduled]))
    .executeTakeFirstOrThrow();
}

async function listGaugeForecasts(db: Database, now: Date): Promise<GaugeForecast[]> {
  const rows = await selectOpenGauges(db)
    .select([
      'name',
      'imageUrl',
      'artists.createdAt',
      sumPointsSince(getPaceWindowStart(now)).as('windowPoints'),
    ])
    .where('artists.status', '=', 'active')
    .orderBy('artists.id')
    .execute();
  return rows
    .flatMap(({ artistId, name, imageUrl, round, target, filled, ...row }) => {
      const gauge = { round, target, filled };
      const dailyPace = calculateDailyPace(row.windowPoints, row.createdAt, now);
      const wins = forecastWins(gauge, row.nextTarget, dailyPace);
      return wins ? [{ ...gauge, ...wins, dailyPace, artist: { id: artistId, name, imageUrl } }] : [];
    })
    .sort((first, second) => first.daysToFinish - second.daysToFinish);
}

export function createForecastReader({ db, clock }: AppContext) {
  let cache: { gauges: GaugeForecast[]; expiresAtMs: number } = { gauges: [], expiresAtMs: 0 };

  return async function getForecast({ cursor, limit }: PageQuery): Promise<Forecast> {
    const startIndex = decodeCursor(cursor, z.int().min(0)) ?? 0;
    const now = clock.now();
    if (now.getTime() >= cache.expiresAtMs)
      cache = { gauges: await listGaugeForecasts(db, now), expiresAtMs: now.getTime() + CACHE_TTL_MS };

    const { gauges } = cache;
    return {
      ...toPage(gauges.slice(startIndex, startIndex + limit + 1), limit, () => startIndex + limit),
      ...(await countOwedCampaigns(db, now)),
      expectedAdCount: gauges.reduce((total, gauge) => total + gauge.adCount, 0),
    };
  };
}
