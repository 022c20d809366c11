import type { Gauge } from '@cheerline/shared/api/endpoints/gauge';
import { toDayKey } from '@cheerline/shared/rules/calendar';
import type { AppContext } from '../../context';
import { createNotFoundError } from '../../db/not-found';
import { selectOpenGauges } from './open-gauges';

export async function getGauge({ db, clock }: AppContext, artistId: string): Promise<Gauge> {
  const dayKey = toDayKey(clock.now());
  const { newFans, ...gauge } = await selectOpenGauges(db)
    .leftJoin('dailyFandoms', (join) =>
      join.onRef('dailyFandoms.artistId', '=', 'artists.id').on('dayKey', '=', dayKey),
    )
    .select('newFans')
    .where('artists.id', '=', artistId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return { ...gauge, dayKey, newFansToday: newFans ?? 0 };
}
