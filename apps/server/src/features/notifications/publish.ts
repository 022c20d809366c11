import type { Insertable } from 'kysely';
import type { Transaction } from '../../db/database';
import { enqueueJob } from '../../db/job-queue';
import type { Tables } from '../../db/tables';

/** Queues a notification inside the transaction that causes it. The cost does not depend on the audience size. */
export async function publishNotification(
  trx: Transaction,
  notification: Insertable<Tables['notifications']>,
): Promise<void> {
  const { id } = await trx
    .insertInto('notifications')
    .values(notification)
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueueJob(trx, 'deliverNotification', { notificationId: id, afterUserId: null });
}
