import type { ApiClient } from '../api/client';

export const createTargetQueries: (api: ApiClient) => object = () => ({});
