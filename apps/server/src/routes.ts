import type { Endpoints } from '@cheerline/shared/api';
import type { AppContext } from './context';
import { createArtistRequestHandlers } from './features/artist-requests/routes';
import { createArtistHandlers } from './features/artists/routes';
import type { RequestLimiters } from './features/auth/request-limiter';
import { createAuthHandlers } from './features/auth/routes';
import { createFillHandlers } from './features/fills/routes';
import type { GaugeBroadcaster } from './features/gauge/broadcaster';
import { createGaugeHandlers, createGaugeLinkPreviews } from './features/gauge/routes';
import { createMediaHandlers } from './features/media/routes';
import { createMissionHandlers } from './features/missions/routes';
import { createNotificationHandlers } from './features/notifications/routes';
import { createProfileHandlers } from './features/profile/routes';
import { createSystemHandlers } from './features/system/routes';
import type { Handlers } from './http/handlers';
import type { LinkPreviews } from './http/link-preview';
import { createPointHandlers } from './features/points/routes';
import { createRoundHandlers } from './features/rounds/routes';
import { createCampaignHandlers, createCampaignLinkPreviews } from './features/campaigns/routes';
import { createTargetHandlers } from './features/targets/routes';
import { createRankingHandlers } from './features/ranking/routes';
import { createPolicyHandlers } from './features/policy/routes';
import { createRightsHandlers } from './features/rights/routes';
import { createBoardHandlers } from './features/board/routes';
import { createModerationHandlers } from './features/moderation/routes';
import { createAccountHandlers } from './features/account/routes';
import { createInquiryHandlers } from './features/inquiries/routes';
import { createNoticeHandlers } from './features/notices/routes';
import { createAdminHandlers } from './features/admin/routes';

export function createHandlers(
  context: AppContext,
  limiters: RequestLimiters,
  gaugeBroadcaster: GaugeBroadcaster,
): Handlers<Endpoints> {
  return {
    ...createArtistHandlers(context),
    ...createArtistRequestHandlers(context),
    ...createAuthHandlers(context),
    ...createFillHandlers(context, limiters.account),
    ...createGaugeHandlers(context, gaugeBroadcaster),
    ...createMediaHandlers(context),
    ...createMissionHandlers(context),
    ...createNotificationHandlers(context),
    ...createProfileHandlers(context),
    ...createPointHandlers(context),
    ...createRoundHandlers(context),
    ...createCampaignHandlers(context),
    ...createTargetHandlers(context),
    ...createRankingHandlers(context),
    ...createPolicyHandlers(context),
    ...createRightsHandlers(context),
    ...createBoardHandlers(context),
    ...createModerationHandlers(context),
    ...createAccountHandlers(context),
    ...createInquiryHandlers(context),
    ...createNoticeHandlers(context),
    ...createAdminHandlers(context),
    ...createSystemHandlers(context),
  };
}

export function createLinkPreviews(context: AppContext): LinkPreviews {
  return {
    ...createCampaignLinkPreviews(context),
    ...createGaugeLinkPreviews(context),
  };
}
