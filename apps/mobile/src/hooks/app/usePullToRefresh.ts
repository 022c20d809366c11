import { useMutation } from '@tanstack/react-query';
import { queryClient } from '@/lib/api/query-client';

export function usePullToRefresh() {
  const { mutate, isPending } = useMutation({ mutationFn: () => queryClient.invalidateQueries() });
  return { isRefreshing: isPending, onRefresh: () => mutate() };
}
