import type { CampaignDetail, OperatorCampaign } from '@cheerline/shared/api/endpoints/campaign-schemas';
import { countDaysBetween, toDayKey } from '@cheerline/shared/rules/calendar';
import type { AppContext } from '../../context';
import type { Database } from '../../db/database';
import { getBreakdown } from '../rounds/breakdown';
import { getSupporterAmount } from '../rounds/supporters';
import { getCampaignRow, toCampaign, type CampaignRow } from './select-campaigns';

async function getQueuePosition(db: Database, sequence: number): Promise<number> {
  const { count } = await db
    .selectFrom('campaigns')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('startDate', 'is', null)
    .where('sequence', '<=', sequence)
    .executeTakeFirstOrThrow();
  return count;
}

async function listStationPhotos(db: Database, campaignId: string): Promise<CampaignDetail['photos']> {
  const rows = await db
    .selectFrom('stationPhotos')
    .select(['id', 'url', 'createdAt'])
    .where('campaignId', '=', campaignId)
    .orderBy('sequence')
    .execute();
  return rows.map(({ createdAt, ...photo }) => ({ ...photo, addedDate: toDayKey(createdAt) }));
}

async function listChanges(db: Database, campaignId: string): Promise<CampaignDetail['changes']> {
  const rows = await db
    .selectFrom('campaignChanges')
    .select(['version', 'kind', 'summary', 'reason', 'createdAt'])
    .where('campaignId', '=', campaignId)
    .orderBy('version', 'desc')
    .execute();
  return rows.map(({ createdAt, ...change }) => ({ ...change, date: toDayKey(createdAt) }));
}

async function loadDetail(
  { db, clock }: AppContext,
  row: CampaignRow,
  viewerId: string | null,
): Promise<CampaignDetail> {
  const campaign = toCampaign(row, toDayKey(clock.now()));
  return {
    ...campaign,
    queuePosition: campaign.status === 'pending' ? await getQueuePosition(db, row.sequence) : null,
    announcedDate: row.announcedAt && toDayKey(row.announcedAt),
    target: row.target,
    roundDayCount: countDaysBetween(toDayKey(row.openedAt), campaign.wonDate) + 1,
    ownAmount: viewerId === null ? null : (await getSupporterAmount(db, row.gaugeId, viewerId)) || null,
    amounts: (await getBreakdown(db, row.gaugeId)).amounts,
    photos: await listStationPhotos(db, row.id),
    changes: await listChanges(db, row.id),
  };
}

export async function getCampaign(
  context: AppContext,
  campaignId: string,
  viewerId: string | null,
): Promise<CampaignDetail> {
  return loadDetail(context, await getCampaignRow(context.db, campaignId), viewerId);
}

export async function getOperatorCampaign(
  context: AppContext,
  campaignId: string,
): Promise<OperatorCampaign> {
  const row = await getCampaignRow(context.db, campaignId);
  return { ...(await loadDetail(context, row, null)), version: row.version, licenceNote: row.licenceNote };
}
