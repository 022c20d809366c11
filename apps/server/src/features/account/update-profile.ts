import type { Profile } from '@cheerline/shared/api/endpoints/profile';
import type { AppContext } from '../../context';
import { attachMedia, setMediaStatus } from '../media/references';
import { lockUser } from '../profile/lock-user';
import { reserveNickname } from '../profile/nickname';
import { getProfile } from '../profile/profile';

/** An undefined `changes.photoUrl` keeps the photo, and null removes it. */
export function updateProfile(
  { db, clock }: AppContext,
  userId: string,
  changes: { nickname: string; photoUrl?: string | null },
): Promise<Profile> {
  return db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    const profile = await getProfile(trx, userId, clock.now());
    const { nickname, photoUrl = profile.photoUrl } = changes;

    if (photoUrl !== profile.photoUrl) {
      if (photoUrl !== null)
        await attachMedia(trx, { url: photoUrl, ownerId: userId, purpose: 'profile', field: 'photoUrl' });
      if (profile.photoUrl !== null) await setMediaStatus(trx, [profile.photoUrl], 'deleted');
    }
    const nicknameColumns = nickname === profile.nickname ? {} : await reserveNickname(trx, nickname, userId);
    await trx
      .updateTable('users')
      .set({ ...nicknameColumns, photoUrl })
      .where('id', '=', userId)
      .execute();
    return { ...profile, nickname, photoUrl };
  });
}
