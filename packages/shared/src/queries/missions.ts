import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';

export function createMissionQueries(api: ApiClient) {
  return {
    getStatus: () =>
      queryOptions({ queryKey: ['missions', 'status'], queryFn: () => api.getMissionStatus() }),
  };
}
