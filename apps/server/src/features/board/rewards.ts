import { toDayKey } from '@cheerline/shared/rules/calendar';
import {
  isInReversalWindow,
  MAX_REWARDED_PHOTOS_PER_DAY,
  PHOTO_POINTS,
} from '@cheerline/shared/rules/photos';
import type { Transaction } from '../../db/database';
import { applyPointChanges } from '../points/apply-point-changes';
import { canEarnPoints } from '../points/earning';
import { countPhotoRewards } from '../points/photo-transactions';
import type { LockedUser } from '../profile/lock-user';
import type { PhotoRow } from './locks';

/** Counts the ledger instead of the photos, so that hiding or deleting a photo frees no reward. */
export async function canEarnPhotoReward(trx: Transaction, user: LockedUser, now: Date): Promise<boolean> {
  const dayKey = toDayKey(now);
  return (
    canEarnPoints(user, dayKey) &&
    (await countPhotoRewards(trx, user.id, dayKey)) < MAX_REWARDED_PHOTOS_PER_DAY
  );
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
