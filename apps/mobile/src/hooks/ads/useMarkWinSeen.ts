import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api, queries } from '@/lib/api/client';
import { queryClient } from '@/lib/api/query-client';

const RETRY_COUNT = 2;

/** A failure is not shown, since its only effect is that the win appears again on the next visit. */
export function useMarkWinSeen(campaignId: string): void {
  const { mutate: markWinSeen } = useMutation({
    mutationFn: (id: string) => api.markWinSeen({ params: { id } }),
    retry: RETRY_COUNT,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queries.campaigns.getUnseenWin().queryKey }),
  });
  useEffect(() => markWinSeen(campaignId), [markWinSeen, campaignId]);
}
