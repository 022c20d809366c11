import type { ApiClient } from '../api/client';

export const createPolicyQueries: (api: ApiClient) => object = () => ({});
