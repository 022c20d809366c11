import { randomInt } from 'node:crypto';
import { ApiError, createFieldError } from '@cheerline/shared/api';
import { CODE_LENGTH, CODE_TTL_MINUTES, MAX_CODE_ATTEMPTS } from '@cheerline/shared/rules/accounts';
import { CODE_REQUEST_QUOTA, WRONG_CODE_QUOTA } from '@cheerline/shared/rules/limits';
import { addMinutes } from 'date-fns/addMinutes';
import type { z } from 'zod';
import type { AppContext } from '../../context';
import type { Transaction } from '../../db/database';
import { generateToken, hashToken, hashWithSecret } from './hashing';
import { lockSubject } from '../../db/advisory-lock';
import { consumeQuota, findQuotaError, recordQuotaUse } from './quotas';

/** What a code proves, and the data that is held until it is redeemed. */
interface CodePurpose<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

interface CodeRequest<Payload> {
  purpose: CodePurpose<Payload>;
  recipientHash: string;
  payload: Payload;
  sendCode: (credentials: { code: string; linkToken: string }) => Promise<void>;
}

/** Stores a new code and sends it. When `sendCode` fails, the attempt does not count against the quota. */
export async function issueCode<Payload extends object>(
  { db, clock, settings }: AppContext,
  { purpose, recipientHash, payload, sendCode }: CodeRequest<Payload>,
): Promise<void> {
  const now = clock.now();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const linkToken = generateToken();
  const linkTokenHash = hashToken(linkToken);

  const quotaEventId = await db.transaction().execute(async (trx) => {
    const eventId = await consumeQuota(
      trx,
      { quota: CODE_REQUEST_QUOTA, subject: recipientHash, now },
      'tooManyCodeRequests',
    );
    await trx
      .insertInto('verificationCodes')
      .values({
        linkTokenHash,
        purpose: purpose.name,
        recipientHash,
        codeHash: hashWithSecret(settings.secret, recipientHash + code),
        payload,
        expiresAt: addMinutes(now, CODE_TTL_MINUTES),
      })
      .execute();
    return eventId;
  });

  try {
    await sendCode({ code, linkToken });
  } catch (error) {
    await db.deleteFrom('verificationCodes').where('linkTokenHash', '=', linkTokenHash).execute();
    await db.deleteFrom('quotaEvents').where('id', '=', quotaEventId).execute();
    throw error;
  }
}

function selectUsableCodes(trx: Transaction, purposeName: string, now: Date) {
  return trx
    .selectFrom('verificationCodes')
    .select(['recipientHash', 'codeHash', 'payload'])
    .where('purpose', '=', purposeName)
    .where('expiresAt', '>', now)
    .where('failedAttemptCount', '<', MAX_CODE_ATTEMPTS);
}

// Mail can arrive out of order, so every unexpired code is valid until one of them is used.
async function deleteCodes(trx: Transaction, purposeName: string, recipientHash: string): Promise<void> {
  await trx
    .deleteFrom('verificationCodes')
    .where('purpose', '=', purposeName)
    .where('recipientHash', '=', recipientHash)
    .execute();
}

/** Spends `code` and its link, and returns the payload that was stored with it. */
export async function redeemCode<Payload>(
  { db, clock, settings }: AppContext,
  purpose: CodePurpose<Payload>,
  { recipientHash, code }: { recipientHash: string; code: string },
): Promise<Payload> {
  const wrongCodeUse = { quota: WRONG_CODE_QUOTA, subject: recipientHash, now: clock.now() };
  const codeHash = hashWithSecret(settings.secret, recipientHash + code);

  const redeemedCode = await db.transaction().execute(async (trx) => {
    const quotaError = await findQuotaError(trx, wrongCodeUse, 'tooManyWrongCodes');
    if (quotaError) throw quotaError;

    const usableCodes = await selectUsableCodes(trx, purpose.name, wrongCodeUse.now)
      .where('recipientHash', '=', recipientHash)
      .execute();
    if (usableCodes.length === 0) throw createFieldError(400, 'code', 'codeExpired');

    const matchingCode = usableCodes.find((candidate) => candidate.codeHash === codeHash);
    if (matchingCode) {
      await deleteCodes(trx, purpose.name, recipientHash);
      return matchingCode;
    }
    await recordQuotaUse(trx, wrongCodeUse);
    await trx
      .updateTable('verificationCodes')
      .set((eb) => ({ failedAttemptCount: eb('failedAttemptCount', '+', 1) }))
      .where('purpose', '=', purpose.name)
      .where('recipientHash', '=', recipientHash)
      .execute();
    return null;
  });

  // Thrown after the commit, so that the failed attempt stays recorded.
  if (!redeemedCode) throw createFieldError(400, 'code', 'codeWrong');
  return purpose.payloadSchema.parse(redeemedCode.payload);
}

/** Spends `linkToken` and its code, and returns the payload that was stored with it. */
export function redeemLinkToken<Payload>(
  { db, clock }: AppContext,
  purpose: CodePurpose<Payload>,
  linkToken: string,
): Promise<Payload> {
  return db.transaction().execute(async (trx) => {
    const getUsableCode = () =>
      selectUsableCodes(trx, purpose.name, clock.now())
        .where('linkTokenHash', '=', hashToken(linkToken))
        .executeTakeFirstOrThrow(() => new ApiError(400, 'linkExpired'));

    const { recipientHash } = await getUsableCode();
    await lockSubject(trx, recipientHash);
    // A concurrent request can spend the code before the lock is acquired.
    const { payload } = await getUsableCode();
    await deleteCodes(trx, purpose.name, recipientHash);
    return purpose.payloadSchema.parse(payload);
  });
}
