import { createFieldError } from '@cheerline/shared/api';
import { findReservedWord, toNameKey } from '@cheerline/shared/rules/impersonation';
import { foldCaseAndWidth } from '@cheerline/shared/rules/text';
import type { Transaction } from '../../db/database';
import { lockSubject } from '../../db/advisory-lock';

/** Hidden artists are included: an artist who asked to be removed is still protected from impersonation. */
async function rejectImpersonation(trx: Transaction, nickname: string): Promise<void> {
  const word = findReservedWord(nickname);
  if (word !== null) throw createFieldError(400, 'nickname', 'nicknameReservedWord', { word });

  const artist = await trx
    .selectFrom('artists')
    .select('id')
    .where((eb) => eb('nameKeys', '@>', eb.val([toNameKey(nickname)])))
    .executeTakeFirst();
  if (artist) throw createFieldError(400, 'nickname', 'nicknameIsArtistName');
}

/**
 * Checks that `nickname` is allowed and available, holds it until `trx` ends, and returns its `users` columns.
 * `ownerId` may already hold it.
 */
export async function reserveNickname(trx: Transaction, nickname: string, ownerId?: string) {
  await rejectImpersonation(trx, nickname);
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
