import type { PhotoDecision } from '@cheerline/shared/api/endpoints/moderation';
import { useMutation } from '@tanstack/react-query';
import { useCopy } from '@/hooks/app/useCopy';
import { api } from '@/lib/api/client';
import { invalidateScopes } from '@/lib/api/query-client';
import { showToast } from '@/lib/stores/toast';
import { Dialog } from '../ui/Dialog';

export interface PendingDecision {
  photoId: string;
  decision: PhotoDecision;
}

export function PhotoDecisionDialog({
  photoId,
  decision,
  onClose,
}: PendingDecision & { onClose: () => void }) {
  const { t } = useCopy();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => api[decision]({ params: { id: photoId } }),
    onSuccess: () => {
      showToast(t(`moderation.${decision}Toast`));
      onClose();
    },
    onSettled: () => invalidateScopes('admin', 'board', 'artists'),
  });

  return (
    <Dialog
      title={t(`moderation.${decision}Title`)}
      message={t(`moderation.${decision}Body`)}
      error={error}
      confirm={{
        label: t(`moderation.${decision}`),
        variant: decision === 'hidePhoto' ? 'danger' : 'primary',
        requiresNetwork: true,
        isLoading: isPending,
        onPress: () => mutate(),
      }}
      onCancel={onClose}
    />
  );
}
