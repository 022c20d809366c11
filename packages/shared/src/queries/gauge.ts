import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import type { Gauge } from '../api/endpoints/gauge';
import { advanceGauge } from '../rules/gauge';

export function createGaugeQueries(api: ApiClient) {
  return {
    getOpen: (artistId: string) =>
      queryOptions({
        queryKey: ['gauge', artistId, 'open'],
        queryFn: async ({ client, queryKey }) => {
          const gaugeBeforeRequest = client.getQueryData<Gauge>(queryKey);
          const fetchedGauge = await api.getGauge({ params: { artistId } });
          const cachedGauge = client.getQueryData<Gauge>(queryKey);
          // Only a stream event or receipt that arrived during the request can be newer than its response.
          const wasUpdated = cachedGauge !== undefined && cachedGauge !== gaugeBeforeRequest;
          return wasUpdated ? advanceGauge(fetchedGauge, cachedGauge) : fetchedGauge;
        },
      }),
  };
}
