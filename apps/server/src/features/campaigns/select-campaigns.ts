import type { Campaign } from '@cheerline/shared/api/endpoints/campaign-schemas';
import { toDayKey, type DayKey } from '@cheerline/shared/rules/calendar';
import {
  getAnnouncementDueDate,
  getCampaignStatus,
  type CampaignStatus,
} from '@cheerline/shared/rules/campaigns';
import { expressionBuilder, type InferResult } from 'kysely';
import type { Database } from '../../db/database';
import { createNotFoundError } from '../../db/not-found';
import type { Tables } from '../../db/tables';

export function selectCampaigns(db: Database) {
  return db
    .selectFrom('campaigns')
    .innerJoin('gauges', 'gauges.id', 'campaigns.gaugeId')
    .innerJoin('artists', 'artists.id', 'campaigns.artistId')
    .selectAll('campaigns')
    .select([
      'gauges.round',
      'gauges.target',
      'gauges.supporterCount',
      'gauges.openedAt',
      'artists.name as artistName',
      'artists.imageUrl as artistImageUrl',
      'artists.status as artistStatus',
    ]);
}

export type CampaignRow = InferResult<ReturnType<typeof selectCampaigns>>[number];

export function getCampaignRow(db: Database, campaignId: string): Promise<CampaignRow> {
  return selectCampaigns(db)
    .where('campaigns.id', '=', campaignId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** Selects the rows for which `getCampaignStatus` returns `status`, as an index range. */
export function buildStatusFilter(status: CampaignStatus, today: DayKey) {
  const eb = expressionBuilder<Tables, 'campaigns'>();
  return {
    pending: eb('campaigns.startDate', 'is', null),
    scheduled: eb('campaigns.startDate', '>', today),
    running: eb.and([eb('campaigns.startDate', '<=', today), eb('campaigns.endDate', '>=', today)]),
    done: eb('campaigns.endDate', '<', today),
  }[status];
}

export function toCampaign(row: CampaignRow, today: DayKey): Campaign {
  const status = getCampaignStatus(row, today);
  const dueDate = status === 'pending' ? getAnnouncementDueDate(row.requeuedAt ?? row.wonAt) : null;
  return {
    id: row.id,
    artistId: row.artistId,
    artist: {
      id: row.artistId,
      name: row.artistName,
      imageUrl: row.artistImageUrl,
      isHidden: row.artistStatus === 'hidden',
    },
    round: row.round,
    status,
    wonDate: toDayKey(row.wonAt),
    dueDate,
    isOverdue: dueDate !== null && dueDate < today,
    station: row.station,
    stationSign: row.stationSign,
    location: row.location,
    startDate: row.startDate,
    endDate: row.endDate,
    designUrl: row.designUrl,
    designAspectRatio: row.designAspectRatio,
    rightsBasis: row.rightsBasis,
    isDesignWithdrawn: row.isDesignWithdrawn,
    rankAtWin: row.rankAtWin,
    supporterCount: row.supporterCount,
  };
}
