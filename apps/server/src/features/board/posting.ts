import { ApiError, createFieldError } from '@cheerline/shared/api';
import { toDayKey, toMonthKey } from '@cheerline/shared/rules/calendar';
import { PHOTO_POINTS } from '@cheerline/shared/rules/photos';
import type { AppContext } from '../../context';
import type { Transaction } from '../../db/database';
import { attachMedia, setMediaStatus } from '../media/references';
import { lockUser } from '../profile/lock-user';
import { getOpenMonth, lockBoard, lockPhoto } from './locks';
import { assertBoardOpen } from './photos';
import { refreshProfileImage } from './profile-image';
import { canEarnPhotoReward, incrementDailyPostCount, isRewardReversible, settleReward } from './rewards';

interface PhotoPost {
  artistId: string;
  url: string;
  caption: string;
}

async function insertPhoto(
  trx: Transaction,
  photo: PhotoPost & { userId: string; width: number; height: number },
  now: Date,
): Promise<string> {
  const { artistId } = photo;
  await trx
    .insertInto('boards')
    .values({ artistId, openMonthKey: toMonthKey(toDayKey(now)) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const monthKey = getOpenMonth(await lockBoard(trx, artistId), now);
  const { id } = await trx
    .insertInto('photos')
    .values({ ...photo, rewardStatus: 'none', monthKey, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await trx
    .insertInto('monthlyPickCounts')
    .values({ photoId: id, monthKey, artistId, pickCount: 0 })
    .execute();
  return id;
}

/** An upload is posted once: repeating the call returns the existing photo and pays nothing more. */
export function postPhoto({ db, clock }: AppContext, userId: string, { artistId, url, caption }: PhotoPost) {
  return db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, userId);
    const { width, height } = await attachMedia(trx, {
      url,
      ownerId: userId,
      purpose: 'photo',
      field: 'url',
    });
    const postedPhoto = await trx.selectFrom('photos').selectAll().where('url', '=', url).executeTakeFirst();
    if (postedPhoto) {
      if (postedPhoto.artistId !== artistId) throw createFieldError(409, 'url', 'photoAlreadyPosted');
      return {
        id: postedPhoto.id,
        earned: postedPhoto.rewardStatus === 'paid' ? PHOTO_POINTS : 0,
        balance: user.points,
      };
    }

    await assertBoardOpen(trx, artistId);
    const now = clock.now();
    const dayKey = toDayKey(now);
    const isRewarded = await canEarnPhotoReward(trx, user, dayKey);
    await incrementDailyPostCount(trx, userId, dayKey);
    const id = await insertPhoto(trx, { artistId, userId, url, caption, width, height }, now);
    if (isRewarded) await settleReward(trx, { id, userId }, 'paid', now);

    const earned = isRewarded ? PHOTO_POINTS : 0;
    return { id, earned, balance: user.points + earned };
  });
}

/** Succeeds when the photo no longer exists, so that a retry is safe. */
export function deletePhoto({ db, clock }: AppContext, userId: string, photoId: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const photo = await lockPhoto(trx, photoId);
    if (!photo) return;
    if (photo.userId !== userId) throw new ApiError(403, 'photoNotOwned');

    const now = clock.now();
    await trx.deleteFrom('photos').where('id', '=', photoId).execute();
    await setMediaStatus(trx, [photo.url], 'deleted');
    await refreshProfileImage(trx, photo.artistId);
    if (isRewardReversible(photo, now)) await settleReward(trx, photo, 'reversed', now);
  });
}
