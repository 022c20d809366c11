import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';

export function createSystemQueries(api: ApiClient) {
  return {
    getFeatures: () => queryOptions({ queryKey: ['system', 'features'], queryFn: () => api.getFeatures() }),
  };
}
