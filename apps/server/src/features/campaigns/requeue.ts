import type { AppContext } from '../../context';
import { recordOperatorAction } from '../operator-log/record';
import { publishCampaignChange } from './changes';
import {
  assertCurrentVersion,
  deleteFileIfUnused,
  lockCampaign,
  NO_BOOKING,
  NO_DESIGN,
  updateCampaign,
  type CampaignEdit,
} from './edits';

interface RequeueRequest extends CampaignEdit {
  reason: string;
  expectedVersion?: number;
}

/** Returns a refused or pulled ad to pending. It keeps its `sequence`, and so goes ahead of later wins. */
export function requeueCampaign(
  { db, clock }: AppContext,
  { operatorId, campaignId, reason, expectedVersion }: RequeueRequest,
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const before = await lockCampaign(trx, campaignId);
    if (before.announcedAt === null) return;
    assertCurrentVersion(before, expectedVersion);

    const now = clock.now();
    const after = await updateCampaign(trx, before, { ...NO_BOOKING, ...NO_DESIGN, requeuedAt: now });
    if (before.designUrl !== null) await deleteFileIfUnused(trx, before.designUrl);
    await recordOperatorAction(trx, {
      operatorId,
      action: 'requeueCampaign',
      subjectId: campaignId,
      createdAt: now,
      publicDecision: await publishCampaignChange(trx, { kind: 'requeued', before, after, reason, now }),
    });
  });
}
