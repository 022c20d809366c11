import type { Selectable } from 'kysely';
import type { AppContext } from '../../context';
import { createNotFoundError } from '../../db/not-found';
import type { Tables } from '../../db/tables';
import type { SessionUser } from '../auth/sessions';
import { parseFileName } from './file-names';

type Media = Selectable<Tables['media']>;

function isPublicMedia({ purpose, status }: Media): boolean {
  return purpose !== 'inquiry' && status !== 'blocked';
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
  const isPublic = isPublicMedia(row);
  const stream = isPublic || canViewPrivateMedia(row, viewer) ? await media.read(fileName) : null;
  if (!stream) throw createNotFoundError();
  return { stream, isPublic };
}
