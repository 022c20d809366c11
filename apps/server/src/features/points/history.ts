import type { PointTransaction } from '@cheerline/shared/api/endpoints/points';
import type { Page, PageQuery } from '@cheerline/shared/api/schemas';
import type { PointTransactionKind } from '@cheerline/shared/rules/points';
import type { Database } from '../../db/database';
import { mapPage, paginateBySequence } from '../../db/pagination';
import { IS_PHOTO_REWARD } from './photo-transactions';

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
