import type { PointTransaction } from '@cheerline/shared/api/endpoints/points';
import type { Page, PageQuery } from '@cheerline/shared/api/schemas';
import type { PointTransactionKind } from '@cheerline/shared/rules/points';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { mapPage, paginateBySequence } from '../../db/pagination';

/**
 * True for the `point_transactions` row that rewarded an upload, which is the first row of its photo.
 * Later rows reverse or restore that reward.
 */
const IS_PHOTO_REWARD = sql<boolean>`(
  point_transactions.kind = 'photo' and point_transactions.id = (
    select min(same_photo.id) from point_transactions same_photo
    where same_photo.kind = 'photo' and same_photo.ref_id = point_transactions.ref_id
  )
)`;

function getReason(row: {
  kind: PointTransactionKind;
  delta: number;
  isPhotoReward: boolean;
}): PointTransaction['reason'] {
  if (row.kind !== 'photo' || row.isPhotoReward) return row.kind;
  return row.delta < 0 ? 'photoReversal' : 'photoRestoration';
}

export async function listPointTransactions(
  db: Database,
  userId: string,
  page: PageQuery,
): Promise<Page<PointTransaction>> {
  const query = db
    .selectFrom('pointTransactions')
    .select((eb) => [
      'id as sequence',
      'kind',
      'delta',
      'balanceAfter',
      'refId',
      'dayKey',
      'createdAt',
      IS_PHOTO_REWARD.as('isPhotoReward'),
      eb.selectFrom('artists').select('name').whereRef('artists.id', '=', 'refId').as('artistName'),
    ])
    .where('userId', '=', userId);

  return mapPage(await paginateBySequence(query, page, 'desc', 'id'), (row) => ({
    ...row,
    id: String(row.sequence),
    reason: getReason(row),
    createdAt: row.createdAt.toISOString(),
  }));
}
