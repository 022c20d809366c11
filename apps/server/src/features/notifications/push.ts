import type { NotNull } from 'kysely';
import type { AppContext } from '../../context';
import type { JobPayloads } from '../../db/job-queue';

/** Consent is read at send time. A retry sends only the pushes that have not succeeded yet. */
export async function sendPushBatch(
  { db, clock, push }: AppContext,
  { notificationId, userIds }: JobPayloads['sendPushBatch'],
): Promise<void> {
  if (!push) return;
  const recipients = await db
    .selectFrom('inboxItems')
    .innerJoin('notifications', 'notifications.id', 'inboxItems.notificationId')
    .innerJoin('users', 'users.id', 'inboxItems.userId')
    .innerJoin('sessions', 'sessions.tokenHash', 'users.pushSessionHash')
    .select(['users.id', 'language', 'pushToken', 'title', 'body', 'link'])
    .where('notificationId', '=', notificationId)
    .where('inboxItems.userId', 'in', userIds)
    .where('isPushed', '=', false)
    .where('isPushEnabled', '=', true)
    .where('sessions.expiresAt', '>', clock.now())
    .$narrowType<{ pushToken: NotNull }>()
    .execute();

  const results = await Promise.allSettled(
    recipients.map(({ id, language, pushToken, title, body, link }) =>
      push.send(id, title[language], body[language], { token: pushToken, link }),
    ),
  );
  const pushedUserIds = recipients
    .filter((_recipient, index) => results[index]?.status === 'fulfilled')
    .map(({ id }) => id);
  if (pushedUserIds.length > 0) {
    await db
      .updateTable('inboxItems')
      .set({ isPushed: true })
      .where('notificationId', '=', notificationId)
      .where('userId', 'in', pushedUserIds)
      .execute();
  }

  const failureCount = recipients.length - pushedUserIds.length;
  if (failureCount > 0)
    throw new Error(
      `${failureCount} of ${recipients.length} pushes failed for notification ${notificationId}`,
    );
}
