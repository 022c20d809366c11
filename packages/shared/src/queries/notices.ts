import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import { createPagedQueryOptions } from './paged-query';

export function createNoticeQueries(api: ApiClient) {
  return {
    listAll: () =>
      createPagedQueryOptions(['notices', 'list'], (cursor) => api.listNotices({ query: { cursor } })),
    getOne: (id: string) =>
      queryOptions({ queryKey: ['notices', 'detail', id], queryFn: () => api.getNotice({ params: { id } }) }),
    /** Not cached, so that an edit starts from the current revision. */
    getForEditing: (id: string) =>
      queryOptions({
        queryKey: ['admin', 'notice', id],
        queryFn: () => api.getNotice({ params: { id } }),
        gcTime: 0,
      }),
  };
}
