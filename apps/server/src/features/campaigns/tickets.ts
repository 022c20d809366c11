import type { Ticket } from '@cheerline/shared/api/endpoints/campaigns';
import type { Page, PageQuery } from '@cheerline/shared/api/schemas';
import { toDayKey } from '@cheerline/shared/rules/calendar';
import type { AppContext } from '../../context';
import { mapPage, paginateBySequence } from '../../db/pagination';
import { selectCampaigns, toCampaign } from './select-campaigns';

/** A ticket is the fan's own total in a completed round, so it outlives a change of artist. */
export async function listTickets(
  { db, clock }: AppContext,
  userId: string,
  page: PageQuery,
): Promise<Page<Ticket>> {
  const today = toDayKey(clock.now());
  const query = selectCampaigns(db)
    .innerJoin('gaugeSupporters', 'gaugeSupporters.gaugeId', 'campaigns.gaugeId')
    .select('gaugeSupporters.amount')
    .where('gaugeSupporters.userId', '=', userId);
  const rows = await paginateBySequence(query, page, 'desc', 'campaigns.sequence');
  return mapPage(rows, (row) => ({ ...toCampaign(row, today), ownAmount: row.amount }));
}
