import type { ApiClient } from '../api/client';
import { createArtistRequestQueries } from './artist-requests';
import { createArtistQueries } from './artists';
import { createGaugeQueries } from './gauge';
import { createMissionQueries } from './missions';
import { createProfileQueries } from './profile';
import { createSystemQueries } from './system';

export function createQueries(api: ApiClient) {
  return {
    artistRequests: createArtistRequestQueries(api),
    artists: createArtistQueries(api),
    gauge: createGaugeQueries(api),
    missions: createMissionQueries(api),
    profile: createProfileQueries(api),
    system: createSystemQueries(api),
  };
}

/** The first element of every query key. Operator data uses `admin`, which is never written to disk. */
export type QueryScope = keyof ReturnType<typeof createQueries> | 'admin';
