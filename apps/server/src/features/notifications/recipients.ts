import type { Database } from '../../db/database';
import type { Audience } from '../../db/tables/notifications';

export const RECIPIENT_BATCH_SIZE = 500;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

function selectRecipients(db: Database, audience: Audience, afterUserId: string) {
  const users = db
    .selectFrom('users')
    .select('id')
    .where('id', '>', afterUserId)
    .orderBy('id')
    .limit(RECIPIENT_BATCH_SIZE);
  if (audience.type === 'everyone') return users;
  if (audience.type === 'user') return users.where('id', '=', audience.userId);

  const fans = users.where('artistId', '=', audience.artistId);
  if (audience.gaugeId === undefined) return fans;
  const supporters = db
    .selectFrom('gaugeSupporters')
    .select('userId as id')
    .where('gaugeId', '=', audience.gaugeId)
    .where('userId', '>', afterUserId)
    .orderBy('userId')
    .limit(RECIPIENT_BATCH_SIZE);
  // Each side of the union has its own limit, so a batch reads two bounded index ranges.
  return db
    .selectFrom(fans.as('fans'))
    .select('id')
    .union(db.selectFrom(supporters.as('supporters')).select('id'))
    .orderBy('id')
    .limit(RECIPIENT_BATCH_SIZE);
}

/** Returns the next batch of `audience` in id order. It can include deleted accounts. */
export async function listRecipientIds(
  db: Database,
  audience: Audience,
  afterUserId: string | null,
): Promise<string[]> {
  const recipients = await selectRecipients(db, audience, afterUserId ?? NIL_UUID).execute();
  return recipients.map((recipient) => recipient.id);
}
