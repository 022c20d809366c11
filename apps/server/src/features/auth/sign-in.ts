import { referralSchema, type CodeChannel, type Referral } from '@cheerline/shared/api/endpoints/auth';
import { getTranslator, type Language } from '@cheerline/shared/copy';
import { z } from 'zod';
import type { AppContext } from '../../context';
import type { Database } from '../../db/database';
import { composeMail, sendMailNow } from '../mail/mail';
import { getProfile } from '../profile/profile';
import { generateToken, hashEmail } from './hashing';
import { generateSignUpToken, insertSessions } from './sessions';
import { consumeSmsQuota, getSmsSender, logSmsFailure } from './sms';
import { issueCode, redeemCode, redeemLinkToken } from './verification-codes';

const SIGN_IN_PURPOSE = {
  name: 'signIn',
  payloadSchema: z.object({ email: z.string(), referral: referralSchema }),
};

function findAccount(db: Database, emailHash: string) {
  return db
    .selectFrom('users')
    .select(['id', 'email', 'phoneNumber'])
    .where('emailHash', '=', emailHash)
    .executeTakeFirst();
}

/** Behaves the same whether or not `email` has an account, and whether or not that account has a phone number. */
export async function requestSignIn(
  context: AppContext,
  { email, channel, ...referral }: { email: string; channel: CodeChannel } & Referral,
  language: Language,
): Promise<void> {
  const { db, logger, settings } = context;
  const recipientHash = hashEmail(settings.secret, email);
  const account = await findAccount(db, recipientHash);
  const { t } = getTranslator(language);

  function sendCodeByMail({ code, linkToken }: { code: string; linkToken: string }): Promise<void> {
    return sendMailNow(
      context,
      composeMail(settings, language, {
        to: account?.email ?? email,
        subject: t('auth.mailSubject', { code }),
        paragraphs: [t('auth.mailBody', { code }), `${settings.publicUrl}/sign-in?linkToken=${linkToken}`],
      }),
    );
  }

  async function sendCodeBySms({ code }: { code: string }): Promise<void> {
    const sms = getSmsSender(context);
    await consumeSmsQuota(context, [recipientHash]);
    if (!account?.phoneNumber) return;
    // Not awaited, because the provider's latency or failure would reveal that the account has a number.
    sms
      .send(account.phoneNumber, t('account.signInSms', { code }))
      .catch((error: unknown) => logSmsFailure(logger, error));
  }

  await issueCode(context, {
    purpose: SIGN_IN_PURPOSE,
    recipientHash,
    payload: { email, referral },
    sendCode: channel === 'sms' ? sendCodeBySms : sendCodeByMail,
  });
}

export async function verifySignIn(
  context: AppContext,
  credentials: { linkToken: string } | { email: string; code: string },
) {
  const { db, clock, settings } = context;
  const { email, referral } =
    'linkToken' in credentials
      ? await redeemLinkToken(context, SIGN_IN_PURPOSE, credentials.linkToken)
      : await redeemCode(context, SIGN_IN_PURPOSE, {
          recipientHash: hashEmail(settings.secret, credentials.email),
          code: credentials.code,
        });

  const account = await findAccount(db, hashEmail(settings.secret, email));
  const session = account
    ? { token: generateToken(), userId: account.id }
    : { token: generateSignUpToken(email), userId: null, inviteCode: referral.inviteCode };
  await insertSessions(db, [session], clock.now());
  return {
    token: session.token,
    user: account ? await getProfile(db, account.id, clock.now()) : null,
    referral,
  };
}
