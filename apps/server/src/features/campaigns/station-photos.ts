import { ApiError, createFieldError } from '@cheerline/shared/api';
import { toDayKey } from '@cheerline/shared/rules/calendar';
import { getCampaignStatus, MAX_STATION_PHOTOS } from '@cheerline/shared/rules/campaigns';
import type { AppContext } from '../../context';
import { attachMedia } from '../media/references';
import { recordOperatorAction } from '../operator-log/record';
import { deleteFileIfUnused, lockCampaign, type CampaignEdit } from './edits';

/** A URL that the ad already has is skipped, so a retry adds nothing. */
export function addStationPhotos(
  { db, clock }: AppContext,
  { operatorId, campaignId, urls }: CampaignEdit & { urls: string[] },
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const campaign = await lockCampaign(trx, campaignId);
    const createdAt = clock.now();
    const status = getCampaignStatus(campaign, toDayKey(createdAt));
    if (status === 'pending' || status === 'scheduled') throw new ApiError(409, 'campaignNotStarted');

    const photos = await trx
      .selectFrom('stationPhotos')
      .select('url')
      .where('campaignId', '=', campaignId)
      .execute();
    const newUrls = [...new Set(urls)].filter((url) => photos.every((photo) => photo.url !== url));
    if (newUrls.length === 0) return;
    if (photos.length + newUrls.length > MAX_STATION_PHOTOS)
      throw createFieldError(409, 'urls', 'tooManyStationPhotos', { max: MAX_STATION_PHOTOS });

    for (const url of newUrls) {
      await attachMedia(trx, { url, ownerId: operatorId, purpose: 'campaign', field: 'urls' });
      await trx.insertInto('stationPhotos').values({ campaignId, url, createdAt }).execute();
    }
    await recordOperatorAction(trx, {
      operatorId,
      action: 'addStationPhotos',
      subjectId: campaignId,
      createdAt,
    });
  });
}

export function removeStationPhoto(
  { db, clock }: AppContext,
  { operatorId, campaignId, photoId }: CampaignEdit & { photoId: string },
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await lockCampaign(trx, campaignId);
    const photo = await trx
      .deleteFrom('stationPhotos')
      .where('id', '=', photoId)
      .where('campaignId', '=', campaignId)
      .returning('url')
      .executeTakeFirst();
    if (!photo) return;
    await deleteFileIfUnused(trx, photo.url);
    await recordOperatorAction(trx, {
      operatorId,
      action: 'removeStationPhoto',
      subjectId: campaignId,
      createdAt: clock.now(),
    });
  });
}
