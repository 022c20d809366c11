import type { FanSummary } from '@cheerline/shared/api/endpoints/board';
import { useMutation } from '@tanstack/react-query';
import { useCopy } from '@/hooks/app/useCopy';
import { api } from '@/lib/api/client';
import { showErrorToast } from '@/lib/api/error-message';
import { invalidateScopes } from '@/lib/api/query-client';
import { showToast } from '@/lib/stores/toast';
import { Button } from '../ui/Button';
import { MenuRow } from '../ui/MenuRow';
import { FanImage } from './FanImage';

export function BlockedFanRow({ fan }: { fan: FanSummary }) {
  const { t } = useCopy();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: ({ id }: FanSummary) => api.unblockFan({ params: { id } }),
    onSuccess: (_response, unblockedFan) => {
      showToast(t('board.unblocked', unblockedFan));
      invalidateScopes('board');
    },
    onError: showErrorToast,
  });

  return (
    <MenuRow
      leading={<FanImage fan={fan} />}
      title={fan.nickname}
      trailing={
        <Button
          variant="secondary"
          isCompact
          requiresNetwork
          label={t('board.unblock')}
          accessibilityLabel={t('board.unblockFan', fan)}
          isLoading={isPending && variables.id === fan.id}
          onPress={() => mutate(fan)}
        />
      }
    />
  );
}
