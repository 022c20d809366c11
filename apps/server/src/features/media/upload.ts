import { randomUUID } from 'node:crypto';
import { toDayKey } from '@cheerline/shared/rules/calendar';
import { MAX_UPLOADS_PER_DAY } from '@cheerline/shared/rules/limits';
import { MAX_IMAGE_SIDE, type MediaPurpose } from '@cheerline/shared/rules/media';
import { millisecondsInDay } from 'date-fns/constants';
import type { AppContext } from '../../context';
import { consumeQuota } from '../auth/quotas';
import type { SessionUser } from '../auth/sessions';
import { encodeImage } from './encode-image';
import { buildFileNames, buildMediaUrl } from './file-names';

const UPLOAD_QUOTA = { name: 'upload', limit: MAX_UPLOADS_PER_DAY, windowMs: millisecondsInDay };

interface Upload {
  owner: Pick<SessionUser, 'id' | 'role'>;
  purpose: MediaPurpose;
  /** A file path, or the file's content. */
  source: string | Buffer;
}

export async function storeUpload({ db, clock, media }: AppContext, { owner, purpose, source }: Upload) {
  const { image, thumbnail, width, height } = await encodeImage(source, MAX_IMAGE_SIDE[purpose]);
  const id = randomUUID();
  const now = clock.now();

  // The row is written first, so that the cleanup job finds the files of an interrupted upload.
  await db.transaction().execute(async (trx) => {
    if (owner.role !== 'operator') {
      await consumeQuota(
        trx,
        { quota: UPLOAD_QUOTA, subject: `${owner.id}:${toDayKey(now)}`, now },
        'tooManyUploads',
      );
    }
    await trx
      .insertInto('media')
      .values({ id, ownerId: owner.id, purpose, width, height, createdAt: now })
      .execute();
  });
  const fileNames = buildFileNames(id);
  await Promise.all([media.write(fileNames.image, image), media.write(fileNames.thumbnail, thumbnail)]);
  return { url: buildMediaUrl(id), width, height };
}
