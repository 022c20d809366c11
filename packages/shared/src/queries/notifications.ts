import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import { createPagedQueryOptions } from './paged-query';

export function createNotificationQueries(api: ApiClient) {
  return {
    listInbox: () =>
      createPagedQueryOptions(['notifications', 'inbox'], (cursor) =>
        api.listInboxItems({ query: { cursor } }),
      ),
    getUnreadCount: () =>
      queryOptions({ queryKey: ['notifications', 'unreadCount'], queryFn: () => api.getUnreadCount() }),
  };
}
