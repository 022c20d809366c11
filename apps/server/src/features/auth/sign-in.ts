import { referralSchema, type Referral } from '@cheerline/shared/api/endpoints/auth';
import { getTranslator, type Language } from '@cheerline/shared/copy';
import { z } from 'zod';
import type { AppContext } from '../../context';
import type { Database } from '../../db/database';
import { composeMail, sendMailNow } from '../mail/mail';
import { getProfile } from '../profile/profile';
import { generateToken, hashEmail } from './hashing';
import { generateSignUpToken, insertSessions } from './sessions';
import { issueCode, redeemCode, redeemLinkToken } from './verification-codes';

const SIGN_IN_PURPOSE = {
  name: 'signIn',
  payloadSchema: z.object({ email: z.string(), referral: referralSchema }),
};

function findAccount(db: Database, emailHash: string) {
  return db.selectFrom('users').select(['id', 'email']).where('emailHash', '=', emailHash).executeTakeFirst();
}

/** Behaves the same whether or not `email` has an account. */
export async function requestSignIn(
  context: AppContext,
  { email, ...referral }: { email: string } & Referral,
  language: Language,
): Promise<void> {
  const recipientHash = hashEmail(context.settings.secret, email);
  const account = await findAccount(context.db, recipientHash);
  const { t } = getTranslator(language);

  await issueCode(context, {
    purpose: SIGN_IN_PURPOSE,
    recipientHash,
    payload: { email, referral },
    sendCode: ({ code, linkToken }) =>
      sendMailNow(
        context,
        composeMail(context.settings, language, {
          to: account?.email ?? email,
          subject: t('auth.mailSubject', { code }),
          paragraphs: [
            t('auth.mailBody', { code }),
            `${context.settings.publicUrl}/sign-in?linkToken=${linkToken}`,
          ],
        }),
      ),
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
