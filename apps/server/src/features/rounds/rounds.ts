import { roundNumberSchema, type Round, type RoundSummary } from '@cheerline/shared/api/endpoints/rounds';
import type { Page, PageQuery } from '@cheerline/shared/api/schemas';
import { toDayKey } from '@cheerline/shared/rules/calendar';
import type { InferResult } from 'kysely';
import type { Database } from '../../db/database';
import { createNotFoundError } from '../../db/not-found';
import { decodeCursor, toPage } from '../../db/pagination';
import { getBreakdown } from './breakdown';
import { getSupporterAmount, listTopSupporters } from './supporters';

function selectRounds(db: Database, artistId: string) {
  return db
    .selectFrom('gauges')
    .leftJoin('campaigns', 'campaigns.gaugeId', 'gauges.id')
    .selectAll('gauges')
    .select('campaigns.id as campaignId')
    .where('gauges.artistId', '=', artistId);
}

type RoundRow = InferResult<ReturnType<typeof selectRounds>>[number];

function toRoundSummary({ openedAt, completedAt, ...row }: RoundRow): RoundSummary {
  return { ...row, openedOn: toDayKey(openedAt), completedOn: completedAt && toDayKey(completedAt) };
}

export async function listRounds(
  db: Database,
  artistId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<RoundSummary>> {
  const lastRound = decodeCursor(cursor, roundNumberSchema);
  let query = selectRounds(db, artistId)
    .orderBy('gauges.round', 'desc')
    .limit(limit + 1);
  if (lastRound !== null) query = query.where('gauges.round', '<', lastRound);

  const rows = await query.execute();
  // Every artist has an open round, so an empty first page means an unknown `artistId`.
  if (rows.length === 0 && lastRound === null) throw createNotFoundError();
  return toPage(rows.map(toRoundSummary), limit, (summary) => summary.round);
}

/** `viewerId` is null for a signed-out viewer, who gets no fan's name. */
export function getRound(
  db: Database,
  { artistId, round }: { artistId: string; round: number },
  viewerId: string | null,
): Promise<Round> {
  // One snapshot, so that the parts add up to `filled` while other fills commit.
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (trx) => {
      const row = await selectRounds(trx, artistId)
        .where('gauges.round', '=', round)
        .executeTakeFirstOrThrow(createNotFoundError);
      return {
        ...toRoundSummary(row),
        ...(await getBreakdown(trx, row.id)),
        topSupporters: viewerId === null ? null : await listTopSupporters(trx, row.id, viewerId),
        ownAmount: viewerId === null ? null : await getSupporterAmount(trx, row.id, viewerId),
      };
    });
}
