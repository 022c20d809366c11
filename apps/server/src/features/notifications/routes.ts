import type { notificationEndpoints } from '@cheerline/shared/api/endpoints/notifications';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';
import { countUnreadItems, listInboxItems, markInboxRead } from './inbox';
import { removePushToken, storePushToken } from './push-tokens';

export function createNotificationHandlers({ db }: AppContext): Handlers<typeof notificationEndpoints> {
  return {
    setPushToken: async ({ user, session, body }) => {
      const deviceSession = { userId: user.id, sessionHash: session.tokenHash };
      if (body.token === null) await removePushToken(db, deviceSession);
      else await storePushToken(db, deviceSession, body.token);
      return {};
    },
    listInboxItems: ({ user, query }) => listInboxItems(db, user.id, query),
    getUnreadCount: async ({ user }) => ({ unreadCount: await countUnreadItems(db, user.id) }),
    markInboxRead: async ({ user, body }) => {
      await markInboxRead(db, user.id, body.lastSequence);
      return { unreadCount: await countUnreadItems(db, user.id) };
    },
  };
}
