import type { ApiClient } from '../api/client';

export const createPointQueries: (api: ApiClient) => object = () => ({});
