import type { Database } from '../../db/database';

interface DeviceSession {
  userId: string;
  sessionHash: string;
}

const NO_PUSH_TOKEN = { pushToken: null, pushSessionHash: null };

export async function storePushToken(
  db: Database,
  { userId, sessionHash }: DeviceSession,
  pushToken: string,
): Promise<void> {
  // A device token belongs to the account that registered it last.
  await db
    .updateTable('users')
    .set(NO_PUSH_TOKEN)
    .where('pushToken', '=', pushToken)
    .where('id', '<>', userId)
    .execute();
  await db
    .updateTable('users')
    .set({ pushToken, pushSessionHash: sessionHash })
    .where('id', '=', userId)
    .where('deleted', '=', false)
    .execute();
}

/** Removes only a token that `sessionHash` registered, so that one device cannot stop another's pushes. */
export async function removePushToken(db: Database, { userId, sessionHash }: DeviceSession): Promise<void> {
  await db
    .updateTable('users')
    .set(NO_PUSH_TOKEN)
    .where('id', '=', userId)
    .where('pushSessionHash', '=', sessionHash)
    .execute();
}
