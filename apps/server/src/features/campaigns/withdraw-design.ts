import { ApiError } from '@cheerline/shared/api';
import { toDayKey } from '@cheerline/shared/rules/calendar';
import { getCampaignStatus } from '@cheerline/shared/rules/campaigns';
import type { Transaction } from '../../db/database';
import { setMediaStatus } from '../media/references';
import { publishCampaignChange } from './changes';
import { lockCampaign, NO_BOOKING, NO_DESIGN, updateCampaign } from './edits';
import { selectCampaigns, type CampaignRow } from './select-campaigns';

interface Withdrawal {
  campaignId: string;
  /** Shown to fans. */
  reason: string;
  now: Date;
}

/** Station photos show the design, so they are withdrawn with it. */
async function blockFiles(trx: Transaction, { id, designUrl }: CampaignRow): Promise<void> {
  const photos = await trx
    .deleteFrom('stationPhotos')
    .where('campaignId', '=', id)
    .returning('url')
    .execute();
  const urls = [designUrl, ...photos.map((photo) => photo.url)].filter((url) => url !== null);
  await setMediaStatus(trx, urls, 'blocked');
}

/**
 * Stops serving a design, removes it from every ad that uses the same file, and notifies the fans.
 * An ad that has not ended returns to pending and stays owed. Returns the affected ads, for the operator log.
 */
export async function withdrawDesign(
  trx: Transaction,
  { campaignId, reason, now }: Withdrawal,
): Promise<CampaignRow[]> {
  const campaign = await lockCampaign(trx, campaignId);
  if (campaign.rightsBasis === null) throw new ApiError(409, 'campaignHasNoDesign');
  const affectedCampaigns =
    campaign.designUrl === null
      ? [campaign]
      : await selectCampaigns(trx).where('designUrl', '=', campaign.designUrl).execute();

  for (const before of affectedCampaigns) {
    const isStillOwed = getCampaignStatus(before, toDayKey(now)) !== 'done';
    await blockFiles(trx, before);
    const after = await updateCampaign(trx, before, {
      ...NO_DESIGN,
      isDesignWithdrawn: true,
      ...(isStillOwed && { ...NO_BOOKING, requeuedAt: now }),
    });
    await publishCampaignChange(trx, { kind: 'designWithdrawn', before, after, reason, now });
  }
  return affectedCampaigns;
}
