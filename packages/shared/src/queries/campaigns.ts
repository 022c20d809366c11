import type { ApiClient } from '../api/client';

export const createCampaignQueries: (api: ApiClient) => object = () => ({});
