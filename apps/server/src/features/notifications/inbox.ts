import type { InboxItem } from '@cheerline/shared/api/endpoints/notifications';
import type { Page, PageQuery } from '@cheerline/shared/api/schemas';
import { UNREAD_COUNT_CAP } from '@cheerline/shared/rules/capped-count';
import { sql } from 'kysely';
import { countRowsUpTo } from '../../db/capped-count';
import type { Database, Transaction } from '../../db/database';
import { mapPage, paginateBySequence } from '../../db/pagination';

export async function listInboxItems(
  db: Database,
  userId: string,
  page: PageQuery,
): Promise<Page<InboxItem>> {
  const query = db
    .selectFrom('inboxItems')
    .innerJoin('notifications', 'notifications.id', 'inboxItems.notificationId')
    .select(['id', 'sequence', 'title', 'body', 'link', 'isRead', 'createdAt'])
    .where('userId', '=', userId);
  return mapPage(await paginateBySequence(query, page, 'desc'), (row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
  }));
}

export function countUnreadItems(db: Database, userId: string): Promise<number> {
  const unreadItems = db
    .selectFrom('inboxItems')
    .select('userId')
    .where('userId', '=', userId)
    .where('isRead', '=', false);
  return countRowsUpTo(db, unreadItems, UNREAD_COUNT_CAP);
}

export async function markInboxRead(db: Database, userId: string, lastSequence: number): Promise<void> {
  await db
    .updateTable('inboxItems')
    .set({ isRead: true })
    .where('userId', '=', userId)
    .where('isRead', '=', false)
    .where('sequence', '<=', lastSequence)
    .execute();
}

/** Deletes the notifications whose only recipient is `userId`, delivered or not. */
export async function deletePersonalNotifications(trx: Transaction, userId: string): Promise<void> {
  await trx
    .deleteFrom('notifications')
    .where(sql`audience ->> 'userId'`, '=', userId)
    .execute();
}
