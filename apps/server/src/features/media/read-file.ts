import type { Selectable } from 'kysely';
import type { AppContext } from '../../context';
import type { Database } from '../../db/database';
import { createNotFoundError } from '../../db/not-found';
import type { Tables } from '../../db/tables';
import type { SessionUser } from '../auth/sessions';
import { buildMediaUrl, parseFileName } from './file-names';

type Media = Selectable<Tables['media']>;

async function isOnClosedBoard(db: Database, mediaId: string): Promise<boolean> {
  const artist = await db
    .selectFrom('photos')
    .innerJoin('artists', 'artists.id', 'photos.artistId')
    .select('artists.status')
    .where('url', '=', buildMediaUrl(mediaId))
    .executeTakeFirst();
  return artist?.status === 'hidden';
}

async function isPublicMedia(db: Database, { id, purpose, status }: Media): Promise<boolean> {
  if (purpose === 'inquiry' || status === 'blocked') return false;
  return purpose !== 'photo' || !(await isOnClosedBoard(db, id));
}

function canViewPrivateMedia({ ownerId, status }: Media, viewer: SessionUser | null): boolean {
  return viewer?.role === 'operator' || (viewer?.id === ownerId && status !== 'blocked');
}

/** A file that `viewer` may not see is reported as missing. */
export async function readMediaFile({ db, media }: AppContext, fileName: string, viewer: SessionUser | null) {
  const row = await db
    .selectFrom('media')
    .selectAll()
    .where('id', '=', parseFileName(fileName))
    .where('status', '<>', 'deleted')
    .executeTakeFirstOrThrow(createNotFoundError);
  const isPublic = await isPublicMedia(db, row);
  const stream = isPublic || canViewPrivateMedia(row, viewer) ? await media.read(fileName) : null;
  if (!stream) throw createNotFoundError();
  return { stream, isPublic };
}
