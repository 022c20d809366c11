import { ApiError } from '@cheerline/shared/api';
import type { MonthlyWinner, PhotoDetail } from '@cheerline/shared/api/endpoints/board';
import { sql, type NotNull } from 'kysely';
import type { AppContext } from '../../context';
import type { Database } from '../../db/database';
import { createNotFoundError } from '../../db/not-found';
import { getArtist } from '../artists/artists';
import type { PhotoRow } from './locks';
import { selectLatestVisibleWinner } from './profile-image';
import { isRewardReversible } from './rewards';

export async function assertBoardOpen(db: Database, artistId: string): Promise<void> {
  const { status } = await getArtist(db, artistId);
  if (status === 'hidden') throw new ApiError(409, 'artistHidden');
}

/** A condition on the `photos` row of the enclosing query. */
export function buildIsPicked(viewerId: string) {
  // For EXISTS, the planner can choose to hash all of the viewer's PICKs. A scalar subquery stays a key lookup.
  return sql<boolean>`(select true from picks where photo_id = photos.id and picks.user_id = ${viewerId}) is true`;
}

/** A condition on the `photos` row of the enclosing query. */
export function buildIsNotBlocked(viewerId: string) {
  return sql<boolean>`not exists (
    select from user_blocks where user_blocks.user_id = ${viewerId} and blocked_user_id = photos.user_id
  )`;
}

export function selectPhotosWithNames(db: Database) {
  return db
    .selectFrom('photos')
    .innerJoin('users', 'users.id', 'photos.userId')
    .innerJoin('artists', 'artists.id', 'photos.artistId')
    .selectAll('photos')
    .select(['users.nickname', 'users.photoUrl', 'artists.name as artistName'])
    .$narrowType<{ nickname: NotNull }>();
}

type PhotoRowWithNames = PhotoRow & { nickname: string; photoUrl: string | null; artistName: string };

export function toPhoto({ userId, nickname, photoUrl, createdAt, ...row }: PhotoRowWithNames) {
  return { ...row, poster: { id: userId, nickname, photoUrl }, createdAt: createdAt.toISOString() };
}

export async function getPhoto(
  { db, clock }: AppContext,
  viewerId: string,
  photoId: string,
): Promise<PhotoDetail> {
  const viewerReport = db
    .selectFrom('reports')
    .select('id')
    .where('photoId', '=', photoId)
    .where('userId', '=', viewerId);
  const { isPicked, isReported, artistStatus, ...row } = await selectPhotosWithNames(db)
    .select((eb) => [
      'artists.status as artistStatus',
      buildIsPicked(viewerId).as('isPicked'),
      eb.exists(viewerReport).$castTo<boolean>().as('isReported'),
    ])
    .where('photos.id', '=', photoId)
    .where(buildIsNotBlocked(viewerId))
    .executeTakeFirstOrThrow(createNotFoundError);

  const isOwn = row.userId === viewerId;
  const isBoardClosed = artistStatus === 'hidden';
  if (!isOwn) {
    if (row.status === 'hidden') throw createNotFoundError();
    if (isBoardClosed) throw new ApiError(409, 'artistHidden');
  }
  return {
    ...toPhoto(row),
    isPicked,
    isReported,
    isBoardClosed,
    isRewardReversible: isOwn && isRewardReversible(row, clock.now()),
  };
}

export async function findMonthlyWinner(
  db: Database,
  viewerId: string,
  artistId: string,
): Promise<MonthlyWinner | null> {
  await assertBoardOpen(db, artistId);
  const winner = await selectLatestVisibleWinner(db, artistId)
    .innerJoin('users', 'users.id', 'photos.userId')
    .select([
      'nickname',
      'monthlyWinners.monthKey',
      'pickCount',
      buildIsNotBlocked(viewerId).as('isNotBlocked'),
    ])
    .$narrowType<{ nickname: NotNull }>()
    .executeTakeFirst();
  return winner?.isNotBlocked ? winner : null;
}
