import { ApiError } from '@cheerline/shared/api';
import {
  AUTO_HIDE_REPORT_COUNT,
  isHiddenByDecision,
  type ReportReason,
} from '@cheerline/shared/rules/photos';
import type { AppContext } from '../../context';
import type { Transaction } from '../../db/database';
import { createNotFoundError } from '../../db/not-found';
import { lockPhoto } from './locks';
import { assertBoardOpen } from './photos';
import { hideLockedPhoto } from './visibility';

/** Deleted accounts are left out, or one person could hide a photo by rejoining repeatedly. */
async function countOpenReporters(trx: Transaction, photoId: string): Promise<number> {
  const { reporterCount } = await trx
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'reports.userId')
    .select((eb) => eb.fn.countAll<number>().as('reporterCount'))
    .where('photoId', '=', photoId)
    .where('status', '=', 'open')
    .where('users.deleted', '=', false)
    .executeTakeFirstOrThrow();
  return reporterCount;
}

/** Repeating an open report changes nothing. A reviewed report cannot be filed again. */
export function reportPhoto(
  { db, clock }: AppContext,
  userId: string,
  { photoId, reason }: { photoId: string; reason: ReportReason },
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const photo = await lockPhoto(trx, photoId, [userId]);
    if (!photo || isHiddenByDecision(photo)) throw createNotFoundError();
    if (photo.userId === userId) throw new ApiError(403, 'ownPhotoReport');
    await assertBoardOpen(trx, photo.artistId);

    const earlierReport = await trx
      .selectFrom('reports')
      .select('status')
      .where('photoId', '=', photoId)
      .where('userId', '=', userId)
      .executeTakeFirst();
    if (earlierReport?.status === 'open') return;
    if (earlierReport) throw new ApiError(409, 'reportAlreadyReviewed');

    const now = clock.now();
    await trx.insertInto('reports').values({ photoId, userId, reason, createdAt: now }).execute();
    if (photo.status === 'visible' && (await countOpenReporters(trx, photoId)) >= AUTO_HIDE_REPORT_COUNT)
      await hideLockedPhoto(trx, photo, 'reports', now);
  });
}
