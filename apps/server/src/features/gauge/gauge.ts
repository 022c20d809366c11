import type { Gauge } from '@cheerline/shared/api/endpoints/gauge';
import { getDayStart, toDayKey, type DayKey } from '@cheerline/shared/rules/calendar';
import type { GaugeProgress } from '@cheerline/shared/rules/gauge';
import { calculateDailyPace, getPaceWindowStart } from '@cheerline/shared/rules/pace';
import { sql } from 'kysely';
import type { AppContext } from '../../context';
import type { Database } from '../../db/database';
import { createNotFoundError } from '../../db/not-found';
import { selectOpenGauges } from './open-gauges';

/** Sums the points of the outer query's `artists` row from `firstDay` on, reading no round that ended earlier. */
export function sumPointsSince(firstDay: DayKey) {
  return sql<number>`(
    select coalesce(sum(gauge_days.amount), 0)
    from gauges recent join gauge_days on gauge_days.gauge_id = recent.id and gauge_days.day_key >= ${firstDay}
    where recent.artist_id = artists.id and recent.round >= coalesce((
      select earlier.round from gauges earlier
      where earlier.artist_id = artists.id and earlier.opened_at < ${getDayStart(firstDay)}
      order by earlier.round desc limit 1
    ), 1)
  )`;
}

export async function getGauge({ db, clock }: AppContext, artistId: string): Promise<Gauge> {
  const now = clock.now();
  const dayKey = toDayKey(now);
  const { newFans, listedAt, windowPoints, ...gauge } = await selectOpenGauges(db)
    .leftJoin('dailyFandoms', (join) =>
      join.onRef('dailyFandoms.artistId', '=', 'artists.id').on('dayKey', '=', dayKey),
    )
    .select([
      'newFans',
      'artists.createdAt as listedAt',
      sumPointsSince(getPaceWindowStart(now)).as('windowPoints'),
    ])
    .where('artists.id', '=', artistId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return {
    ...gauge,
    dayKey,
    newFansToday: newFans ?? 0,
    dailyPace: calculateDailyPace(windowPoints, listedAt, now),
  };
}

/** Reads the open rounds of `artistIds` in one query. An unknown id has no entry. */
export async function readProgressByArtist(
  db: Database,
  artistIds: string[],
): Promise<Map<string, GaugeProgress>> {
  const gauges = await db
    .selectFrom('gauges')
    .select(['artistId', 'round', 'target', 'filled'])
    .where('artistId', '=', sql<string>`any(${artistIds}::uuid[])`)
    .where('status', '=', 'open')
    .execute();
  return new Map(gauges.map(({ artistId, ...progress }) => [artistId, progress]));
}
