import { artistRequestEndpoints } from './endpoints/artist-requests';
import { artistEndpoints } from './endpoints/artists';
import { authEndpoints } from './endpoints/auth';
import { fillEndpoints } from './endpoints/fills';
import { gaugeEndpoints } from './endpoints/gauge';
import { mediaEndpoints } from './endpoints/media';
import { missionEndpoints } from './endpoints/missions';
import { notificationEndpoints } from './endpoints/notifications';
import { profileEndpoints } from './endpoints/profile';
import { systemEndpoints } from './endpoints/system';
import { pointEndpoints } from './endpoints/points';
import { roundEndpoints } from './endpoints/rounds';
import { campaignEndpoints } from './endpoints/campaigns';
import { targetEndpoints } from './endpoints/targets';
import { rankingEndpoints } from './endpoints/ranking';
import { policyEndpoints } from './endpoints/policy';
import { rightsEndpoints } from './endpoints/rights';
import { boardEndpoints } from './endpoints/board';
import { moderationEndpoints } from './endpoints/moderation';
import { accountEndpoints } from './endpoints/account';
import { inquiryEndpoints } from './endpoints/inquiries';
import { noticeEndpoints } from './endpoints/notices';
import { adminEndpoints } from './endpoints/admin';

export const endpoints = {
  ...artistEndpoints,
  ...artistRequestEndpoints,
  ...authEndpoints,
  ...fillEndpoints,
  ...gaugeEndpoints,
  ...mediaEndpoints,
  ...missionEndpoints,
  ...notificationEndpoints,
  ...profileEndpoints,
  ...pointEndpoints,
  ...roundEndpoints,
  ...campaignEndpoints,
  ...targetEndpoints,
  ...rankingEndpoints,
  ...policyEndpoints,
  ...rightsEndpoints,
  ...boardEndpoints,
  ...moderationEndpoints,
  ...accountEndpoints,
  ...inquiryEndpoints,
  ...noticeEndpoints,
  ...adminEndpoints,
  ...systemEndpoints,
};

export type Endpoints = typeof endpoints;
