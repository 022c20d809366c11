import type { ApiClient } from '../api/client';

export const createNotificationQueries: (api: ApiClient) => object = () => ({});
