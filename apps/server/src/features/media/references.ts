import { createFieldError } from '@cheerline/shared/api';
import type { MediaPurpose } from '@cheerline/shared/rules/media';
import { sql } from 'kysely';
import type { Transaction } from '../../db/database';
import type { MediaStatus } from '../../db/tables/media';
import { parseMediaUrl } from './file-names';

interface MediaReference {
  url: string;
  ownerId: string;
  purpose: MediaPurpose;
  /** The request field that a refusal names. */
  field: string;
}

/** Marks an upload as in use. Accepts only the caller's own upload for `purpose`; repeating the call is allowed. */
export function attachMedia(trx: Transaction, { url, ownerId, purpose, field }: MediaReference) {
  return trx
    .updateTable('media')
    .set({ status: 'attached' })
    .where('id', '=', parseMediaUrl(url))
    .where('ownerId', '=', ownerId)
    .where('purpose', '=', purpose)
    .where('status', 'in', ['uploaded', 'attached'])
    .returning(['id', 'width', 'height'])
    .executeTakeFirstOrThrow(() => createFieldError(400, field, 'uploadNotFound'));
}

/** Blocks, restores or deletes attached media. Deletion is final. */
export async function setMediaStatus(
  trx: Transaction,
  urls: string[],
  status: Exclude<MediaStatus, 'uploaded'>,
): Promise<void> {
  await trx
    .updateTable('media')
    .set({ status })
    .where('id', '=', sql<string>`any(${urls.map(parseMediaUrl)}::uuid[])`)
    .where('status', '<>', 'deleted')
    .execute();
}
