import type { UnseenWin } from '@cheerline/shared/api/endpoints/campaigns';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { getCampaignRow } from './select-campaigns';

/**
 * A fan shares in the wins of the current fandom since joining it, and in every round that the fan filled.
 * Returns the newest unseen win, counted together with the same fandom's earlier ones. Rounds that the fan
 * filled take precedence, so that a later round never hides a supporter ticket.
 */
export async function findUnseenWin(db: Database, userId: string): Promise<UnseenWin | null> {
  const { rows } = await sql<UnseenWin>`
    with wins as (
      select campaigns.id, campaigns.artist_id, campaigns.sequence, gauge_id
      from users join campaigns using (artist_id)
      where users.id = ${userId} and campaigns.won_at >= greatest(users.artist_changed_at, users.created_at)
        and campaigns.sequence > coalesce(
          (select campaign_sequence from seen_wins where user_id = users.id and artist_id = users.artist_id), 0
        )
      union
      select campaigns.id, campaigns.artist_id, campaigns.sequence, gauge_id
      from gauge_supporters
      join campaigns using (gauge_id)
      left join seen_wins on seen_wins.user_id = gauge_supporters.user_id and seen_wins.artist_id = campaigns.artist_id
      where gauge_supporters.user_id = ${userId} and campaigns.sequence > coalesce(campaign_sequence, 0)
    )
    select id as campaign_id, count(*) over (partition by artist_id order by sequence) as win_count
    from wins
    order by exists (select from gauge_supporters where user_id = ${userId} and gauge_id = wins.gauge_id) desc,
      sequence desc
    limit 1
  `.execute(db);
  return rows[0] ?? null;
}

/** The marker is per artist, because only one artist's wins are certain to commit in `sequence` order. */
export async function markWinSeen(db: Database, userId: string, campaignId: string): Promise<void> {
  const { artistId, sequence: campaignSequence } = await getCampaignRow(db, campaignId);
  await db
    .insertInto('seenWins')
    .values({ userId, artistId, campaignSequence })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'artistId'])
        .doUpdateSet({ campaignSequence })
        .where('seenWins.campaignSequence', '<', campaignSequence),
    )
    .execute();
}
