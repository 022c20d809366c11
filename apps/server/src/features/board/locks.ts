import { toDayKey, toMonthKey } from '@cheerline/shared/rules/calendar';
import { sql, type Selectable } from 'kysely';
import type { Database, Transaction } from '../../db/database';
import type { Tables } from '../../db/tables';
import { lockArtists } from '../artists/lock-artists';
import { lockUsers } from '../profile/lock-users';

export type PhotoRow = Selectable<Tables['photos']>;

function selectBoardsForUpdate(trx: Transaction, artistIds: string[]) {
  return trx
    .selectFrom('boards')
    .select('openMonthKey')
    .where('artistId', '=', sql<string>`any(${artistIds}::uuid[])`)
    .orderBy('artistId')
    .forNoKeyUpdate();
}

/**
 * A board's row lock guards its photos, PICKs and reports, and is taken after any user and artist locks.
 * It is separate from the artist's lock so that PICKs and fills never wait for each other.
 */
export async function lockBoards(trx: Transaction, artistIds: string[]): Promise<void> {
  await selectBoardsForUpdate(trx, artistIds).execute();
}

export function lockBoard(trx: Transaction, artistId: string) {
  return selectBoardsForUpdate(trx, [artistId]).executeTakeFirstOrThrow();
}

/** Returns the month that a write at `now` counts toward, which is never one whose winner has been selected. */
export function getOpenMonth({ openMonthKey }: { openMonthKey: string }, now: Date): string {
  const currentMonthKey = toMonthKey(toDayKey(now));
  return currentMonthKey > openMonthKey ? currentMonthKey : openMonthKey;
}

export function findPhotoRow(db: Database, photoId: string): Promise<PhotoRow | undefined> {
  return db.selectFrom('photos').selectAll().where('id', '=', photoId).executeTakeFirst();
}

/**
 * Takes every lock that hiding, restoring or deleting a photo needs: the poster and `otherUserIds`, the artist,
 * then the board. Returns the photo's current state, or undefined when it does not exist.
 */
export async function lockPhoto(
  trx: Transaction,
  photoId: string,
  otherUserIds: string[] = [],
): Promise<PhotoRow | undefined> {
  const photo = await findPhotoRow(trx, photoId);
  if (!photo) return undefined;
  await lockUsers(trx, [photo.userId, ...otherUserIds]);
  await lockArtists(trx, [photo.artistId]);
  await lockBoards(trx, [photo.artistId]);
  return findPhotoRow(trx, photoId);
}
