import { toThumbnailUrl } from '@cheerline/shared/rules/media';
import type { Database, Transaction } from '../../db/database';

/** A hidden artist has no visible winner. */
export function selectLatestVisibleWinner(db: Database, artistId: string) {
  return db
    .selectFrom('monthlyWinners')
    .innerJoin('photos', 'photos.id', 'monthlyWinners.photoId')
    .innerJoin('artists', 'artists.id', 'monthlyWinners.artistId')
    .select(['photoId', 'url'])
    .where('monthlyWinners.artistId', '=', artistId)
    .where('photos.status', '=', 'visible')
    .where('artists.status', '=', 'active')
    .orderBy('monthlyWinners.monthKey', 'desc')
    .limit(1);
}

/** The only function that changes an artist's picture. The caller must hold the artist's lock. */
export async function refreshProfileImage(trx: Transaction, artistId: string): Promise<void> {
  const winner = await selectLatestVisibleWinner(trx, artistId).executeTakeFirst();
  await trx
    .updateTable('artists')
    .set({ profilePhotoId: winner?.photoId ?? null, imageUrl: winner ? toThumbnailUrl(winner.url) : null })
    .where('id', '=', artistId)
    .execute();
}
