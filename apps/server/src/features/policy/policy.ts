import type { Policy, PublicTotals } from '@cheerline/shared/api/endpoints/policy';
import { ARTIST_CHANGE_COOLDOWN_DAYS, TERMS_VERSION } from '@cheerline/shared/rules/accounts';
import { ATTENDANCE_POINTS, STREAK_BONUS_POINTS, STREAK_LENGTH } from '@cheerline/shared/rules/attendance';
import {
  NEW_FAN_BONUS_POINTS,
  NEW_FAN_BONUS_THRESHOLD,
  RANK_BONUS_POINTS,
} from '@cheerline/shared/rules/bonuses';
import { toDayKey } from '@cheerline/shared/rules/calendar';
import { ANNOUNCEMENT_DEADLINE_DAYS } from '@cheerline/shared/rules/campaigns';
import {
  COMPATIBILITY_POINTS,
  DEFEND_FILL_THRESHOLD,
  DEFEND_POINTS,
  FORTUNE_POINTS,
  FREE_SPINS_PER_DAY,
  MAX_EXTRA_SPINS_PER_DAY,
  ROULETTE_PRIZES,
} from '@cheerline/shared/rules/missions';
import {
  AUTO_HIDE_REPORT_COUNT,
  MAX_REWARDED_PHOTOS_PER_DAY,
  PHOTO_POINTS,
  PHOTO_REVERSAL_WINDOW_HOURS,
} from '@cheerline/shared/rules/photos';
import type { AppContext } from '../../context';
import type { Database } from '../../db/database';
import type { AppSettings } from '../../settings';
import { getBonusMinimum } from '../ranking/bonus-minimum';
import { getDefaultTarget } from '../targets/list-targets';

export function getOperatorDetails(settings: AppSettings): Policy['operator'] {
  return { name: settings.operatorName, contact: settings.operatorContact };
}

export async function getPolicy({ db, clock, settings, adReceipts }: AppContext): Promise<Policy> {
  const { defaultTarget } = await getDefaultTarget(db);
  return {
    termsVersion: TERMS_VERSION,
    operator: getOperatorDetails(settings),
    missions: {
      attendancePoints: ATTENDANCE_POINTS,
      streakLength: STREAK_LENGTH,
      streakBonusPoints: STREAK_BONUS_POINTS,
      fortunePoints: FORTUNE_POINTS,
      compatibilityPoints: COMPATIBILITY_POINTS,
      photoPoints: PHOTO_POINTS,
      maxRewardedPhotosPerDay: MAX_REWARDED_PHOTOS_PER_DAY,
      defendFillThreshold: DEFEND_FILL_THRESHOLD,
      defendPoints: DEFEND_POINTS,
    },
    roulette: {
      freeSpinsPerDay: FREE_SPINS_PER_DAY,
      maxExtraSpinsPerDay: adReceipts ? MAX_EXTRA_SPINS_PER_DAY : 0,
      prizes: [...ROULETTE_PRIZES],
    },
    gauge: { defaultTarget, artistChangeCooldownDays: ARTIST_CHANGE_COOLDOWN_DAYS },
    bonuses: {
      rankBonusPoints: RANK_BONUS_POINTS,
      rankBonusMinimum: await getBonusMinimum(db, toDayKey(clock.now())),
      newFanBonusPoints: NEW_FAN_BONUS_POINTS,
      newFanThreshold: NEW_FAN_BONUS_THRESHOLD,
    },
    ads: { announcementDeadlineDays: ANNOUNCEMENT_DEADLINE_DAYS },
    photos: { autoHideReportCount: AUTO_HIDE_REPORT_COUNT, reversalWindowHours: PHOTO_REVERSAL_WINDOW_HOURS },
  };
}

export async function getPublicTotals(db: Database): Promise<PublicTotals> {
  const rows = await db.selectFrom('publicTotals').selectAll().execute();
  return Object.fromEntries(rows.map(({ name, total }) => [name, total])) as PublicTotals;
}
