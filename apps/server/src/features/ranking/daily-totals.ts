import type { DayKey } from '@cheerline/shared/rules/calendar';
import { sql } from 'kysely';
import type { Transaction } from '../../db/database';
import { PREPARED } from '../../db/prepared-statements';

interface FanFill {
  userId: string;
  artistId: string;
  amount: number;
}

/** Adds fan fills to the per-fan and per-fandom totals of `dayKey`. The caller must hold the artist locks. */
export async function addToDailyTotals(trx: Transaction, fills: FanFill[], dayKey: DayKey): Promise<void> {
  await sql`
    ${PREPARED}
    with added as (
      select user_id, artist_id, sum(amount)::bigint as amount
      from unnest(
        ${fills.map((fill) => fill.userId)}::uuid[],
        ${fills.map((fill) => fill.artistId)}::uuid[],
        ${fills.map((fill) => fill.amount)}::bigint[]
      ) as fill(user_id, artist_id, amount)
      group by user_id, artist_id
    ), fan_totals as (
      insert into daily_fan_fills (user_id, artist_id, amount, day_key)
      select user_id, artist_id, amount, ${dayKey} from added
      on conflict (day_key, user_id, artist_id) do update set amount = daily_fan_fills.amount + excluded.amount
      -- xmax is 0 for a row that the upsert inserted rather than updated.
      returning artist_id, xmax = 0 as is_inserted
    )
    insert into daily_fandoms (artist_id, day_key, points, fan_count)
    select artist_id, ${dayKey}, points, fan_count
    from (select artist_id, sum(amount) as points from added group by artist_id) point_sums
    join (select artist_id, count(*) filter (where is_inserted) as fan_count from fan_totals group by artist_id)
      fan_counts using (artist_id)
    on conflict (artist_id, day_key) do update
    set points = daily_fandoms.points + excluded.points, fan_count = daily_fandoms.fan_count + excluded.fan_count
  `.execute(trx);
}
