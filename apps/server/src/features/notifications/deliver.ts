import type { AppContext } from '../../context';
import type { Transaction } from '../../db/database';
import { enqueueJob, type JobPayloads } from '../../db/job-queue';
import type { Audience } from '../../db/tables/notifications';

const BATCH_SIZE = 500;

async function listRecipientIds(
  trx: Transaction,
  audience: Audience,
  afterUserId: string | null,
): Promise<string[]> {
  let query = trx
    .selectFrom('users')
    .select('id')
    .where('deleted', '=', false)
    .orderBy('id')
    .limit(BATCH_SIZE);
  if (afterUserId !== null) query = query.where('id', '>', afterUserId);
  if (audience.type === 'user') query = query.where('id', '=', audience.userId);
  if (audience.type === 'fandom') {
    const supporterIds = trx
      .selectFrom('gaugeSupporters')
      .select('userId')
      .where('gaugeId', '=', audience.gaugeId ?? null);
    query = query.where((eb) =>
      eb.or([eb('artistId', '=', audience.artistId), eb('id', 'in', supporterIds)]),
    );
  }
  return (await query.execute()).map((user) => user.id);
}

/** Adds a notification to one batch of inboxes, then queues that batch's pushes and the next batch. */
export async function deliverNotification(
  { db }: AppContext,
  { notificationId, afterUserId }: JobPayloads['deliverNotification'],
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const notification = await trx
      .selectFrom('notifications')
      .select('audience')
      .where('id', '=', notificationId)
      .executeTakeFirst();
    const userIds = notification ? await listRecipientIds(trx, notification.audience, afterUserId) : [];
    const lastUserId = userIds.at(-1);
    if (lastUserId === undefined) return;

    await trx
      .insertInto('inboxItems')
      .values(userIds.map((userId) => ({ notificationId, userId })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await enqueueJob(trx, 'sendPushBatch', { notificationId, userIds });
    if (userIds.length === BATCH_SIZE)
      await enqueueJob(trx, 'deliverNotification', { notificationId, afterUserId: lastUserId });
  });
}
