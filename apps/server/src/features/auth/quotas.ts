import { ApiError } from '@cheerline/shared/api';
import type { ErrorCode } from '@cheerline/shared/copy';
import type { Quota } from '@cheerline/shared/rules/limits';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInMinute } from 'date-fns/constants';
import { lockSubject } from '../../db/advisory-lock';
import type { Transaction } from '../../db/database';

export interface QuotaUse {
  quota: Quota;
  /** A hash or id, never personal data. */
  subject: string;
  now: Date;
}

/** Locks `subject`, and returns a 429 error with `errorCode` when its quota is exhausted. */
export async function findQuotaError(
  trx: Transaction,
  { quota, subject, now }: QuotaUse,
  errorCode: ErrorCode,
): Promise<ApiError | null> {
  await lockSubject(trx, subject);
  const blockingEvent = await trx
    .selectFrom('quotaEvents')
    .select('expiresAt')
    .where('subject', '=', subject)
    .where('quotaName', '=', quota.name)
    .where('expiresAt', '>', now)
    .orderBy('expiresAt', 'desc')
    .offset(quota.limit - 1)
    .executeTakeFirst();
  if (!blockingEvent) return null;

  const waitMs = blockingEvent.expiresAt.getTime() - now.getTime();
  return new ApiError(429, errorCode, {
    limit: quota.limit,
    windowMinutes: quota.windowMs / millisecondsInMinute,
    waitMinutes: Math.ceil(waitMs / millisecondsInMinute),
    retryAfterSeconds: Math.ceil(waitMs / 1000),
  });
}

/** Returns the id of the event, with which the use can be refunded. */
export async function recordQuotaUse(trx: Transaction, { quota, subject, now }: QuotaUse): Promise<string> {
  const event = await trx
    .insertInto('quotaEvents')
    .values({ quotaName: quota.name, subject, expiresAt: addMilliseconds(now, quota.windowMs) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return event.id;
}

export async function consumeQuota(trx: Transaction, use: QuotaUse, errorCode: ErrorCode): Promise<string> {
  const error = await findQuotaError(trx, use, errorCode);
  if (error) throw error;
  return recordQuotaUse(trx, use);
}
