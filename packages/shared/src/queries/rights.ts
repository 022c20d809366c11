import type { ApiClient } from '../api/client';

export const createRightsQueries: (api: ApiClient) => object = () => ({});
