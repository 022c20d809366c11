import type { BonusCost } from '@cheerline/shared/api/endpoints/ranking';
import { RANK_BONUS_POINTS } from '@cheerline/shared/rules/bonuses';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../db/database';
import { addToGauges } from '../gauge/add-to-gauges';
import type { LedgerTime } from '../points/apply-point-changes';

type StoredCost = Omit<BonusCost, 'bonusPoints'>;

const NO_COST: StoredCost = { bonusCount: 0, adEquivalent: 0, completedRoundCount: 0 };

export function addBonusPoints<Cost extends StoredCost>(cost: Cost): Cost & BonusCost {
  return { ...cost, bonusPoints: cost.bonusCount * RANK_BONUS_POINTS };
}

/** Grants the bonus of `time.dayKey` and returns its total cost. The caller must hold the locks of `artistIds`. */
export async function grantRankBonuses(
  trx: Transaction,
  artistIds: string[],
  time: LedgerTime,
): Promise<StoredCost> {
  if (artistIds.length === 0) return NO_COST;
  const results = await addToGauges(
    trx,
    artistIds.map((artistId) => ({
      artistId,
      userId: null,
      amount: RANK_BONUS_POINTS,
      kind: 'rankBonus' as const,
    })),
    time,
  );
  const firstRounds = results.map(({ completedRounds, gauge }) => completedRounds[0] ?? gauge.round);

  const { rows } = await sql<StoredCost>`
    with costs as (
      select bonus.artist_id, count(*) as bonus_count, sum(ad_equivalent) as ad_equivalent,
        sum(completed_round_count)::integer as completed_round_count
      from unnest(${artistIds}::uuid[], ${firstRounds}::integer[]) as bonus(artist_id, first_round),
      lateral (
        select sum(amount::double precision / target) as ad_equivalent,
          count(*) filter (where status = 'completed') as completed_round_count
        from gauges join gauge_days on gauge_id = gauges.id
        where gauges.artist_id = bonus.artist_id and round >= first_round
          and day_key = ${time.dayKey} and kind = 'rankBonus'
      ) rounds
      -- The rollup adds the row for all fandoms, whose artist_id is null.
      group by rollup (bonus.artist_id)
    ), updated_totals as (
      insert into rank_bonus_totals as totals (artist_id, bonus_count, ad_equivalent, completed_round_count)
      select * from costs
      on conflict (artist_id) do update
      set bonus_count = totals.bonus_count + excluded.bonus_count,
        ad_equivalent = totals.ad_equivalent + excluded.ad_equivalent,
        completed_round_count = totals.completed_round_count + excluded.completed_round_count
    )
    select bonus_count, ad_equivalent, completed_round_count from costs where artist_id is null
  `.execute(trx);
  return rows[0]!;
}

/** Returns the cost of every rank bonus of one fandom, or of all fandoms when `artistId` is null. */
export async function getTotalBonusCost(db: Database, artistId: string | null): Promise<BonusCost> {
  const cost = await db
    .selectFrom('rankBonusTotals')
    .select(['bonusCount', 'adEquivalent', 'completedRoundCount'])
    .where('artistId', artistId === null ? 'is' : '=', artistId)
    .executeTakeFirst();
  return addBonusPoints(cost ?? NO_COST);
}
