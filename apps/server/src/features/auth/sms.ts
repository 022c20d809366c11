import { ApiError } from '@cheerline/shared/api';
import { SMS_QUOTA } from '@cheerline/shared/rules/limits';
import type { Logger } from 'pino';
import type { AppContext } from '../../context';
import type { SmsSender } from '../../ports';
import { consumeQuota } from './quotas';

const PHONE_NUMBER_OR_CODE = /\d{6,}/g;

export function getSmsSender({ sms }: AppContext): SmsSender {
  if (!sms) throw new ApiError(409, 'smsUnavailable');
  return sms;
}

/** Counts one message against the daily quota of each of `subjects`, or of none when one is exhausted. */
export function consumeSmsQuota({ db, clock }: AppContext, subjects: string[]): Promise<void> {
  return db.transaction().execute(async (trx) => {
    for (const subject of subjects)
      await consumeQuota(trx, { quota: SMS_QUOTA, subject, now: clock.now() }, 'tooManySmsCodes');
  });
}

/** A provider's error can quote the recipient and the message, so both are redacted. */
export function logSmsFailure(logger: Logger, error: unknown): void {
  logger.error({ cause: String(error).replace(PHONE_NUMBER_OR_CODE, '[redacted]') }, 'SMS delivery failed');
}
