import type { ModeratedAccount } from '@cheerline/shared/api/endpoints/moderation';
import { emailInputSchema, type Page, type PageQuery } from '@cheerline/shared/api/schemas';
import { foldCaseAndWidth } from '@cheerline/shared/rules/text';
import { sql, type NotNull } from 'kysely';
import { z } from 'zod';
import type { AppContext } from '../../context';
import type { Database } from '../../db/database';
import { createNotFoundError } from '../../db/not-found';
import { decodeCursor, mapPage, toPage } from '../../db/pagination';
import { hashEmail } from '../auth/hashing';

/** Only byte order lets one index serve both the prefix match and the sort. */
const NICKNAME_SORT_KEY = sql<string>`nickname_key collate "C"`;
// PostgreSQL rejects NUL in text.
const nicknameCursorSchema = z.string().refine((nicknameKey) => !nicknameKey.includes('\0'));

function selectAccounts(db: Database) {
  return db
    .selectFrom('users')
    .select(['id', 'nickname', 'nicknameKey', 'photoUrl', 'email', 'role', 'suspensionReason', 'createdAt'])
    .where('deleted', '=', false)
    .$narrowType<{ nickname: NotNull; email: NotNull }>();
}

function toModeratedAccount(
  row: Omit<ModeratedAccount, 'createdAt'> & { createdAt: Date },
): ModeratedAccount {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function getModeratedAccount(db: Database, userId: string): Promise<ModeratedAccount> {
  return toModeratedAccount(
    await selectAccounts(db).where('id', '=', userId).executeTakeFirstOrThrow(createNotFoundError),
  );
}

function selectMatchingAccounts({ db, settings }: AppContext, search: string | null) {
  const accounts = selectAccounts(db);
  if (search === null) return accounts.where('suspensionReason', 'is not', null);

  const nicknameKey = foldCaseAndWidth(search);
  const email = emailInputSchema.safeParse(search).data;
  if (email === undefined) return accounts.where(NICKNAME_SORT_KEY, '^@', nicknameKey);
  // A nickname can have the form of an address.
  return accounts.where((eb) => eb.or({ emailHash: hashEmail(settings.secret, email), nicknameKey }));
}

export async function searchAccounts(
  context: AppContext,
  { search, cursor, limit }: PageQuery & { search: string | null },
): Promise<Page<ModeratedAccount>> {
  const rows = await selectMatchingAccounts(context, search)
    .where(NICKNAME_SORT_KEY, '>', decodeCursor(cursor, nicknameCursorSchema) ?? '')
    .orderBy(NICKNAME_SORT_KEY)
    .limit(limit + 1)
    .execute();
  return mapPage(
    toPage(rows, limit, (row) => row.nicknameKey),
    toModeratedAccount,
  );
}
