import { ApiError } from '@cheerline/shared/api';
import { sql } from 'kysely';
import type { AppContext } from '../../context';
import type { Database, Transaction } from '../../db/database';
import { createNotFoundError } from '../../db/not-found';
import { lockUser } from '../profile/lock-user';
import { findPhotoRow, getOpenMonth, lockBoard, type PhotoRow } from './locks';
import { assertBoardOpen } from './photos';

/**
 * The only function that changes PICK counts. `picks` are rows just inserted (`delta` 1) or deleted (`delta` -1),
 * at most one per photo. The caller must hold the lock of every board involved.
 */
export async function applyPickChanges(
  trx: Transaction,
  picks: { photoId: string; monthKey: string }[],
  delta: 1 | -1,
  now: Date,
): Promise<void> {
  await sql`
    with updated_photos as (
      update photos set picks = picks + ${delta}
      from unnest(
        ${picks.map((pick) => pick.photoId)}::uuid[],
        ${picks.map((pick) => pick.monthKey)}::text[]
      ) as pick(photo_id, month_key)
      where photos.id = pick.photo_id
      returning pick.photo_id, pick.month_key, photos.artist_id
    ), updated_months as (
      insert into monthly_pick_counts (photo_id, month_key, artist_id, pick_count)
      select photo_id, month_key, artist_id, 1 from updated_photos
      on conflict (photo_id, month_key) do update set pick_count = monthly_pick_counts.pick_count + ${delta}
    )
    insert into pick_changes (artist_id, photo_id, delta, created_at)
    select artist_id, photo_id, ${delta}, ${now} from updated_photos
  `.execute(trx);
}

async function getVisiblePhoto(db: Database, photoId: string): Promise<PhotoRow> {
  const photo = await findPhotoRow(db, photoId);
  if (photo?.status !== 'visible') throw createNotFoundError();
  return photo;
}

/** Casts or withdraws a PICK. Repeating the call changes nothing. */
export function setPick(
  { db, clock }: AppContext,
  { userId, photoId, isPicked }: { userId: string; photoId: string; isPicked: boolean },
) {
  return db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    const { artistId, userId: posterId } = await getVisiblePhoto(trx, photoId);
    if (isPicked && posterId === userId) throw new ApiError(403, 'ownPhotoPick');
    await assertBoardOpen(trx, artistId);

    const board = await lockBoard(trx, artistId);
    const { picks } = await getVisiblePhoto(trx, photoId);
    const now = clock.now();
    const changedPicks = isPicked
      ? await trx
          .insertInto('picks')
          .values({ photoId, userId, monthKey: getOpenMonth(board, now), createdAt: now })
          .onConflict((conflict) => conflict.doNothing())
          .returningAll()
          .execute()
      : await trx
          .deleteFrom('picks')
          .where('photoId', '=', photoId)
          .where('userId', '=', userId)
          .returningAll()
          .execute();
    if (changedPicks.length === 0) return { picks, isPicked };

    const delta = isPicked ? 1 : -1;
    await applyPickChanges(trx, changedPicks, delta, now);
    return { picks: picks + delta, isPicked };
  });
}
