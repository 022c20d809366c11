import { ApiError } from '@cheerline/shared/api';
import type { Profile } from '@cheerline/shared/api/endpoints/profile';
import { calculateArtistUnlockTime } from '@cheerline/shared/rules/accounts';
import type { NotNull } from 'kysely';
import type { Database } from '../../db/database';

export async function getProfile(db: Database, userId: string, now: Date): Promise<Profile> {
  const { artistChangedAt, artistStatus, ...profile } = await db
    .selectFrom('users')
    .leftJoin('artists', 'artists.id', 'users.artistId')
    .select([
      'users.id',
      'email',
      'nickname',
      'birthDate',
      'points',
      'artistId',
      'role',
      'inviteCode',
      'photoUrl',
    ])
    .select([
      'language',
      'termsVersion',
      'suspensionReason',
      'artistChangedAt',
      'artists.status as artistStatus',
    ])
    .where('users.id', '=', userId)
    .where('deleted', '=', false)
    .$narrowType<{ email: NotNull; nickname: NotNull; birthDate: NotNull; inviteCode: NotNull }>()
    .executeTakeFirstOrThrow(() => new ApiError(401, 'unauthorized'));

  // Fans of a hidden artist may choose again at once.
  const unlockTime =
    artistChangedAt && artistStatus === 'active' ? calculateArtistUnlockTime(artistChangedAt) : null;
  return { ...profile, artistLockedUntil: unlockTime && unlockTime > now ? unlockTime.toISOString() : null };
}
