import type { Endpoints } from '@cheerline/shared/api';
import type { AppContext } from './context';
import { createArtistRequestHandlers } from './features/artist-requests/routes';
import { createArtistHandlers } from './features/artists/routes';
import type { RequestLimiters } from './features/auth/request-limiter';
import { createAuthHandlers } from './features/auth/routes';
import { createFillHandlers } from './features/fills/routes';
import { createGaugeHandlers, createGaugeLinkPreviews } from './features/gauge/routes';
import { createMediaHandlers } from './features/media/routes';
import { createMissionHandlers } from './features/missions/routes';
import { createNotificationHandlers } from './features/notifications/routes';
import { createProfileHandlers } from './features/profile/routes';
import { createSystemHandlers } from './features/system/routes';
import type { Handlers } from './http/handlers';
import type { LinkPreviews } from './http/link-preview';

export function createHandlers(context: AppContext, limiters: RequestLimiters): Handlers<Endpoints> {
  return {
    ...createArtistHandlers(context),
    ...createArtistRequestHandlers(context),
    ...createAuthHandlers(context),
    ...createFillHandlers(context, limiters.account),
    ...createGaugeHandlers(context),
    ...createMediaHandlers(context),
    ...createMissionHandlers(context),
    ...createNotificationHandlers(context),
    ...createProfileHandlers(context),
    ...createSystemHandlers(context),
  };
}

export function createLinkPreviews(context: AppContext): LinkPreviews {
  return {
    ...createGaugeLinkPreviews(context),
  };
}
