import { useMutation } from '@tanstack/react-query';
import { useCopy } from '@/hooks/app/useCopy';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { saveAccountSettings } from '@/lib/api/account-settings';
import { showErrorToast } from '@/lib/api/error-message';
import { invalidateScopes } from '@/lib/api/query-client';
import { Card } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';

export function AnonymitySetting({ isAnonymous }: { isAnonymous: boolean }) {
  const { t } = useCopy();
  const isOnline = useIsOnline();
  const update = useMutation({
    mutationFn: (value: boolean) => saveAccountSettings({ isAnonymous: value }),
    onSuccess: () => invalidateScopes('gauge', 'rounds'),
    onError: showErrorToast,
  });
  return (
    <Card>
      <SwitchRow
        label={t('account.anonymousLabel')}
        description={t('account.anonymousHint')}
        value={update.isPending ? update.variables : isAnonymous}
        isDisabled={!isOnline || update.isPending}
        onChange={(value) => update.mutate(value)}
      />
    </Card>
  );
}
