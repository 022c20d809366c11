import { ApiError } from '@cheerline/shared/api';
import type { MissionStatus } from '@cheerline/shared/api/endpoints/missions';
import { calculateCarriedStreak } from '@cheerline/shared/rules/attendance';
import { addDays, type DayKey } from '@cheerline/shared/rules/calendar';
import { calculateCompatibility } from '@cheerline/shared/rules/compatibility';
import { MAX_REWARDED_PHOTOS_PER_DAY } from '@cheerline/shared/rules/photos';
import type { NotNull } from 'kysely';
import type { Database } from '../../db/database';
import { getDailyPostCount } from '../board/rewards';
import { canEarnPoints } from '../points/earning';
import { getMissionLog, type MissionLogKey } from './mission-log';

function getFan(db: Database, userId: string) {
  return db
    .selectFrom('users')
    .select(['birthDate', 'artistId', 'previousDeletionDay'])
    .where('id', '=', userId)
    .where('deleted', '=', false)
    .$narrowType<{ birthDate: NotNull }>()
    .executeTakeFirstOrThrow(() => new ApiError(401, 'unauthorized'));
}

async function findActiveArtist(db: Database, artistId: string, dayKey: DayKey) {
  const artist = await db
    .selectFrom('artists')
    .leftJoin('dailyFandoms', (join) => join.onRef('artistId', '=', 'artists.id').on('dayKey', '=', dayKey))
    .select((eb) => ['id', 'name', 'debutDate', eb.fn.coalesce('newFans', eb.lit(0)).as('newFansToday')])
    .where('id', '=', artistId)
    .where('status', '=', 'active')
    .executeTakeFirst();
  return artist ?? null;
}

/** Returns undefined unless `artistId` ranked first on the day before `dayKey`. */
function findDefendProgress(db: Database, artistId: string, { userId, dayKey }: MissionLogKey) {
  return db
    .selectFrom('dailyFandoms as yesterday')
    .innerJoin('artists', 'artists.id', 'yesterday.artistId')
    .leftJoin('dailyFanFills as ownFills', (join) =>
      join
        .on('ownFills.dayKey', '=', dayKey)
        .on('ownFills.userId', '=', userId)
        .on('ownFills.artistId', '=', artistId),
    )
    .select((eb) => ['artists.name as artistName', eb.fn.coalesce('ownFills.amount', eb.lit(0)).as('filled')])
    .where('yesterday.artistId', '=', artistId)
    .where('yesterday.dayKey', '=', addDays(dayKey, -1))
    .where('yesterday.rank', '=', 1)
    .executeTakeFirst();
}

async function getCarriedStreak(db: Database, { userId, dayKey }: MissionLogKey): Promise<number> {
  const yesterdayLog = await getMissionLog(db, { userId, dayKey: addDays(dayKey, -1) });
  return calculateCarriedStreak(yesterdayLog.streak);
}

export async function getMissionStatus(db: Database, userId: string, dayKey: DayKey): Promise<MissionStatus> {
  const key = { userId, dayKey };
  const fan = await getFan(db, userId);
  const log = await getMissionLog(db, key);
  const artist = fan.artistId === null ? null : await findActiveArtist(db, fan.artistId, dayKey);
  const isCompatClaimed = artist !== null && log.compatArtistIds.includes(artist.id);
  // A claimed result stays with its artist when the fan changes artist later that day.
  const defendArtistId = log.defendArtistId ?? artist?.id;
  const defendProgress = defendArtistId ? await findDefendProgress(db, defendArtistId, key) : undefined;
  const canEarn = canEarnPoints(fan, dayKey);
  const postCount = await getDailyPostCount(db, userId, dayKey);

  return {
    dayKey,
    canEarnPoints: canEarn,
    artist,
    attended: log.attended,
    streak: log.attended ? log.streak : await getCarriedStreak(db, key),
    fortune: log.fortune,
    compat: isCompatClaimed ? calculateCompatibility(fan.birthDate, artist.debutDate) : null,
    spinsUsed: log.spinsUsed,
    extraSpins: log.extraSpins,
    spinPrizes: log.spinPrizes,
    defend: defendProgress ? { ...defendProgress, isDone: log.defendDone } : null,
    rewardedPhotoCount: canEarn ? Math.min(postCount, MAX_REWARDED_PHOTOS_PER_DAY) : 0,
  };
}
