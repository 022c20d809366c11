import { sql } from 'kysely';
import type { AppContext } from '../../context';
import type { Transaction } from '../../db/database';
import { enqueueJob, type JobPayloads } from '../../db/job-queue';
import { listRecipientIds, RECIPIENT_BATCH_SIZE } from './recipients';

/** Drops deleted accounts from `userIds`. The lock delays a concurrent deletion, but does not conflict with fills. */
async function lockActiveUserIds(trx: Transaction, userIds: string[]): Promise<string[]> {
  const users = await trx
    .selectFrom('users')
    .select('id')
    .where('id', '=', sql<string>`any(${userIds}::uuid[])`)
    .where('deleted', '=', false)
    .forKeyShare()
    .execute();
  return users.map((user) => user.id);
}

async function addToInboxes(trx: Transaction, notificationId: string, userIds: string[]): Promise<void> {
  await trx
    .insertInto('inboxItems')
    .values(userIds.map((userId) => ({ notificationId, userId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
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
    if (!notification) return;

    const recipientIds = await listRecipientIds(trx, notification.audience, afterUserId);
    const userIds = await lockActiveUserIds(trx, recipientIds);
    if (userIds.length > 0) {
      await addToInboxes(trx, notificationId, userIds);
      await enqueueJob(trx, 'sendPushBatch', { notificationId, userIds });
    } else if (notification.audience.type === 'user') {
      // It was published while its only recipient was being deleted, and its text is personal data.
      await trx.deleteFrom('notifications').where('id', '=', notificationId).execute();
    }

    const lastIdOfFullBatch = recipientIds[RECIPIENT_BATCH_SIZE - 1];
    if (lastIdOfFullBatch !== undefined)
      await enqueueJob(trx, 'deliverNotification', { notificationId, afterUserId: lastIdOfFullBatch });
  });
}
