import { ApiError } from '@cheerline/shared/api';
import { sql } from 'kysely';
import type { Transaction } from '../../db/database';
import { createNotFoundError } from '../../db/not-found';
import { PREPARED } from '../../db/prepared-statements';

/**
 * An artist's row lock guards its gauges and daily totals. Locks are taken in id order, after any user locks,
 * so that transactions cannot deadlock.
 */
export function lockArtists(trx: Transaction, artistIds: string[]) {
  return trx
    .selectFrom('artists')
    .select(['id', 'status'])
    .where('id', '=', sql<string>`any(${artistIds}::uuid[])`)
    .orderBy('id')
    .forNoKeyUpdate()
    .modifyEnd(PREPARED)
    .execute();
}

export async function lockActiveArtist(trx: Transaction, artistId: string): Promise<void> {
  const [artist] = await lockArtists(trx, [artistId]);
  if (!artist) throw createNotFoundError();
  if (artist.status === 'hidden') throw new ApiError(409, 'artistHidden');
}
