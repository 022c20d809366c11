import { ApiError } from '@cheerline/shared/api';
import type { InquiryReview, InquiryStatus } from '@cheerline/shared/api/endpoints/inquiries';
import type { Page, PageQuery } from '@cheerline/shared/api/schemas';
import { localize } from '@cheerline/shared/copy';
import type { NotNull } from 'kysely';
import type { AppContext } from '../../context';
import type { Database } from '../../db/database';
import { createNotFoundError } from '../../db/not-found';
import { mapPage, paginateBySequence } from '../../db/pagination';
import { publishNotification } from '../notifications/publish';
import { recordOperatorAction } from '../operator-log/record';
import { toInquiry } from './inquiries';

function selectInquiryReviews(db: Database) {
  return db
    .selectFrom('inquiries')
    .innerJoin('users', 'users.id', 'inquiries.userId')
    .selectAll('inquiries')
    .select(['nickname', 'suspensionReason'])
    .$narrowType<{ nickname: NotNull }>();
}

export async function listInquiryReviews(
  db: Database,
  { status, ...page }: PageQuery & { status: InquiryStatus },
): Promise<Page<InquiryReview>> {
  const query = selectInquiryReviews(db).where('status', '=', status);
  return mapPage(await paginateBySequence(query, page, status === 'open' ? 'asc' : 'desc'), toInquiry);
}

export async function getInquiryReview(db: Database, inquiryId: string): Promise<InquiryReview> {
  return toInquiry(
    await selectInquiryReviews(db)
      .where('inquiries.id', '=', inquiryId)
      .executeTakeFirstOrThrow(createNotFoundError),
  );
}

/** Repeating the stored reply does nothing, so a retry never notifies twice. */
export function replyToInquiry(
  { db, clock }: AppContext,
  { operatorId, inquiryId, reply }: { operatorId: string; inquiryId: string; reply: string },
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const inquiry = await trx
      .selectFrom('inquiries')
      .select(['userId', 'status', 'reply'])
      .where('id', '=', inquiryId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createNotFoundError);
    if (inquiry.reply === reply) return;
    if (inquiry.status === 'answered') throw new ApiError(409, 'inquiryAlreadyAnswered');

    const now = clock.now();
    await trx
      .updateTable('inquiries')
      .set({ status: 'answered', reply, answeredAt: now })
      .where('id', '=', inquiryId)
      .execute();
    // The reply is private, so the push, which shows on a lock screen, does not quote it.
    await publishNotification(trx, {
      audience: { type: 'user', userId: inquiry.userId },
      title: localize('inquiries.notificationTitle'),
      body: localize('inquiries.notificationBody'),
      link: `/inquiries/${inquiryId}`,
      createdAt: now,
    });
    await recordOperatorAction(trx, {
      operatorId,
      action: 'replyToInquiry',
      subjectId: inquiryId,
      createdAt: now,
    });
  });
}
