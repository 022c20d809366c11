import type { Artist } from '@cheerline/shared/api/endpoints/artists';
import { idSchema, type Page, type PageQuery } from '@cheerline/shared/api/schemas';
import type { Database } from '../../db/database';
import { createNotFoundError } from '../../db/not-found';
import { decodeCursor, toPage } from '../../db/pagination';

export function selectArtists(db: Database) {
  return db
    .selectFrom('artists')
    .select([
      'id',
      'name',
      'group',
      'aliases',
      'debutDate',
      'profilePhotoId',
      'imageUrl',
      'status',
      'hiddenReason',
    ]);
}

export function getArtist(db: Database, artistId: string): Promise<Artist> {
  return selectArtists(db).where('id', '=', artistId).executeTakeFirstOrThrow(createNotFoundError);
}

export async function listArtists(
  db: Database,
  status: Artist['status'],
  { cursor, limit }: PageQuery,
): Promise<Page<Artist>> {
  const afterId = decodeCursor(cursor, idSchema);
  let query = selectArtists(db)
    .where('status', '=', status)
    .orderBy('identityKey')
    .orderBy('id')
    .limit(limit + 1);
  if (afterId !== null) {
    const sortKey = db
      .selectFrom('artists')
      .select(['identityKey', 'id'])
      .where('id', '=', afterId)
      .$asTuple('identityKey', 'id');
    query = query.where((eb) => eb(eb.refTuple('identityKey', 'id'), '>', sortKey));
  }
  return toPage(await query.execute(), limit, (artist) => artist.id);
}
