import type { ApiClient } from '../api/client';

export const createInquiryQueries: (api: ApiClient) => object = () => ({});
