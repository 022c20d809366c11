import { SESSION_TTL_DAYS } from '@cheerline/shared/rules/accounts';
import { addHours } from 'date-fns/addHours';
import type { AppContext } from '../../context';
import type { Database } from '../../db/database';
import { PREPARED } from '../../db/prepared-statements';
import { removePushToken } from '../notifications/push-tokens';
import { generateToken, hashToken } from './hashing';

/** The account as of authentication. A write re-reads it with `lockUser`. */
export interface SessionUser {
  id: string;
  role: 'fan' | 'operator';
  artistId: string | null;
  suspensionReason: string | null;
}

export interface Session {
  token: string;
  tokenHash: string;
  user: SessionUser | null;
}

/**
 * Before sign-up, the verified address is a suffix of the token and is stored nowhere, so a refused sign-up
 * leaves no personal data. The stored hash covers the suffix, so the holder cannot change it.
 */
export function generateSignUpToken(email: string): string {
  return `${generateToken()}.${Buffer.from(email).toString('base64url')}`;
}

export function readSignUpEmail(token: string): string {
  return Buffer.from(token.split('.')[1] ?? '', 'base64url').toString();
}

interface NewSession {
  token: string;
  userId: string | null;
  inviteCode?: string | null;
}

export async function insertSessions(db: Database, sessions: NewSession[], now: Date): Promise<void> {
  const expiresAt = addHours(now, SESSION_TTL_DAYS * 24);
  await db
    .insertInto('sessions')
    .values(
      sessions.map(({ token, userId, inviteCode }) => ({
        tokenHash: hashToken(token),
        userId,
        inviteCode,
        expiresAt,
      })),
    )
    .execute();
}

export async function findSession({ db, clock }: AppContext, token: string): Promise<Session | null> {
  const tokenHash = hashToken(token);
  const row = await db
    .selectFrom('sessions')
    .leftJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.role', 'users.artistId', 'users.suspensionReason'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', clock.now())
    .modifyEnd(PREPARED)
    .executeTakeFirst();
  if (!row) return null;

  const { id, role } = row;
  return { token, tokenHash, user: id !== null && role !== null ? { ...row, id, role } : null };
}

export async function deleteSession(db: Database, { tokenHash, user }: Session): Promise<void> {
  await db.transaction().execute(async (trx) => {
    if (user) await removePushToken(trx, { userId: user.id, sessionHash: tokenHash });
    await trx.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
  });
}
