import type { ApiClient } from '../api/client';
import { createArtistRequestQueries } from './artist-requests';
import { createArtistQueries } from './artists';
import { createGaugeQueries } from './gauge';
import { createMissionQueries } from './missions';
import { createProfileQueries } from './profile';
import { createSystemQueries } from './system';
import { createPointQueries } from './points';
import { createRoundQueries } from './rounds';
import { createCampaignQueries } from './campaigns';
import { createTargetQueries } from './targets';
import { createRankingQueries } from './ranking';
import { createPolicyQueries } from './policy';
import { createRightsQueries } from './rights';
import { createBoardQueries } from './board';
import { createModerationQueries } from './moderation';
import { createAccountQueries } from './account';
import { createInquiryQueries } from './inquiries';
import { createNoticeQueries } from './notices';
import { createNotificationQueries } from './notifications';

export function createQueries(api: ApiClient) {
  return {
    artistRequests: createArtistRequestQueries(api),
    artists: createArtistQueries(api),
    gauge: createGaugeQueries(api),
    missions: createMissionQueries(api),
    profile: createProfileQueries(api),
    points: createPointQueries(api),
    rounds: createRoundQueries(api),
    campaigns: createCampaignQueries(api),
    targets: createTargetQueries(api),
    ranking: createRankingQueries(api),
    policy: createPolicyQueries(api),
    rights: createRightsQueries(api),
    board: createBoardQueries(api),
    moderation: createModerationQueries(api),
    account: createAccountQueries(api),
    inquiries: createInquiryQueries(api),
    notices: createNoticeQueries(api),
    notifications: createNotificationQueries(api),
    system: createSystemQueries(api),
  };
}

/** The first element of every query key. Operator data uses `admin`, which is never written to disk. */
export type QueryScope = keyof ReturnType<typeof createQueries> | 'admin';
