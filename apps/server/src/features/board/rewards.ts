import { toDayKey, type DayKey } from '@cheerline/shared/rules/calendar';
import {
  isInReversalWindow,
  MAX_REWARDED_PHOTOS_PER_DAY,
  PHOTO_POINTS,
} from '@cheerline/shared/rules/photos';
import type { Database, Transaction } from '../../db/database';
import { applyPointChanges } from '../points/apply-point-changes';
import { canEarnPoints } from '../points/earning';
import type { LockedUser } from '../profile/lock-user';
import type { PhotoRow } from './locks';

/** Includes photos that were hidden or deleted since. */
export async function getDailyPostCount(db: Database, userId: string, dayKey: DayKey): Promise<number> {
  const row = await db
    .selectFrom('dailyPhotoPosts')
    .select('postCount')
    .where('userId', '=', userId)
    .where('dayKey', '=', dayKey)
    .executeTakeFirst();
  return row?.postCount ?? 0;
}

export async function canEarnPhotoReward(
  trx: Transaction,
  user: LockedUser,
  dayKey: DayKey,
): Promise<boolean> {
  return (
    canEarnPoints(user, dayKey) &&
    (await getDailyPostCount(trx, user.id, dayKey)) < MAX_REWARDED_PHOTOS_PER_DAY
  );
}

export async function incrementDailyPostCount(
  trx: Transaction,
  userId: string,
  dayKey: DayKey,
): Promise<void> {
  await trx
    .insertInto('dailyPhotoPosts')
    .values({ userId, dayKey, postCount: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'dayKey'])
        .doUpdateSet((eb) => ({ postCount: eb('dailyPhotoPosts.postCount', '+', 1) })),
    )
    .execute();
}

export function isRewardReversible(photo: Pick<PhotoRow, 'rewardStatus' | 'createdAt'>, now: Date): boolean {
  return photo.rewardStatus === 'paid' && isInReversalWindow(photo.createdAt, now);
}

/** Pays or takes back a photo's points. The caller must hold the poster's lock. */
export async function settleReward(
  trx: Transaction,
  photo: Pick<PhotoRow, 'id' | 'userId'>,
  rewardStatus: 'paid' | 'reversed',
  now: Date,
): Promise<void> {
  await trx.updateTable('photos').set({ rewardStatus }).where('id', '=', photo.id).execute();
  const delta = rewardStatus === 'paid' ? PHOTO_POINTS : -PHOTO_POINTS;
  await applyPointChanges(trx, [{ userId: photo.userId, delta, kind: 'photo', refId: photo.id }], {
    now,
    dayKey: toDayKey(now),
  });
}
