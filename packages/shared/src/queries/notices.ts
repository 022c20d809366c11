import type { ApiClient } from '../api/client';

export const createNoticeQueries: (api: ApiClient) => object = () => ({});
