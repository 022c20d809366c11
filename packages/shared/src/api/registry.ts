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
  ...systemEndpoints,
};

export type Endpoints = typeof endpoints;
