import { infiniteQueryOptions, type QueryKey } from '@tanstack/react-query';
import type { Page } from '../api/schemas';

export function createPagedQueryOptions<Result extends Page<unknown>>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Result>,
) {
  return infiniteQueryOptions({
    queryKey,
    // The first page parameter is `null` because `undefined` does not survive the persisted JSON cache.
    initialPageParam: null as string | null,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  });
}
