import type { Transaction } from '../../db/database';

/** Locks accounts in id order, which prevents deadlocks, and returns those that are not deleted. */
export function lockUsers(trx: Transaction, userIds: string[]) {
  return trx
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIds)
    .where('deleted', '=', false)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
