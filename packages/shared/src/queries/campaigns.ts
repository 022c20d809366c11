import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import type { CampaignStatus } from '../rules/campaigns';
import { createPagedQueryOptions } from './paged-query';

export function createCampaignQueries(api: ApiClient) {
  return {
    listPublic: (filter: { artistId?: string; status?: CampaignStatus }) =>
      createPagedQueryOptions(['campaigns', 'list', filter], (cursor) =>
        api.listCampaigns({ query: { ...filter, cursor } }),
      ),
    getOne: (id: string) =>
      queryOptions({
        queryKey: ['campaigns', 'detail', id],
        queryFn: () => api.getCampaign({ params: { id } }),
      }),
    getOverview: (artistId: string) =>
      queryOptions({
        queryKey: ['campaigns', 'overview', artistId],
        queryFn: () => api.getCampaignOverview({ params: { id: artistId } }),
      }),
    listTickets: () =>
      createPagedQueryOptions(['campaigns', 'tickets'], (cursor) => api.listTickets({ query: { cursor } })),
    getUnseenWin: () =>
      queryOptions({ queryKey: ['campaigns', 'unseenWin'], queryFn: () => api.getUnseenWin() }),
    listForOperator: (status: CampaignStatus) =>
      createPagedQueryOptions(['admin', 'campaigns', status], (cursor) =>
        api.listOperatorCampaigns({ query: { status, cursor } }),
      ),
    getForecast: () =>
      createPagedQueryOptions(['admin', 'forecast'], (cursor) =>
        api.getCampaignForecast({ query: { cursor } }),
      ),
    getForOperator: (id: string) =>
      queryOptions({
        queryKey: ['admin', 'campaign', id],
        queryFn: () => api.getOperatorCampaign({ params: { id } }),
        // A form takes its initial values and version from this query, so it must not start from cached data.
        gcTime: 0,
      }),
  };
}
