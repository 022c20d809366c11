import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';

export function createGaugeQueries(api: ApiClient) {
  return {
    getOpen: (artistId: string) =>
      queryOptions({
        queryKey: ['gauge', artistId, 'open'],
        queryFn: () => api.getGauge({ params: { artistId } }),
      }),
  };
}
