import type { ApiClient } from '../api/client';

export const createRankingQueries: (api: ApiClient) => object = () => ({});
