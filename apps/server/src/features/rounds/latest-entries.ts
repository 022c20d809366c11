import type { GaugeEntry } from '@cheerline/shared/api/endpoints/rounds';
import type { Database } from '../../db/database';
import { selectSupporter } from './supporters';

const LATEST_ENTRY_COUNT = 5;

/** Reaches back into completed rounds, so that the list does not empty when a round opens. */
export async function listLatestEntries(
  db: Database,
  artistId: string,
  viewerId: string,
): Promise<GaugeEntry[]> {
  const recentRounds = db
    .selectFrom('gauges')
    .select(['id', 'round'])
    .where('artistId', '=', artistId)
    .orderBy('round', 'desc')
    // Only the open round can have no entry.
    .limit(LATEST_ENTRY_COUNT + 1);

  const rows = await db
    .selectFrom(recentRounds.as('rounds'))
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('gaugeEntries')
        .selectAll()
        .whereRef('gaugeId', '=', 'rounds.id')
        .orderBy('gaugeEntries.id', 'desc')
        .limit(LATEST_ENTRY_COUNT)
        .as('entries'),
    )
    .select([
      'entries.id',
      'round',
      'kind',
      'amount',
      'userId',
      'createdAt',
      selectSupporter('entries.userId', viewerId),
    ])
    .orderBy('entries.id', 'desc')
    .limit(LATEST_ENTRY_COUNT)
    .execute();

  return rows.map(({ id, userId, createdAt, ...entry }) => ({
    ...entry,
    id: String(id),
    isOwn: userId === viewerId,
    createdAt: createdAt.toISOString(),
  }));
}
