import { ApiError } from '@cheerline/shared/api';
import type { NotNull } from 'kysely';
import type { Transaction } from '../../db/database';

/**
 * Locks an account and returns its current state. Every transaction locks users before artists;
 * the reverse order deadlocks with fills.
 */
export function lockUser(trx: Transaction, userId: string) {
  return (
    trx
      .selectFrom('users')
      .select(['id', 'points', 'birthDate', 'artistId', 'artistChangedAt', 'previousDeletionDay'])
      .where('id', '=', userId)
      .where('deleted', '=', false)
      // Plain FOR UPDATE would also block inserts that reference this row.
      .forNoKeyUpdate()
      .$narrowType<{ birthDate: NotNull }>()
      .executeTakeFirstOrThrow(() => new ApiError(401, 'unauthorized'))
  );
}

export type LockedUser = Awaited<ReturnType<typeof lockUser>>;
