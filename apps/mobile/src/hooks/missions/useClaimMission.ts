import { useMutation } from '@tanstack/react-query';
import { api, queries } from '@/lib/api/client';
import { showErrorToast } from '@/lib/api/error-message';
import { invalidateScopes, queryClient } from '@/lib/api/query-client';
import { setBalance } from '@/lib/api/session';
import { playSuccessHaptic } from '@/lib/device/haptics';

export function useClaimMission(kind: 'attendance') {
  return useMutation({
    mutationFn: () => api.claimMission({ params: { kind }, body: {} }),
    onSuccess: (claim) => {
      playSuccessHaptic();
      setBalance(claim.balance);
      queryClient.setQueryData(queries.missions.getStatus().queryKey, claim);
    },
    onError: (error) => {
      showErrorToast(error);
      invalidateScopes('missions', 'profile');
    },
  });
}
