import type { DayKey } from '@cheerline/shared/rules/calendar';
import type { PointTransactionKind } from '@cheerline/shared/rules/points';
import { sql } from 'kysely';
import type { Transaction } from '../../db/database';
import { PREPARED } from '../../db/prepared-statements';

export interface PointChange {
  userId: string;
  delta: number;
  kind: PointTransactionKind;
  refId?: string;
}

/** The instant of a ledger write, and the KST day that it counts toward. */
export interface LedgerTime {
  now: Date;
  dayKey: DayKey;
}

/** The only function that changes balances. The caller must hold the row lock of every user in `changes`. */
export async function applyPointChanges(
  trx: Transaction,
  changes: PointChange[],
  { now, dayKey }: LedgerTime,
): Promise<void> {
  await sql`
    ${PREPARED}
    with changes as (
      select * from unnest(
        ${changes.map((change) => change.userId)}::uuid[],
        ${changes.map((change) => change.delta)}::bigint[],
        ${changes.map((change) => change.kind)}::text[],
        ${changes.map((change) => change.refId ?? null)}::uuid[]
      ) with ordinality as change(user_id, delta, kind, ref_id, position)
    ), updated_users as (
      update users set points = points + totals.delta
      from (select user_id, sum(delta)::bigint as delta from changes group by user_id) totals
      where users.id = totals.user_id
      returning totals.user_id, users.points - totals.delta as opening_balance
    )
    insert into point_transactions (user_id, delta, balance_after, kind, ref_id, day_key, created_at)
    select user_id, delta, opening_balance + sum(delta) over (partition by user_id order by position),
      kind, ref_id, ${dayKey}, ${now}
    from changes join updated_users using (user_id)
    order by position
  `.execute(trx);
}
