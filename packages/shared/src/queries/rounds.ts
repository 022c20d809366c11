import type { ApiClient } from '../api/client';

export const createRoundQueries: (api: ApiClient) => object = () => ({});
