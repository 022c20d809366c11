import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';

export function createAccountQueries(api: ApiClient) {
  return {
    getSettings: () =>
      queryOptions({ queryKey: ['account', 'settings'], queryFn: () => api.getAccountSettings() }),
    getInviteCount: () =>
      queryOptions({ queryKey: ['account', 'inviteCount'], queryFn: () => api.getInviteCount() }),
    getAdminOverview: () =>
      queryOptions({ queryKey: ['admin', 'overview'], queryFn: () => api.getAdminOverview() }),
    getInvite: (code: string) =>
      queryOptions({
        queryKey: ['account', 'invite', code],
        queryFn: () => api.getInvite({ params: { code } }),
      }),
  };
}
