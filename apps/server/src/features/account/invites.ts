import type { ArtistSummary } from '@cheerline/shared/api/endpoints/artists';
import type { Database, Transaction } from '../../db/database';
import { createNotFoundError } from '../../db/not-found';
import { getArtist } from '../artists/artists';

/** Credits the inviter of `newFanId`, if there is one. Call it once, when the new fan first chooses an artist. */
export async function countSuccessfulInvite(trx: Transaction, newFanId: string): Promise<void> {
  const inviter = await trx
    .selectFrom('users as newFan')
    .innerJoin('users as inviter', 'inviter.id', 'newFan.invitedBy')
    .select('inviter.id')
    .where('newFan.id', '=', newFanId)
    .where('inviter.deleted', '=', false)
    .executeTakeFirst();
  if (!inviter) return;
  await trx
    .insertInto('inviteCounts')
    .values({ userId: inviter.id, inviteCount: 1 })
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet((eb) => ({ inviteCount: eb('inviteCounts.inviteCount', '+', 1) })),
    )
    .execute();
}

export async function getInviteCount(db: Database, userId: string): Promise<number> {
  const row = await db
    .selectFrom('inviteCounts')
    .select('inviteCount')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row?.inviteCount ?? 0;
}

/** Returns null when the owner of `inviteCode` has no active artist. */
export async function findInviterArtist(db: Database, inviteCode: string): Promise<ArtistSummary | null> {
  const { artistId } = await db
    .selectFrom('users')
    .select('artistId')
    .where('inviteCode', '=', inviteCode.toUpperCase())
    .executeTakeFirstOrThrow(createNotFoundError);
  const artist = artistId === null ? null : await getArtist(db, artistId);
  return artist?.status === 'active' ? artist : null;
}
