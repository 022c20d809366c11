import { ApiError } from '@cheerline/shared/api';
import type { Profile } from '@cheerline/shared/api/endpoints/profile';
import type { AppContext } from '../../context';
import { countSuccessfulInvite } from '../account/invites';
import { lockActiveArtist } from '../artists/lock-artists';
import { countNewFan } from '../ranking/new-fans';
import { lockUser } from './lock-user';
import { getProfile } from './profile';

export function chooseArtist({ db, clock }: AppContext, userId: string, artistId: string): Promise<Profile> {
  return db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, userId);
    await lockActiveArtist(trx, artistId);
    const now = clock.now();

    const profile = await getProfile(trx, userId, now);
    if (user.artistId === artistId) return profile;
    if (profile.artistLockedUntil !== null) {
      throw new ApiError(409, 'artistChangeLocked', { lockedUntil: profile.artistLockedUntil });
    }

    const isNewFan = user.artistChangedAt === null && user.previousDeletionDay === null;
    await trx
      .updateTable('users')
      .set({ artistId, artistChangedAt: now, ...(isNewFan && { isNewFanCounted: true }) })
      .where('id', '=', userId)
      .execute();
    if (isNewFan) {
      await countNewFan(trx, artistId, now);
      await countSuccessfulInvite(trx, userId);
    }
    return getProfile(trx, userId, now);
  });
}
