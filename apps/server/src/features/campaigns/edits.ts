import { ApiError } from '@cheerline/shared/api';
import type { Updateable } from 'kysely';
import { lockSubject } from '../../db/advisory-lock';
import type { Transaction } from '../../db/database';
import type { Tables } from '../../db/tables';
import { setMediaStatus } from '../media/references';
import { getCampaignRow, type CampaignRow } from './select-campaigns';

export interface CampaignEdit {
  operatorId: string;
  campaignId: string;
}

export const NO_DESIGN = { designUrl: null, designAspectRatio: null, rightsBasis: null, licenceNote: null };
export const NO_BOOKING = {
  station: null,
  stationSign: null,
  location: null,
  startDate: null,
  endDate: null,
  announcedAt: null,
};

/** Campaigns can share a file, so all edits take one lock. Fills only insert campaigns, and never wait for it. */
export async function lockCampaign(trx: Transaction, campaignId: string): Promise<CampaignRow> {
  await lockSubject(trx, 'campaignEdits');
  return getCampaignRow(trx, campaignId);
}

export function assertCurrentVersion(campaign: CampaignRow, expectedVersion: number | undefined): void {
  if (expectedVersion !== undefined && expectedVersion !== campaign.version)
    throw new ApiError(409, 'campaignVersionConflict', { version: campaign.version });
}

export async function deleteFileIfUnused(trx: Transaction, url: string): Promise<void> {
  const reference = await trx
    .selectFrom('campaigns')
    .select('id')
    .where('designUrl', '=', url)
    .unionAll(trx.selectFrom('stationPhotos').select('id').where('url', '=', url))
    .executeTakeFirst();
  if (!reference) await setMediaStatus(trx, [url], 'deleted');
}

/** Writes `columns` as the next version of a locked campaign, and returns that version. */
export async function updateCampaign(
  trx: Transaction,
  { id, version }: CampaignRow,
  columns: Updateable<Tables['campaigns']>,
): Promise<CampaignRow> {
  await trx
    .updateTable('campaigns')
    .set({ ...columns, version: version + 1 })
    .where('id', '=', id)
    .execute();
  return getCampaignRow(trx, id);
}
