import { ApiError } from '@cheerline/shared/api';
import type { FanSummary } from '@cheerline/shared/api/endpoints/board';
import type { Page, PageQuery } from '@cheerline/shared/api/schemas';
import type { NotNull } from 'kysely';
import type { Database } from '../../db/database';
import { createNotFoundError } from '../../db/not-found';
import { paginateBySequence } from '../../db/pagination';
import { lockUsers } from '../profile/lock-users';
import { findPhotoRow } from './locks';

/** Takes a photo instead of a user id, so that the block list reveals only nicknames that a board shows. */
export function blockPoster(db: Database, userId: string, photoId: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const photo = await findPhotoRow(trx, photoId);
    if (!photo) throw createNotFoundError();
    if (photo.userId === userId) throw new ApiError(403, 'ownAccountBlock');

    const userIds = [userId, photo.userId];
    if ((await lockUsers(trx, userIds)).length < userIds.length) throw createNotFoundError();
    await trx
      .insertInto('userBlocks')
      .values({ userId, blockedUserId: photo.userId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function unblockFan(db: Database, userId: string, blockedUserId: string): Promise<void> {
  await db
    .deleteFrom('userBlocks')
    .where('userId', '=', userId)
    .where('blockedUserId', '=', blockedUserId)
    .execute();
}

export function listBlockedFans(db: Database, userId: string, page: PageQuery): Promise<Page<FanSummary>> {
  const query = db
    .selectFrom('userBlocks')
    .innerJoin('users', 'users.id', 'userBlocks.blockedUserId')
    .select(['userBlocks.sequence', 'id', 'nickname', 'photoUrl'])
    .where('userId', '=', userId)
    .$narrowType<{ nickname: NotNull }>();
  return paginateBySequence(query, page, 'desc', 'userBlocks.sequence');
}
