import type { Transaction } from '../../db/database';
import { lockArtists } from '../artists/lock-artists';
import { setMediaStatus } from '../media/references';
import { lockBoards } from './locks';
import { applyPickChanges } from './picks';
import { refreshProfileImage } from './profile-image';

/**
 * Deletes an account's photos, PICKs and blocks. Its reports stay, anonymous, for review.
 * The caller must hold the user's lock and no artist lock.
 */
export async function deleteUserBoardData(trx: Transaction, userId: string, now: Date): Promise<void> {
  const boards = trx.selectFrom('photos').select('artistId').distinct();
  const postedBoards = await boards.where('userId', '=', userId).execute();
  const pickedBoards = await boards
    .innerJoin('picks', 'picks.photoId', 'photos.id')
    .where('picks.userId', '=', userId)
    .execute();
  const postedArtistIds = postedBoards.map((board) => board.artistId);
  await lockArtists(trx, postedArtistIds);
  await lockBoards(trx, [...postedArtistIds, ...pickedBoards.map((board) => board.artistId)]);

  const picks = await trx.deleteFrom('picks').where('userId', '=', userId).returningAll().execute();
  await applyPickChanges(trx, picks, -1, now);

  const photos = await trx.deleteFrom('photos').where('userId', '=', userId).returning('url').execute();
  await setMediaStatus(
    trx,
    photos.map((photo) => photo.url),
    'deleted',
  );
  for (const artistId of postedArtistIds) await refreshProfileImage(trx, artistId);

  await trx.deleteFrom('dailyPhotoPosts').where('userId', '=', userId).execute();
  await trx
    .deleteFrom('userBlocks')
    .where((eb) => eb.or({ userId, blockedUserId: userId }))
    .execute();
}
