import type { DayKey } from '@cheerline/shared/rules/calendar';
import { sql } from 'kysely';
import type { Database } from '../../db/database';

/**
 * True for the `point_transactions` row that rewarded an upload, which is the first row of its photo.
 * Later rows reverse or restore that reward.
 */
export const IS_PHOTO_REWARD = sql<boolean>`(
  point_transactions.kind = 'photo' and point_transactions.id = (
    select min(same_photo.id) from point_transactions same_photo
    where same_photo.kind = 'photo' and same_photo.ref_id = point_transactions.ref_id
  )
)`;

export async function countPhotoRewards(db: Database, userId: string, dayKey: DayKey): Promise<number> {
  const { rewardCount } = await db
    .selectFrom('pointTransactions')
    .select((eb) => eb.fn.countAll<number>().as('rewardCount'))
    .where('userId', '=', userId)
    .where('dayKey', '=', dayKey)
    .where(IS_PHOTO_REWARD)
    .executeTakeFirstOrThrow();
  return rewardCount;
}
