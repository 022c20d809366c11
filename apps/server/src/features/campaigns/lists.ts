import type { Campaign } from '@cheerline/shared/api/endpoints/campaign-schemas';
import type { CampaignOverview } from '@cheerline/shared/api/endpoints/campaigns';
import { dayKeySchema, type Page, type PageQuery } from '@cheerline/shared/api/schemas';
import { toDayKey } from '@cheerline/shared/rules/calendar';
import type { CampaignStatus } from '@cheerline/shared/rules/campaigns';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { decodeCursor, mapPage, paginateBySequence, toPage } from '../../db/pagination';
import { buildStatusFilter, selectCampaigns, toCampaign, type CampaignRow } from './select-campaigns';

const OVERVIEW_LIMIT_PER_STATUS = 3;

/** The ad whose start or end is nearest to today comes first. */
const DATE_ORDERS = {
  scheduled: { column: 'startDate', direction: 'asc' },
  running: { column: 'endDate', direction: 'asc' },
  done: { column: 'endDate', direction: 'desc' },
} as const;

const dateCursorSchema = z.tuple([dayKeySchema, z.int()]);

async function paginateCampaigns(
  query: ReturnType<typeof selectCampaigns>,
  page: PageQuery,
  status: CampaignStatus | undefined,
): Promise<Page<CampaignRow>> {
  if (status === undefined) return paginateBySequence(query, page, 'desc', 'campaigns.sequence');
  if (status === 'pending') return paginateBySequence(query, page, 'asc', 'campaigns.sequence');

  const { column, direction } = DATE_ORDERS[status];
  const lastSortKey = decodeCursor(page.cursor, dateCursorSchema);
  const remainingRows =
    lastSortKey === null
      ? query
      : query.where((eb) =>
          eb(
            eb.refTuple(column, 'campaigns.sequence'),
            direction === 'asc' ? '>' : '<',
            eb.tuple(...lastSortKey),
          ),
        );
  const rows = await remainingRows
    .orderBy(column, direction)
    .orderBy('campaigns.sequence', direction)
    .limit(page.limit + 1)
    .execute();
  return toPage(rows, page.limit, (row) => [row[column], row.sequence]);
}

interface CampaignFilter extends PageQuery {
  artistId?: string;
  status?: CampaignStatus;
  /** Without it, a hidden artist's ads are listed only under its own `artistId`. */
  includesHiddenArtists?: boolean;
}

export async function listCampaigns(
  { db, clock }: AppContext,
  { artistId, status, includesHiddenArtists, ...page }: CampaignFilter,
): Promise<Page<Campaign>> {
  const today = toDayKey(clock.now());
  let query = selectCampaigns(db);
  if (status !== undefined) query = query.where(buildStatusFilter(status, today));
  if (artistId !== undefined) query = query.where('campaigns.artistId', '=', artistId);
  else if (!includesHiddenArtists) query = query.where('artists.status', '=', 'active');
  return mapPage(await paginateCampaigns(query, page, status), (row) => toCampaign(row, today));
}

export async function getCampaignOverview(context: AppContext, artistId: string): Promise<CampaignOverview> {
  const [running, done, scheduled, pending] = await Promise.all([
    listCampaigns(context, { artistId, status: 'running', limit: OVERVIEW_LIMIT_PER_STATUS }),
    listCampaigns(context, { artistId, status: 'done', limit: 1 }),
    listCampaigns(context, { artistId, status: 'scheduled', limit: OVERVIEW_LIMIT_PER_STATUS }),
    listCampaigns(context, { artistId, status: 'pending', limit: OVERVIEW_LIMIT_PER_STATUS }),
  ]);
  return {
    latest: running.items.length > 0 ? running.items : done.items,
    upcoming: [...scheduled.items, ...pending.items],
    hasMoreUpcoming: scheduled.nextCursor !== null || pending.nextCursor !== null,
  };
}
