import type { ApiClient } from '../api/client';

export const createModerationQueries: (api: ApiClient) => object = () => ({});
