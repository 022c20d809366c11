import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '@cheerline/shared/api';
import type { Inquiry } from '@cheerline/shared/api/endpoints/inquiries';
import type { Page, PageQuery } from '@cheerline/shared/api/schemas';
import { MAX_OPEN_INQUIRIES } from '@cheerline/shared/rules/limits';
import type { Selectable } from 'kysely';
import type { AppContext } from '../../context';
import type { Database } from '../../db/database';
import { createNotFoundError } from '../../db/not-found';
import { mapPage, paginateBySequence } from '../../db/pagination';
import type { Tables } from '../../db/tables';
import { attachMedia } from '../media/references';
import { lockUser } from '../profile/lock-user';

export function toInquiry<Row extends Selectable<Tables['inquiries']>>({
  createdAt,
  answeredAt,
  ...row
}: Row) {
  return { ...row, createdAt: createdAt.toISOString(), answeredAt: answeredAt?.toISOString() ?? null };
}

function selectOwnInquiries(db: Database, userId: string) {
  return db.selectFrom('inquiries').selectAll().where('userId', '=', userId);
}

/** Repeating an open inquiry returns the existing one, so a retry never sends it twice. */
export function sendInquiry(
  { db, clock }: AppContext,
  userId: string,
  input: Pick<Inquiry, 'body' | 'imageUrls'>,
): Promise<Inquiry> {
  const imageUrls = [...new Set(input.imageUrls)];
  return db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    const openInquiries = await selectOwnInquiries(trx, userId).where('status', '=', 'open').execute();
    const repeatedInquiry = openInquiries.find(
      (inquiry) => inquiry.body === input.body && isDeepStrictEqual(inquiry.imageUrls, imageUrls),
    );
    if (repeatedInquiry) return toInquiry(repeatedInquiry);
    if (openInquiries.length >= MAX_OPEN_INQUIRIES)
      throw new ApiError(429, 'tooManyOpenInquiries', { max: MAX_OPEN_INQUIRIES });

    for (const url of imageUrls)
      await attachMedia(trx, { url, ownerId: userId, purpose: 'inquiry', field: 'imageUrls' });
    const row = await trx
      .insertInto('inquiries')
      .values({ userId, body: input.body, imageUrls, createdAt: clock.now() })
      .returningAll()
      .executeTakeFirstOrThrow();
    return toInquiry(row);
  });
}

export async function listOwnInquiries(
  db: Database,
  userId: string,
  page: PageQuery,
): Promise<Page<Inquiry>> {
  return mapPage(await paginateBySequence(selectOwnInquiries(db, userId), page, 'desc'), toInquiry);
}

export async function getOwnInquiry(db: Database, userId: string, inquiryId: string): Promise<Inquiry> {
  return toInquiry(
    await selectOwnInquiries(db, userId)
      .where('id', '=', inquiryId)
      .executeTakeFirstOrThrow(createNotFoundError),
  );
}
