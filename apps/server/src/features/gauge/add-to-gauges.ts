import { sql } from 'kysely';
import type { Transaction } from '../../db/database';
import { PREPARED } from '../../db/prepared-statements';
import type { LedgerTime } from '../points/apply-point-changes';
import { selectOpenGauges } from './open-gauges';
import {
  planContributions,
  type Contribution,
  type ContributionResult,
  type GaugeState,
  type PlannedEntry,
} from './plan-contributions';

/** Completed rounds must precede open ones, because an artist can have only one open gauge at a time. */
async function upsertGauges(trx: Transaction, gauges: GaugeState[], now: Date): Promise<void> {
  await sql`
    ${PREPARED}
    insert into gauges (id, artist_id, round, target, filled, status, opened_at, completed_at)
    select id, artist_id, round, target, filled,
      case when filled = target then 'completed' else 'open' end,
      ${now}, case when filled = target then ${now}::timestamptz end
    from unnest(
      ${gauges.map((gauge) => gauge.id)}::uuid[],
      ${gauges.map((gauge) => gauge.artistId)}::uuid[],
      ${gauges.map((gauge) => gauge.round)}::integer[],
      ${gauges.map((gauge) => gauge.target)}::integer[],
      ${gauges.map((gauge) => gauge.filled)}::integer[]
    ) as gauge(id, artist_id, round, target, filled)
    on conflict (id) do update
    set filled = excluded.filled, status = excluded.status, completed_at = excluded.completed_at
  `.execute(trx);
}

/** Inserts ledger entries together with the sums that are derived from them. */
async function insertEntries(
  trx: Transaction,
  entries: PlannedEntry[],
  { now, dayKey }: LedgerTime,
): Promise<void> {
  await sql`
    ${PREPARED}
    with entries as (
      insert into gauge_entries (gauge_id, user_id, amount, kind, day_key, created_at)
      select *, ${dayKey}, ${now} from unnest(
        ${entries.map((entry) => entry.gaugeId)}::uuid[],
        ${entries.map((entry) => entry.userId)}::uuid[],
        ${entries.map((entry) => entry.amount)}::integer[],
        ${entries.map((entry) => entry.kind)}::text[]
      )
      returning gauge_id, user_id, amount, kind, day_key
    ), day_sums as (
      insert into gauge_days (gauge_id, day_key, kind, amount)
      select gauge_id, day_key, kind, sum(amount) from entries group by gauge_id, day_key, kind
      on conflict (gauge_id, day_key, kind) do update set amount = gauge_days.amount + excluded.amount
    ), supporter_sums as (
      insert into gauge_supporters (gauge_id, user_id, amount)
      select gauge_id, user_id, sum(amount) from entries where kind = 'fan' group by gauge_id, user_id
      on conflict (user_id, gauge_id) do update set amount = gauge_supporters.amount + excluded.amount
      -- xmax is 0 for a row that the upsert inserted rather than updated.
      returning gauge_id, xmax = 0 as is_inserted
    )
    update gauges set supporter_count = supporter_count + added.count
    from (select gauge_id, count(*) from supporter_sums where is_inserted group by gauge_id) added
    where gauges.id = added.gauge_id
  `.execute(trx);
}

/** Creates one pending campaign per completed gauge, and points each artist at its new open round. */
async function recordWins(
  trx: Transaction,
  completedGauges: GaugeState[],
  { now, dayKey }: LedgerTime,
): Promise<void> {
  await sql`
    with ranks as (
      select artist_id, rank() over (order by points desc)
      from daily_fandoms
      where day_key = ${dayKey} and points > 0 and artist_id not in (select id from artists where status = 'hidden')
    ), wins as (
      insert into campaigns (gauge_id, artist_id, won_at, rank_at_win)
      select gauge_id, artist_id, ${now}, rank
      from unnest(
        ${completedGauges.map((gauge) => gauge.id)}::uuid[],
        ${completedGauges.map((gauge) => gauge.artistId)}::uuid[]
      ) with ordinality as win(gauge_id, artist_id, position)
      left join ranks using (artist_id)
      order by position
      returning artist_id
    )
    update artists set current_gauge_id = gauges.id
    from gauges
    where artists.id in (select artist_id from wins) and gauges.artist_id = artists.id and gauges.status = 'open'
  `.execute(trx);
}

/**
 * The only function that moves a gauge. It completes rounds, creates their campaigns and opens the next rounds.
 * The caller must hold the row lock of every artist in `contributions`. Results are in input order.
 */
export async function addToGauges<Source extends Contribution>(
  trx: Transaction,
  contributions: Source[],
  time: LedgerTime,
): Promise<ContributionResult<Source>[]> {
  const artistIds = [...new Set(contributions.map((contribution) => contribution.artistId))];
  const openGauges = await selectOpenGauges(trx)
    .where('artists.id', '=', sql<string>`any(${artistIds}::uuid[])`)
    .modifyEnd(PREPARED)
    .execute();

  const plan = planContributions(openGauges, contributions);
  await upsertGauges(trx, [...plan.completedGauges, ...plan.openGauges], time.now);
  await insertEntries(trx, plan.entries, time);
  if (plan.completedGauges.length > 0) await recordWins(trx, plan.completedGauges, time);
  return plan.results;
}
