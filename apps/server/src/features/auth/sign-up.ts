import { randomInt } from 'node:crypto';
import { ApiError, createFieldError } from '@cheerline/shared/api';
import type { Profile } from '@cheerline/shared/api/endpoints/profile';
import { getTranslator, type Language } from '@cheerline/shared/copy';
import { findBirthDateError, TERMS_VERSION } from '@cheerline/shared/rules/accounts';
import { toDayKey, type DayKey } from '@cheerline/shared/rules/calendar';
import type { AppContext } from '../../context';
import { reserveNickname } from '../profile/nickname';
import { getProfile } from '../profile/profile';
import { hashEmail } from './hashing';
import { lockSubject } from '../../db/advisory-lock';
import { readSignUpEmail, type Session } from './sessions';

/** Omits 0, 1, I and O, which are easily confused. */
const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const INVITE_CODE_LENGTH = 10;

interface SignUpInput {
  nickname: string;
  birthDate: DayKey;
  inviteCode: string | null;
  language: Language;
}

export function generateInviteCode(): string {
  return Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
}

export async function signUp(
  { db, clock, settings }: AppContext,
  session: Session,
  input: SignUpInput,
): Promise<Profile> {
  // A retry after a lost response receives the account that the first attempt created.
  if (session.user) return getProfile(db, session.user.id, clock.now());
  const now = clock.now();
  const email = readSignUpEmail(session.token);
  const emailHash = hashEmail(settings.secret, email);

  const birthDateError = findBirthDateError(input.birthDate, toDayKey(now));
  if (birthDateError === 'underMinimumAge') {
    await db.deleteFrom('verificationCodes').where('recipientHash', '=', emailHash).execute();
    await db.deleteFrom('quotaEvents').where('subject', '=', emailHash).execute();
  }
  if (birthDateError) throw createFieldError(400, 'birthDate', birthDateError);

  return db.transaction().execute(async (trx) => {
    await lockSubject(trx, emailHash);
    const existingAccount = await trx
      .selectFrom('users')
      .select('id')
      .where('emailHash', '=', emailHash)
      .executeTakeFirst();
    if (existingAccount) throw new ApiError(409, 'alreadySignedUp');

    const storedSession = await trx
      .selectFrom('sessions')
      .select('inviteCode')
      .where('tokenHash', '=', session.tokenHash)
      .executeTakeFirstOrThrow(() => new ApiError(401, 'unauthorized'));
    const deletion = await trx
      .selectFrom('deletedIdentities')
      .select(['deletedAt', 'wasSuspended'])
      .where('emailHash', '=', emailHash)
      .executeTakeFirst();
    const inviterCode = deletion ? null : (input.inviteCode ?? storedSession.inviteCode);

    const user = await trx
      .insertInto('users')
      .values({
        email,
        emailHash,
        ...(await reserveNickname(trx, input.nickname)),
        birthDate: input.birthDate,
        inviteCode: generateInviteCode(),
        invitedBy:
          inviterCode &&
          trx.selectFrom('users').select('id').where('inviteCode', '=', inviterCode.toUpperCase()),
        previousDeletionDay: deletion && toDayKey(deletion.deletedAt),
        suspensionReason: deletion?.wasSuspended
          ? getTranslator(input.language).t('moderation.rejoinedReason')
          : null,
        language: input.language,
        termsVersion: TERMS_VERSION,
        termsAcceptedAt: now,
        createdAt: now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await trx
      .updateTable('sessions')
      .set({ userId: user.id, inviteCode: null })
      .where('tokenHash', '=', session.tokenHash)
      .execute();
    return getProfile(trx, user.id, now);
  });
}
