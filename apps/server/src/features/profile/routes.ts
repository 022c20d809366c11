import type { profileEndpoints } from '@cheerline/shared/api/endpoints/profile';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';
import { chooseArtist } from './choose-artist';
import { getProfile } from './profile';

export function createProfileHandlers(context: AppContext): Handlers<typeof profileEndpoints> {
  return {
    getProfile: ({ user }) => getProfile(context.db, user.id, context.clock.now()),
    chooseArtist: ({ user, body }) => chooseArtist(context, user.id, body.artistId),
  };
}
