import { localize, type CopyKey } from '@cheerline/shared/copy';
import type { HiddenCause } from '@cheerline/shared/rules/photos';
import { sql } from 'kysely';
import type { Transaction } from '../../db/database';
import { setMediaStatus } from '../media/references';
import { publishNotification } from '../notifications/publish';
import { lockPhoto, type PhotoRow } from './locks';
import { refreshProfileImage } from './profile-image';
import { isRewardReversible, settleReward } from './rewards';

function notifyPoster(
  trx: Transaction,
  photo: PhotoRow,
  message: { title: CopyKey; body: CopyKey },
  now: Date,
) {
  return publishNotification(trx, {
    audience: { type: 'user', userId: photo.userId },
    title: localize(message.title),
    body: localize(message.body),
    link: `/photo/${photo.id}`,
    createdAt: now,
  });
}

/** Returns the number of reports that were open. */
export async function closeOpenReports(
  trx: Transaction,
  photoId: string,
  status: 'actioned' | 'dismissed',
): Promise<number> {
  const { numUpdatedRows } = await trx
    .updateTable('reports')
    .set({ status })
    .where('photoId', '=', photoId)
    .where('status', '=', 'open')
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

/** Hides a photo, or replaces the cause of a hidden one. `photo` must come from `lockPhoto`. */
export async function hideLockedPhoto(
  trx: Transaction,
  photo: PhotoRow,
  hiddenCause: HiddenCause,
  now: Date,
): Promise<void> {
  await trx
    .updateTable('photos')
    .set({ status: 'hidden', hiddenCause, hiddenSequence: sql`nextval('photo_hidden_sequence')` })
    .where('id', '=', photo.id)
    .execute();
  if (hiddenCause !== 'reports') await closeOpenReports(trx, photo.id, 'actioned');
  await setMediaStatus(trx, [photo.url], 'blocked');
  await refreshProfileImage(trx, photo.artistId);

  const reversesReward = isRewardReversible(photo, now);
  if (reversesReward) await settleReward(trx, photo, 'reversed', now);
  const title = reversesReward ? 'board.hiddenWithReversalTitle' : 'board.hiddenTitle';
  await notifyPoster(trx, photo, { title, body: `board.hiddenCause.${hiddenCause}` }, now);
}

/** `photo` must be hidden, and must come from `lockPhoto`. */
export async function restoreLockedPhoto(trx: Transaction, photo: PhotoRow, now: Date): Promise<void> {
  const returnsReward = photo.rewardStatus === 'reversed';
  if (returnsReward) await settleReward(trx, photo, 'paid', now);
  await trx
    .updateTable('photos')
    .set({ status: 'visible', hiddenCause: null, hiddenSequence: null })
    .where('id', '=', photo.id)
    .execute();
  await closeOpenReports(trx, photo.id, 'dismissed');
  await setMediaStatus(trx, [photo.url], 'attached');
  await refreshProfileImage(trx, photo.artistId);

  const body = returnsReward ? 'board.restoredWithPointsBody' : 'board.restoredBody';
  await notifyPoster(trx, photo, { title: 'board.restoredTitle', body }, now);
}

/**
 * Hides a photo for a rights request. It takes user and artist locks, so the caller must hold none.
 * A photo that is already deleted or removed is left as it is.
 */
export async function removePhoto(
  trx: Transaction,
  { photoId, now }: { photoId: string; now: Date },
): Promise<void> {
  const photo = await lockPhoto(trx, photoId);
  if (photo && photo.hiddenCause !== 'rightsRequest') await hideLockedPhoto(trx, photo, 'rightsRequest', now);
}
