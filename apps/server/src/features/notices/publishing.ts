import { randomUUID } from 'node:crypto';
import { ApiError } from '@cheerline/shared/api';
import type { Notice, NoticeContent } from '@cheerline/shared/api/endpoints/notices';
import { localize } from '@cheerline/shared/copy';
import type { AppContext } from '../../context';
import { lockSubject } from '../../db/advisory-lock';
import type { Transaction } from '../../db/database';
import { publishNotification } from '../notifications/publish';
import { recordOperatorAction } from '../operator-log/record';
import { getNotice } from './notices';

interface NoticeEdit extends NoticeContent {
  operatorId: string;
  id: string;
  /** The revision that the operator started from. */
  revision: number;
}

async function applyEdit(
  trx: Transaction,
  { operatorId, id, revision, title, body }: NoticeEdit,
  now: Date,
): Promise<Notice> {
  await lockSubject(trx, `notice:${id}`);
  const notice = await getNotice(trx, id);
  if (notice.title === title && notice.body === body) return notice;
  if (notice.revision !== revision) throw new ApiError(409, 'noticeChanged');

  await trx
    .updateTable('notices')
    .set({ title, body, revision: revision + 1, editedAt: now })
    .where('id', '=', id)
    .execute();
  await trx
    .updateTable('notifications')
    .set({ title: { en: title, ko: title } })
    .where('id', '=', id)
    .execute();
  await recordOperatorAction(trx, { operatorId, action: 'updateNotice', subjectId: id, createdAt: now });
  return getNotice(trx, id);
}

export function updateNotice({ db, clock }: AppContext, edit: NoticeEdit): Promise<Notice> {
  return db.transaction().execute((trx) => applyEdit(trx, edit, clock.now()));
}

/** A repeated `id` is a retry. It notifies nobody, and saves text that changed since the first attempt. */
export function createNotice(
  { db, clock }: AppContext,
  { operatorId, id = randomUUID(), title, body }: NoticeContent & { operatorId: string; id?: string },
): Promise<Notice> {
  return db.transaction().execute(async (trx) => {
    const now = clock.now();
    const insertedRow = await trx
      .insertInto('notices')
      .values({ id, title, body, publishedAt: now })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!insertedRow) return applyEdit(trx, { operatorId, id, revision: 1, title, body }, now);

    await publishNotification(trx, {
      // The notification shares the notice's id, so that an edit can find it.
      id,
      audience: { type: 'everyone' },
      title: { en: title, ko: title },
      body: localize('notices.notificationBody'),
      link: `/notices/${id}`,
      createdAt: now,
    });
    await recordOperatorAction(trx, { operatorId, action: 'createNotice', subjectId: id, createdAt: now });
    return getNotice(trx, id);
  });
}
