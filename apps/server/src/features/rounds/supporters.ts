import type { Supporter, TopSupporter } from '@cheerline/shared/api/endpoints/rounds';
import { sql } from 'kysely';
import type { Database } from '../../db/database';

const TOP_SUPPORTER_COUNT = 10;

/** Selects the fan in `userIdColumn`, or null when `viewerId` must not see them; even an id would identify them. */
export function selectSupporter(userIdColumn: string, viewerId: string) {
  return sql<Supporter>`(
    select json_build_object('id', id, 'nickname', nickname, 'photoUrl', photo_url) from users
    where users.id = ${sql.ref(userIdColumn)} and not is_anonymous and not deleted and not exists (
      select from user_blocks where user_blocks.user_id = ${viewerId} and blocked_user_id = users.id
    )
  )`.as('supporter');
}

/** Equal amounts share a rank. */
export async function listTopSupporters(
  db: Database,
  gaugeId: string,
  viewerId: string,
): Promise<TopSupporter[]> {
  const rows = await db
    .selectFrom('gaugeSupporters')
    .select(['userId', 'amount', selectSupporter('gaugeSupporters.userId', viewerId)])
    .where('gaugeId', '=', gaugeId)
    .orderBy('amount', 'desc')
    .orderBy('userId')
    .limit(TOP_SUPPORTER_COUNT)
    .execute();
  return rows.map(({ userId, amount, supporter }) => ({
    rank: 1 + rows.findIndex((row) => row.amount === amount),
    amount,
    supporter,
    isOwn: userId === viewerId,
  }));
}

export async function getSupporterAmount(db: Database, gaugeId: string, userId: string): Promise<number> {
  const row = await db
    .selectFrom('gaugeSupporters')
    .select('amount')
    .where('userId', '=', userId)
    .where('gaugeId', '=', gaugeId)
    .executeTakeFirst();
  return row?.amount ?? 0;
}
