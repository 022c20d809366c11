import { canonicalizeEmail } from '@cheerline/shared/rules/accounts';
import type { NotNull } from 'kysely';
import type { Database } from '../../db/database';

/** Returns false when no account has `email`. Compares addresses, as the ops command has no secret to hash with. */
export async function setRoleByEmail(
  db: Database,
  email: string,
  role: 'fan' | 'operator',
): Promise<boolean> {
  const canonicalEmail = canonicalizeEmail(email);
  // Every spelling of a mailbox starts with the same character.
  const candidates = await db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('email', '^@', canonicalEmail.charAt(0))
    .$narrowType<{ email: NotNull }>()
    .execute();
  const account = candidates.find((candidate) => canonicalizeEmail(candidate.email) === canonicalEmail);
  if (account) await db.updateTable('users').set({ role }).where('id', '=', account.id).execute();
  return account !== undefined;
}
