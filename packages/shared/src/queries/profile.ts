import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';

export function createProfileQueries(api: ApiClient) {
  return {
    getOwn: () => queryOptions({ queryKey: ['profile'], queryFn: () => api.getProfile() }),
  };
}
