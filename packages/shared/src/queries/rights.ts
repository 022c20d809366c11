import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import type { RightsRequestSummary, RightsSubjectKey } from '../api/endpoints/rights';
import { createPagedQueryOptions } from './paged-query';

const PHOTO_PAGE_SIZE = 12;

export function createRightsQueries(api: ApiClient) {
  return {
    getSubject: (params: RightsSubjectKey) =>
      queryOptions({
        queryKey: ['rights', 'subject', params],
        queryFn: () => api.getRightsSubject({ params }),
      }),
    listBoardPhotos: (id: string) =>
      createPagedQueryOptions(['admin', 'boardPhotos', id], (cursor) =>
        api.listRemovablePhotos({ params: { id }, query: { cursor, limit: PHOTO_PAGE_SIZE } }),
      ),
    listRequests: (status: RightsRequestSummary['status']) =>
      createPagedQueryOptions(['admin', 'rightsRequests', status], (cursor) =>
        api.listRightsRequests({ query: { status, cursor } }),
      ),
    getRequest: (id: string) =>
      queryOptions({
        queryKey: ['admin', 'rightsRequest', id],
        queryFn: () => api.getRightsRequest({ params: { id } }),
        // The decision form starts from the artist's details, so they must not be stale.
        gcTime: 0,
      }),
  };
}
