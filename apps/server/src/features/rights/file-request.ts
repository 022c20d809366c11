import { ApiError } from '@cheerline/shared/api';
import type { RightsRequestInput } from '@cheerline/shared/api/endpoints/rights';
import { getTranslator, type Language } from '@cheerline/shared/copy';
import { canonicalizeEmail } from '@cheerline/shared/rules/accounts';
import { RIGHTS_CODE_QUOTA, RIGHTS_REQUEST_QUOTA } from '@cheerline/shared/rules/rights';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { enqueueJob } from '../../db/job-queue';
import { hashWithSecret } from '../auth/hashing';
import { consumeQuota } from '../auth/quotas';
import { generateInviteCode } from '../auth/sign-up';
import { issueCode, redeemCode } from '../auth/verification-codes';
import { composeMail, sendMailNow } from '../mail/mail';
import { getPublicSubject } from './subjects';

const RIGHTS_PURPOSE = { name: 'rightsRequest', payloadSchema: z.object({}) };

/** Differs from the sign-in hash, so that this form cannot exhaust an account's sign-in quotas. */
function hashRequesterEmail(secret: string, email: string): string {
  return hashWithSecret(secret, `${RIGHTS_PURPOSE.name}:${canonicalizeEmail(email)}`);
}

export async function requestRightsCode(
  context: AppContext,
  { email, ipAddress, language }: { email: string; ipAddress: string; language: Language },
): Promise<void> {
  const { db, clock, settings } = context;
  const { t } = getTranslator(language);
  const quotaUse = {
    quota: RIGHTS_CODE_QUOTA,
    subject: hashWithSecret(settings.secret, ipAddress),
    now: clock.now(),
  };
  await db.transaction().execute((trx) => consumeQuota(trx, quotaUse, 'tooManyCodeRequests'));

  await issueCode(context, {
    purpose: RIGHTS_PURPOSE,
    recipientHash: hashRequesterEmail(settings.secret, email),
    payload: {},
    sendCode: ({ code }) =>
      sendMailNow(
        context,
        composeMail(settings, language, {
          to: email,
          subject: t('rights.codeMailSubject', { code }),
          paragraphs: [t('rights.codeMailBody', { code })],
        }),
      ),
  });
}

/** The sign-in version of this error offers a link, which a rights request does not have. */
function rethrowCodeError(error: unknown): never {
  const isCodeEntryPaused = error instanceof ApiError && error.code === 'tooManyWrongCodes';
  throw isCodeEntryPaused ? new ApiError(error.status, 'tooManyWrongRightsCodes', error.details) : error;
}

/** Stores a request whose address is already confirmed, queues its receipt and returns its id and reference. */
export async function insertRightsRequest(
  { db, clock, settings }: AppContext,
  input: RightsRequestInput & { language: Language; submissionHash: string },
) {
  const { email, language } = input;
  const { artist, round } = await getPublicSubject(db, input);
  const { t } = getTranslator(language);
  const now = clock.now();

  return db.transaction().execute(async (trx) => {
    await consumeQuota(
      trx,
      { quota: RIGHTS_REQUEST_QUOTA, subject: hashRequesterEmail(settings.secret, email), now },
      'tooManyRightsRequests',
    );
    const request = await trx
      .insertInto('rightsRequests')
      .values({ ...input, reference: `RR-${generateInviteCode()}`, artistId: artist.id, createdAt: now })
      .returning(['id', 'reference'])
      .executeTakeFirstOrThrow();
    const item = `${artist.name} · ${t(`rights.${input.subjectType}Subject`, { round })}`;
    await enqueueJob(
      trx,
      'sendMail',
      composeMail(settings, language, {
        to: email,
        subject: t('rights.receiptMailSubject', request),
        paragraphs: [t('rights.receiptMailBody', { ...request, item }), input.explanation],
      }),
    );
    return request;
  });
}

export async function fileRightsRequest(
  context: AppContext,
  { code, ...input }: RightsRequestInput & { code: string },
  language: Language,
): Promise<{ reference: string }> {
  const { secret } = context.settings;
  const submissionHash = hashWithSecret(secret, JSON.stringify([code, input]));
  const repeatedRequest = await context.db
    .selectFrom('rightsRequests')
    .select('reference')
    .where('submissionHash', '=', submissionHash)
    .executeTakeFirst();
  if (repeatedRequest) return repeatedRequest;

  const recipientHash = hashRequesterEmail(secret, input.email);
  await redeemCode(context, RIGHTS_PURPOSE, { recipientHash, code }).catch(rethrowCodeError);
  return insertRightsRequest(context, { ...input, language, submissionHash });
}
