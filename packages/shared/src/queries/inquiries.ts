import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import type { InquiryStatus } from '../api/endpoints/inquiries';
import { createPagedQueryOptions } from './paged-query';

export function createInquiryQueries(api: ApiClient) {
  return {
    listOwn: () =>
      createPagedQueryOptions(['inquiries', 'list'], (cursor) => api.listOwnInquiries({ query: { cursor } })),
    getOwn: (id: string) =>
      queryOptions({
        queryKey: ['inquiries', 'detail', id],
        queryFn: () => api.getOwnInquiry({ params: { id } }),
      }),
    listReviews: (status: InquiryStatus) =>
      createPagedQueryOptions(['admin', 'inquiries', status], (cursor) =>
        api.listInquiryReviews({ query: { status, cursor } }),
      ),
    getReview: (id: string) =>
      queryOptions({
        queryKey: ['admin', 'inquiry', id],
        queryFn: () => api.getInquiryReview({ params: { id } }),
      }),
  };
}
