import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import type { LegalDocumentName } from '../api/endpoints/policy';
import type { Language } from '../copy/language';
import { createPagedQueryOptions } from './paged-query';

export function createPolicyQueries(api: ApiClient) {
  return {
    getCurrent: () => queryOptions({ queryKey: ['policy', 'current'], queryFn: () => api.getPolicy() }),
    getTotals: () => queryOptions({ queryKey: ['policy', 'totals'], queryFn: () => api.getPublicTotals() }),
    getDocument: (name: LegalDocumentName) =>
      queryOptions({
        queryKey: ['policy', 'document', name],
        queryFn: () => api.getLegalDocument({ params: { name } }),
      }),
    listDecisions: (language: Language) =>
      createPagedQueryOptions(['policy', 'decisions', language], (cursor) =>
        api.listDecisions({ query: { cursor } }),
      ),
    listOperatorActions: (language: Language) =>
      createPagedQueryOptions(['admin', 'log', language], (cursor) =>
        api.listOperatorActions({ query: { cursor } }),
      ),
  };
}
