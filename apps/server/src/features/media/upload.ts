import { randomUUID } from 'node:crypto';
import { ApiError } from '@cheerline/shared/api';
import { getDayEnd, toDayKey } from '@cheerline/shared/rules/calendar';
import { MAX_UPLOADS_PER_DAY } from '@cheerline/shared/rules/limits';
import { MAX_IMAGE_SIDE, type MediaPurpose } from '@cheerline/shared/rules/media';
import type { AppContext } from '../../context';
import { consumeQuota, findQuotaError, type QuotaUse } from '../auth/quotas';
import type { SessionUser } from '../auth/sessions';
import { encodeImage } from './encode-image';
import { buildFileNames, buildMediaUrl } from './file-names';

interface Upload {
  owner: Pick<SessionUser, 'id' | 'role'>;
  purpose: MediaPurpose;
  /** A file path, or the file's content. */
  source: string | Buffer;
}

/** Every use expires at midnight KST, which makes the sliding quota a daily one. */
function buildQuotaUse(ownerId: string, now: Date): QuotaUse {
  const windowMs = getDayEnd(toDayKey(now)).getTime() - now.getTime();
  return {
    quota: { name: 'upload', limit: MAX_UPLOADS_PER_DAY, windowMs },
    subject: `upload:${ownerId}`,
    now,
  };
}

/** Refuses an upload before its file is received and decoded. */
export async function authorizeUpload(
  { db, clock }: AppContext,
  user: SessionUser,
  purpose: MediaPurpose,
): Promise<void> {
  // A suspended fan appeals through an inquiry.
  if (user.suspensionReason !== null && purpose !== 'inquiry')
    throw new ApiError(403, 'accountSuspended', { reason: user.suspensionReason });
  if (user.role === 'operator') return;
  if (purpose === 'campaign') throw new ApiError(403, 'operatorOnly');

  const quotaError = await db
    .transaction()
    .execute((trx) => findQuotaError(trx, buildQuotaUse(user.id, clock.now()), 'tooManyUploads'));
  if (quotaError) throw quotaError;
}

export async function storeUpload({ db, clock, media }: AppContext, { owner, purpose, source }: Upload) {
  const { image, thumbnail, width, height } = await encodeImage(source, MAX_IMAGE_SIDE[purpose]);
  const id = randomUUID();
  const now = clock.now();

  // The row is written first, so that the cleanup job finds the files of an interrupted upload.
  await db.transaction().execute(async (trx) => {
    if (owner.role !== 'operator') await consumeQuota(trx, buildQuotaUse(owner.id, now), 'tooManyUploads');
    await trx
      .insertInto('media')
      .values({ id, ownerId: owner.id, purpose, width, height, createdAt: now })
      .execute();
  });
  const fileNames = buildFileNames(id);
  await Promise.all([media.write(fileNames.image, image), media.write(fileNames.thumbnail, thumbnail)]);
  return { url: buildMediaUrl(id), width, height };
}
