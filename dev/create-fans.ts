import { randomUUID } from 'node:crypto';
import type { AppContext } from '@cheerline/server/context';
import { generateToken, hashEmail } from '@cheerline/server/features/auth/hashing';
import { insertSessions } from '@cheerline/server/features/auth/sessions';
import { generateInviteCode } from '@cheerline/server/features/auth/sign-up';
import { applyPointChanges } from '@cheerline/server/features/points/apply-point-changes';
import { ARTIST_CHANGE_COOLDOWN_DAYS, TERMS_VERSION } from '@cheerline/shared/rules/accounts';
import { toDayKey } from '@cheerline/shared/rules/calendar';
import { foldCaseAndWidth } from '@cheerline/shared/rules/text';
import { subHours } from 'date-fns/subHours';

/** Keeps one INSERT below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 2_000;

interface FanOptions {
  points?: number;
  /** Makes the accounts existing fans of this artist, free to change it. Otherwise they have yet to choose. */
  artistId?: string;
  role?: 'fan' | 'operator';
  /** Fixed identities for the first accounts. The rest are generated. */
  identities?: { email?: string; nickname?: string }[];
}

export interface CreatedFan {
  id: string;
  email: string;
  nickname: string;
  token: string;
  artistId: string | null;
}

/** Credits points through the ledger, as a roulette prize, so that the audit stays clean. */
export async function grantPoints(
  { db, clock }: AppContext,
  userIds: string[],
  points: number,
): Promise<void> {
  const now = clock.now();
  await db.transaction().execute((trx) =>
    applyPointChanges(
      trx,
      userIds.map((userId) => ({ userId, delta: points, kind: 'roulette' })),
      { now, dayKey: toDayKey(now) },
    ),
  );
}

export async function createFans(
  context: AppContext,
  count: number,
  { points = 0, artistId, role, identities = [] }: FanOptions = {},
): Promise<CreatedFan[]> {
  const now = context.clock.now();
  const fans = Array.from({ length: count }, (_value, index): CreatedFan => {
    const suffix = generateInviteCode().slice(1).toLowerCase();
    const { email = `fan-${suffix}@cheerline.test`, nickname = `fan${suffix}` } = identities[index] ?? {};
    return { id: randomUUID(), email, nickname, token: generateToken(), artistId: artistId ?? null };
  });

  for (let startIndex = 0; startIndex < count; startIndex += INSERT_BATCH_SIZE) {
    const batch = fans.slice(startIndex, startIndex + INSERT_BATCH_SIZE);
    const rows = batch.map(({ id, email, nickname }) => ({
      id,
      email,
      emailHash: hashEmail(context.settings.secret, email),
      nickname,
      nicknameKey: foldCaseAndWidth(nickname),
      birthDate: '2004-03-09',
      artistId,
      artistChangedAt: artistId === undefined ? null : subHours(now, ARTIST_CHANGE_COOLDOWN_DAYS * 24),
      role,
      inviteCode: generateInviteCode(),
      language: 'en' as const,
      termsVersion: TERMS_VERSION,
      termsAcceptedAt: now,
      createdAt: now,
    }));
    await context.db.insertInto('users').values(rows).execute();
    await insertSessions(
      context.db,
      batch.map(({ id, token }) => ({ token, userId: id })),
      now,
    );
    if (points > 0)
      await grantPoints(
        context,
        batch.map((fan) => fan.id),
        points,
      );
  }
  return fans;
}

export async function createFan(
  context: AppContext,
  {
    email,
    nickname,
    ...options
  }: Omit<FanOptions, 'identities'> & { email?: string; nickname?: string } = {},
): Promise<CreatedFan> {
  const [fan] = await createFans(context, 1, { ...options, identities: [{ email, nickname }] });
  return fan!;
}
