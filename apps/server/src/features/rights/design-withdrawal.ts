import { localize } from '@cheerline/shared/copy';
import type { Transaction } from '../../db/database';
import { lockCampaign } from '../campaigns/edits';
import { withdrawDesign } from '../campaigns/withdraw-design';
import { recordOperatorAction } from '../operator-log/record';

/** Logs one public decision for each ad that shared the file. A design that is already withdrawn is left as it is. */
export async function withdrawAndLogDesign(
  trx: Transaction,
  {
    operatorId,
    campaignId,
    reason,
    now,
  }: { operatorId: string; campaignId: string; reason: string; now: Date },
): Promise<void> {
  const { isDesignWithdrawn } = await lockCampaign(trx, campaignId);
  if (isDesignWithdrawn) return;
  const affectedCampaigns = await withdrawDesign(trx, { campaignId, reason, now });
  for (const { id, artistId, artistName: name, round } of affectedCampaigns) {
    await recordOperatorAction(trx, {
      operatorId,
      action: 'decideRightsRequest',
      subjectId: id,
      createdAt: now,
      publicDecision: {
        artistId,
        summary: localize('rights.designWithdrawnDecision', { name, round }),
        reason,
      },
    });
  }
}
