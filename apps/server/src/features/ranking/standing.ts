import { ApiError } from '@cheerline/shared/api';
import type { RankPreview, Standing } from '@cheerline/shared/api/endpoints/ranking';
import { projectBonus, type FandomDay } from '@cheerline/shared/rules/ranking';
import type { AppContext } from '../../context';
import { getArtist } from '../artists/artists';
import { toFandomDay, type DaySnapshot } from './day-snapshot';
import { getLiveRanking } from './live-ranking';
import { getUnclosedDays } from './open-day';

function getFandomDay(snapshot: DaySnapshot, artistId: string): FandomDay {
  const totals = snapshot.fandoms.find((fandom) => fandom.artistId === artistId);
  return toFandomDay(snapshot, totals ?? { artistId, points: 0, fanCount: 0 });
}

export async function getStanding({ db, clock }: AppContext, artistId: string): Promise<Standing> {
  const artist = await getArtist(db, artistId);
  const { firstUnclosedDay, openDay } = await getUnclosedDays(db, clock.now());
  const snapshot = await getLiveRanking(db, openDay, firstUnclosedDay);
  return {
    ...projectBonus(snapshot, getFandomDay(snapshot, artistId)),
    dayKey: openDay,
    isCounting: firstUnclosedDay < openDay,
    isHidden: artist.status === 'hidden',
    minimum: snapshot.minimum,
  };
}

export async function previewRank(
  { db, clock }: AppContext,
  { userId, artistId, amount }: { userId: string; artistId: string; amount: number },
): Promise<RankPreview> {
  const artist = await getArtist(db, artistId);
  if (artist.status === 'hidden') throw new ApiError(409, 'artistHidden');

  const { firstUnclosedDay, openDay } = await getUnclosedDays(db, clock.now());
  const snapshot = await getLiveRanking(db, openDay, firstUnclosedDay);
  const earlierFill = await db
    .selectFrom('dailyFanFills')
    .select('amount')
    .where('dayKey', '=', openDay)
    .where('userId', '=', userId)
    .where('artistId', '=', artistId)
    .executeTakeFirst();
  const fandomDay = getFandomDay(snapshot, artistId);
  return {
    before: projectBonus(snapshot, fandomDay),
    after: projectBonus(snapshot, fandomDay, { points: amount, fanCount: earlierFill ? 0 : 1 }),
  };
}
