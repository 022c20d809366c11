import { ApiError, createFieldError } from '@cheerline/shared/api';
import type { AccountSettings } from '@cheerline/shared/api/endpoints/account';
import { getTranslator, type Language } from '@cheerline/shared/copy';
import { formatPhoneNumber, parseMobileNumber } from '@cheerline/shared/rules/phone-number';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { hashWithSecret } from '../auth/hashing';
import { consumeSmsQuota, getSmsSender, logSmsFailure } from '../auth/sms';
import { issueCode, redeemCode } from '../auth/verification-codes';
import { updateAccountSettings } from './settings';

const PHONE_PURPOSE = { name: 'phoneNumber', payloadSchema: z.object({ phoneNumber: z.string() }) };

/** Phone codes are stored under the account, so that no other account can redeem them. */
export function hashPhoneCodeRecipient(secret: string, userId: string): string {
  return hashWithSecret(secret, `${PHONE_PURPOSE.name}:${userId}`);
}

/** Sends a code to `typedNumber`, and returns that number in international format. */
export async function requestPhoneCode(
  context: AppContext,
  { userId, typedNumber, language }: { userId: string; typedNumber: string; language: Language },
): Promise<string> {
  const { logger, settings } = context;
  const sms = getSmsSender(context);
  const parsedNumber = parseMobileNumber(typedNumber);
  if (parsedNumber.error !== undefined) throw createFieldError(400, 'phoneNumber', parsedNumber.error);
  const phoneNumber = parsedNumber.value;
  const recipientHash = hashPhoneCodeRecipient(settings.secret, userId);

  await issueCode(context, {
    purpose: PHONE_PURPOSE,
    recipientHash,
    payload: { phoneNumber },
    sendCode: async ({ code }) => {
      await consumeSmsQuota(context, [recipientHash, hashWithSecret(settings.secret, phoneNumber)]);
      try {
        await sms.send(phoneNumber, getTranslator(language).t('account.verificationSms', { code }));
      } catch (error) {
        logSmsFailure(logger, error);
        throw new ApiError(503, 'smsFailed', { retryAfterSeconds: 5 });
      }
    },
  });
  return formatPhoneNumber(phoneNumber);
}

export async function verifyPhoneNumber(
  context: AppContext,
  userId: string,
  code: string,
): Promise<AccountSettings> {
  const recipientHash = hashPhoneCodeRecipient(context.settings.secret, userId);
  const { phoneNumber } = await redeemCode(context, PHONE_PURPOSE, { recipientHash, code });
  return updateAccountSettings(context.db, userId, { phoneNumber });
}
