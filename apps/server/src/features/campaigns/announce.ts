import { isDeepStrictEqual } from 'node:util';
import { createFieldError } from '@cheerline/shared/api';
import type { Announcement } from '@cheerline/shared/api/endpoints/campaign-schemas';
import { toDayKey, type DayKey } from '@cheerline/shared/rules/calendar';
import { getCampaignStatus } from '@cheerline/shared/rules/campaigns';
import { resolveStation } from '@cheerline/shared/rules/stations';
import type { AppContext } from '../../context';
import type { Transaction } from '../../db/database';
import { attachMedia } from '../media/references';
import { recordOperatorAction } from '../operator-log/record';
import { hasVisibleDifference, publishCampaignChange } from './changes';
import {
  assertCurrentVersion,
  deleteFileIfUnused,
  lockCampaign,
  updateCampaign,
  type CampaignEdit,
} from './edits';
import type { CampaignRow } from './select-campaigns';

/** An omitted detail keeps its stored value, as long as the station or design that it describes is unchanged. */
function mergeDetails(campaign: CampaignRow, announcement: Announcement) {
  const { station, startDate, endDate, designUrl, rightsBasis } = announcement;
  const storedBooking =
    resolveStation({ station }).name === campaign.stationSign?.name ? campaign : undefined;
  const storedDesign = designUrl === campaign.designUrl ? campaign : undefined;
  const {
    stationKoreanName = storedBooking?.stationSign?.koreanName ?? '',
    stationLines = storedBooking?.stationSign?.lines,
    location = storedBooking?.location,
    licenceNote = storedDesign?.licenceNote,
  } = announcement;

  return {
    station,
    stationSign: resolveStation({ station, stationKoreanName, stationLines }),
    location: location || null,
    startDate,
    endDate,
    designUrl,
    rightsBasis,
    licenceNote: rightsBasis === 'licensed' ? (licenceNote ?? null) : null,
  };
}

function assertPossibleDates(
  campaign: CampaignRow,
  { startDate, endDate }: Announcement,
  today: DayKey,
): void {
  if (startDate === campaign.startDate && endDate === campaign.endDate) return;
  const wonDate = toDayKey(campaign.wonAt);
  if (getCampaignStatus(campaign, today) === 'done')
    throw createFieldError(409, 'endDate', 'campaignAlreadyEnded');
  if (startDate < wonDate) throw createFieldError(400, 'startDate', 'campaignStartsBeforeWin', { wonDate });
  if (endDate < today) throw createFieldError(400, 'endDate', 'campaignEndsInPast');
}

/** Returns the design's aspect ratio. The current design stays valid for an operator who did not upload it. */
async function attachDesign(
  trx: Transaction,
  campaign: CampaignRow,
  url: string | null,
  ownerId: string,
): Promise<number | null> {
  if (url === campaign.designUrl) return campaign.designAspectRatio;
  if (url === null) return null;
  const { width, height } = await attachMedia(trx, { url, ownerId, purpose: 'campaign', field: 'designUrl' });
  return width / height;
}

/** Announces a pending ad, or changes an announced one. */
export function announceCampaign(
  { db, clock }: AppContext,
  { operatorId, campaignId, ...announcement }: CampaignEdit & Announcement,
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const before = await lockCampaign(trx, campaignId);
    const details = mergeDetails(before, announcement);
    // Checked before the version, so that a retry of a committed request succeeds without a second notification.
    if (isDeepStrictEqual(before, { ...before, ...details })) return;

    const now = clock.now();
    assertCurrentVersion(before, announcement.expectedVersion);
    assertPossibleDates(before, announcement, toDayKey(now));
    const kind = before.announcedAt === null ? 'announced' : 'updated';
    const isPublic = hasVisibleDifference(before, { ...before, ...details });
    const { reason } = announcement;
    if (isPublic && kind === 'updated' && reason === null)
      throw createFieldError(409, 'reason', 'campaignReasonRequired');

    const after = await updateCampaign(trx, before, {
      ...details,
      designAspectRatio: await attachDesign(trx, before, details.designUrl, operatorId),
      isDesignWithdrawn: false,
      announcedAt: before.announcedAt ?? now,
    });
    if (before.designUrl !== null) await deleteFileIfUnused(trx, before.designUrl);
    await recordOperatorAction(trx, {
      operatorId,
      action: 'announceCampaign',
      subjectId: campaignId,
      createdAt: now,
      publicDecision: isPublic
        ? await publishCampaignChange(trx, { kind, before, after, reason, now })
        : undefined,
    });
  });
}
