import type { DailyResult, RankHistory } from '@cheerline/shared/api/endpoints/ranking';
import { addDays, toDayKey, type DayKey } from '@cheerline/shared/rules/calendar';
import { decideBonusStatus, RANK_HISTORY_DAY_COUNT } from '@cheerline/shared/rules/ranking';
import type { AppContext } from '../../context';
import type { Database } from '../../db/database';
import { createNotFoundError } from '../../db/not-found';
import { getArtist } from '../artists/artists';
import { getClosedDay } from './close-reports';
import { getUnclosedDays } from './open-day';
import { getTotalBonusCost } from './rank-bonuses';

const EMPTY_DAY = { points: 0, fanCount: 0, rank: null, previousRank: null, rankBonusGiven: false };

function selectFandomDays(db: Database, artistId: string) {
  return db
    .selectFrom('dailyFandoms')
    .select(['dayKey', 'points', 'fanCount', 'rank', 'previousRank', 'rankBonusGiven'])
    .where('artistId', '=', artistId);
}

export async function getRankHistory({ db, clock }: AppContext, artistId: string): Promise<RankHistory> {
  const artist = await getArtist(db, artistId);
  const { firstUnclosedDay } = await getUnclosedDays(db, clock.now());
  const dayKeys = Array.from({ length: RANK_HISTORY_DAY_COUNT }, (_value, index) =>
    addDays(firstUnclosedDay, index - RANK_HISTORY_DAY_COUNT),
  );
  const storedDays = await selectFandomDays(db, artist.id).where('dayKey', 'in', dayKeys).execute();
  const { bonusCount, bonusPoints } = await getTotalBonusCost(db, artist.id);
  return {
    days: dayKeys.map(
      (dayKey) => storedDays.find((day) => day.dayKey === dayKey) ?? { ...EMPTY_DAY, dayKey },
    ),
    totalBonusCount: bonusCount,
    totalBonusPoints: bonusPoints,
  };
}

/** Returns null when `dayKey` is not closed, or ended before the artist was listed. */
export async function getDailyResult(
  { db, clock }: AppContext,
  { artistId, dayKey }: { artistId: string; dayKey: DayKey },
): Promise<DailyResult | null> {
  const artist = await db
    .selectFrom('artists')
    .select(['name', 'createdAt'])
    .where('id', '=', artistId)
    .executeTakeFirstOrThrow(createNotFoundError);
  const { firstUnclosedDay } = await getUnclosedDays(db, clock.now());
  if (dayKey >= firstUnclosedDay || dayKey < toDayKey(artist.createdAt)) return null;

  const day =
    (await selectFandomDays(db, artistId).where('dayKey', '=', dayKey).executeTakeFirst()) ?? EMPTY_DAY;
  const { minimum } = await getClosedDay(db, dayKey);
  // The close ranks every fandom that has points, except a hidden one.
  const wasHidden = day.points > 0 && day.rank === null;
  const status = wasHidden ? 'hidden' : decideBonusStatus(day, minimum);
  return { ...day, dayKey, artistName: artist.name, minimum, status };
}
