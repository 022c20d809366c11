import type { ApiClient } from '../api/client';

export const createBoardQueries: (api: ApiClient) => object = () => ({});
