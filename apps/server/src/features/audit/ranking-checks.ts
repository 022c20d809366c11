import {
  NEW_FAN_BONUS_POINTS,
  NEW_FAN_BONUS_THRESHOLD,
  RANK_BONUS_POINTS,
} from '@cheerline/shared/rules/bonuses';
import type { GaugeEntryKind } from '@cheerline/shared/rules/gauge';
import { sql } from 'kysely';
import type { AuditCheck } from './check';

function selectEntriesOfKind(kind: GaugeEntryKind) {
  return sql`(
    select artist_id, day_key, user_id, amount from gauge_entries join gauges on gauges.id = gauge_id
    where kind = ${kind}
  ) entries`;
}

function sumEntriesByDay(kind: GaugeEntryKind) {
  return sql`select artist_id, day_key, sum(amount) from ${selectEntriesOfKind(kind)} group by artist_id, day_key`;
}

const FANDOM_DAY_KEY = ['artist_id', 'day_key'];

/** The rules are restated in SQL on purpose, so that the audit does not depend on the code that it checks. */
export const RANKING_CHECKS: AuditCheck[] = [
  {
    name: 'Daily fan total',
    keyColumns: ['user_id', ...FANDOM_DAY_KEY],
    stored: sql`select user_id, artist_id, day_key, amount from daily_fan_fills`,
    expected: sql`
      select user_id, artist_id, day_key, sum(amount) from ${selectEntriesOfKind('fan')}
      group by user_id, artist_id, day_key`,
  },
  {
    name: 'Daily fandom total',
    keyColumns: FANDOM_DAY_KEY,
    stored: sql`select artist_id, day_key, points from daily_fandoms`,
    expected: sumEntriesByDay('fan'),
  },
  {
    name: 'Daily fan count',
    keyColumns: FANDOM_DAY_KEY,
    stored: sql`select artist_id, day_key, fan_count from daily_fandoms`,
    expected: sql`
      select artist_id, day_key, count(distinct user_id) from ${selectEntriesOfKind('fan')}
      group by artist_id, day_key`,
  },
  {
    name: 'Rank',
    keyColumns: FANDOM_DAY_KEY,
    stored: sql`select artist_id, day_key, rank from daily_fandoms`,
    // An artist that was hidden at the close has points but no rank.
    expected: sql`
      select artist_id, day_key, rank() over (partition by day_key order by points desc)
      from daily_fandoms join closed_days using (day_key) where rank is not null`,
  },
  {
    name: 'Closed day total',
    keyColumns: ['day_key'],
    stored: sql`select day_key, fan_points from closed_days`,
    expected: sql`select day_key, sum(points) from daily_fandoms where rank is not null group by day_key`,
  },
  {
    name: 'Rank bonus',
    keyColumns: FANDOM_DAY_KEY,
    stored: sumEntriesByDay('rankBonus'),
    expected: sql`
      select today.artist_id, today.day_key, ${RANK_BONUS_POINTS}::integer
      from daily_fandoms today
      join closed_days using (day_key)
      join daily_fandoms yesterday on yesterday.artist_id = today.artist_id and yesterday.day_key = today.day_key - 1
      where today.rank < yesterday.rank and today.fan_count >= minimum_fan_count and today.points >= minimum_points`,
  },
  {
    name: 'Rank bonus flag',
    keyColumns: FANDOM_DAY_KEY,
    stored: sql`select artist_id, day_key, ${RANK_BONUS_POINTS}::integer from daily_fandoms where rank_bonus_given`,
    expected: sumEntriesByDay('rankBonus'),
  },
  {
    name: 'Rank bonus total',
    keyColumns: ['artist_id'],
    stored: sql`
      select artist_id, bonus_count * ${RANK_BONUS_POINTS}::bigint from rank_bonus_totals where artist_id is not null`,
    expected: sql`select artist_id, sum(amount) from ${selectEntriesOfKind('rankBonus')} group by artist_id`,
  },
  {
    name: 'New-fan bonus',
    keyColumns: FANDOM_DAY_KEY,
    stored: sumEntriesByDay('newFanBonus'),
    expected: sql`
      select artist_id, day_key, ${NEW_FAN_BONUS_POINTS}::integer from daily_fandoms
      where new_fans >= ${NEW_FAN_BONUS_THRESHOLD}`,
  },
];
