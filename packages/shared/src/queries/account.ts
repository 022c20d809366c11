import type { ApiClient } from '../api/client';

export const createAccountQueries: (api: ApiClient) => object = () => ({});
