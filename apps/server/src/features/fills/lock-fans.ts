import { sql } from 'kysely';
import type { Transaction } from '../../db/database';
import { PREPARED } from '../../db/prepared-statements';
import type { SessionUser } from '../auth/sessions';

export type LockMode = 'skipLocked' | 'wait';

export interface LockedFan extends SessionUser {
  points: number;
}

export interface FillSession {
  /** Null before sign-up, and when `isSkipped` is true. */
  user: LockedFan | null;
  /** Another transaction holds the user's row lock. */
  isSkipped: boolean;
}

type SessionRow = { tokenHash: string; userId: string | null } & (LockedFan | { id: null });

/** Authenticates a batch of token hashes and locks their users in id order. Invalid tokens have no entry. */
export async function lockFansByToken(
  trx: Transaction,
  tokenHashes: string[],
  { now, lockMode }: { now: Date; lockMode: LockMode },
): Promise<Map<string, FillSession>> {
  const { rows } = await sql<SessionRow>`
    ${PREPARED}
    with valid_sessions as (
      select token_hash, user_id from sessions where token_hash = any(${tokenHashes}::text[]) and expires_at > ${now}
    ), locked_users as (
      select id, role, artist_id, suspension_reason, points from users
      where id = any(array(select user_id from valid_sessions)) and not deleted
      order by id
      for no key update ${lockMode === 'skipLocked' ? sql`skip locked` : sql``}
    )
    select * from valid_sessions left join locked_users on locked_users.id = valid_sessions.user_id
  `.execute(trx);

  const sessions = new Map<string, FillSession>();
  for (const row of rows) {
    const isMissingUser = row.userId !== null && row.id === null;
    // After waiting for the lock, a missing user can only be an account that was deleted meanwhile.
    if (isMissingUser && lockMode === 'wait') continue;
    sessions.set(row.tokenHash, { user: row.id === null ? null : row, isSkipped: isMissingUser });
  }
  return sessions;
}
