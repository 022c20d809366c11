import type { notificationEndpoints } from '@cheerline/shared/api/endpoints/notifications';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';
import { setPushToken } from './push';

export function createNotificationHandlers({ db }: AppContext): Handlers<typeof notificationEndpoints> {
  return {
    setPushToken: async ({ user, session, body }) => {
      await setPushToken(db, { userId: user.id, sessionHash: session.tokenHash, pushToken: body.token });
      return {};
    },
  };
}
