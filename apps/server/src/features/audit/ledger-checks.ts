import { sql } from 'kysely';
import type { AuditCheck } from './check';

export const LEDGER_CHECKS: AuditCheck[] = [
  {
    name: 'Balance',
    keyColumns: ['user_id'],
    stored: sql`select id, points from users`,
    expected: sql`select user_id, sum(delta) from point_transactions group by user_id`,
  },
  {
    name: 'Running balance',
    keyColumns: ['transaction_id'],
    stored: sql`select id, balance_after from point_transactions`,
    expected: sql`
      select id, delta + coalesce(lag(balance_after) over (partition by user_id order by id), 0)
      from point_transactions`,
  },
  {
    name: 'Points credited to gauges',
    keyColumns: ['user_id', 'artist_id', 'day_key'],
    stored: sql`
      select user_id, artist_id, day_key, sum(amount) from gauge_entries join gauges on gauges.id = gauge_id
      where kind = 'fan' group by user_id, artist_id, day_key`,
    expected: sql`
      select user_id, ref_id, day_key, -sum(delta) from point_transactions
      where kind = 'fill' group by user_id, ref_id, day_key`,
  },
  {
    name: 'Points on fill receipts',
    keyColumns: ['user_id'],
    stored: sql`select user_id, sum((receipt ->> 'amount')::bigint) from fills group by user_id`,
    expected: sql`select user_id, -sum(delta) from point_transactions where kind = 'fill' group by user_id`,
  },
  {
    name: 'Gauge total',
    keyColumns: ['gauge_id'],
    stored: sql`select id, filled from gauges`,
    expected: sql`select gauge_id, sum(amount) from gauge_entries group by gauge_id`,
  },
  {
    name: 'Gauge total by day',
    keyColumns: ['gauge_id', 'day_key', 'kind'],
    stored: sql`select gauge_id, day_key, kind, amount from gauge_days`,
    expected: sql`select gauge_id, day_key, kind, sum(amount) from gauge_entries group by gauge_id, day_key, kind`,
  },
  {
    name: 'Gauge total by supporter',
    keyColumns: ['gauge_id', 'user_id'],
    stored: sql`select gauge_id, user_id, amount from gauge_supporters`,
    expected: sql`select gauge_id, user_id, sum(amount) from gauge_entries where kind = 'fan' group by gauge_id, user_id`,
  },
  {
    name: 'Supporter count',
    keyColumns: ['gauge_id'],
    stored: sql`select id, supporter_count from gauges`,
    expected: sql`select gauge_id, count(distinct user_id) from gauge_entries group by gauge_id`,
  },
  {
    name: 'Open round',
    keyColumns: ['artist_id'],
    stored: sql`select artists.id, round from artists join gauges on gauges.id = current_gauge_id`,
    expected: sql`select artist_id, 1 + count(*) filter (where status = 'completed') from gauges group by artist_id`,
  },
  {
    name: 'Campaign count',
    keyColumns: ['gauge_id'],
    stored: sql`select gauge_id, count(*) from campaigns group by gauge_id`,
    expected: sql`select id, 1 from gauges where status = 'completed'`,
  },
];
