import { ApiError } from '@cheerline/shared/api';
import type { PhotoDecision } from '@cheerline/shared/api/endpoints/moderation';
import { isHiddenByDecision } from '@cheerline/shared/rules/photos';
import type { AppContext } from '../../context';
import type { Transaction } from '../../db/database';
import { createNotFoundError } from '../../db/not-found';
import { lockPhoto, type PhotoRow } from '../board/locks';
import { closeOpenReports, hideLockedPhoto, restoreLockedPhoto } from '../board/visibility';
import { recordOperatorAction } from '../operator-log/record';

/** Resolves to false when the decision had already been applied. */
type ApplyDecision = (trx: Transaction, photo: PhotoRow, now: Date) => Promise<boolean>;

const PHOTO_DECISIONS: Record<PhotoDecision, ApplyDecision> = {
  async hidePhoto(trx, photo, now) {
    if (isHiddenByDecision(photo)) return false;
    await hideLockedPhoto(trx, photo, 'operator', now);
    return true;
  },
  async dismissPhotoReports(trx, photo, now) {
    if (isHiddenByDecision(photo)) throw new ApiError(409, 'photoAlreadyHidden');
    if (photo.status === 'visible') return (await closeOpenReports(trx, photo.id, 'dismissed')) > 0;
    await restoreLockedPhoto(trx, photo, now);
    return true;
  },
  async restorePhoto(trx, photo, now) {
    if (photo.status === 'visible') return false;
    await restoreLockedPhoto(trx, photo, now);
    return true;
  },
};

export function decidePhoto(
  { db, clock }: AppContext,
  { operatorId, photoId, action }: { operatorId: string; photoId: string; action: PhotoDecision },
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const photo = await lockPhoto(trx, photoId);
    if (!photo) throw createNotFoundError();
    const now = clock.now();
    if (await PHOTO_DECISIONS[action](trx, photo, now))
      await recordOperatorAction(trx, { operatorId, action, subjectId: photoId, createdAt: now });
  });
}
