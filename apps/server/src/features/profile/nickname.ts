import { createFieldError } from '@cheerline/shared/api';
import { foldCaseAndWidth } from '@cheerline/shared/rules/text';
import type { Transaction } from '../../db/database';
import { lockSubject } from '../../db/advisory-lock';

/**
 * Checks that `nickname` is available, holds it until `trx` ends, and returns its `users` columns.
 * `ownerId` may already hold it.
 */
export async function reserveNickname(trx: Transaction, nickname: string, ownerId?: string) {
  const nicknameKey = foldCaseAndWidth(nickname);
  await lockSubject(trx, `nickname:${nicknameKey}`);
  const holder = await trx
    .selectFrom('users')
    .select('id')
    .where('nicknameKey', '=', nicknameKey)
    .executeTakeFirst();
  if (holder && holder.id !== ownerId) throw createFieldError(409, 'nickname', 'nicknameTaken');
  return { nickname, nicknameKey };
}
