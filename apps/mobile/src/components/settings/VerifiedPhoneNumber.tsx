import { useMutation, useQuery } from '@tanstack/react-query';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useCopy } from '@/hooks/app/useCopy';
import { setAccountSettings } from '@/lib/api/account-settings';
import { api, queries } from '@/lib/api/client';
import { showErrorToast } from '@/lib/api/error-message';
import { showToast } from '@/lib/stores/toast';
import { RowGroup } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';
import { TextButton } from '../ui/TextButton';

export function VerifiedPhoneNumber() {
  const { t } = useCopy();
  const { data: settings } = useQuery(queries.account.getSettings());
  const removal = useMutation({
    mutationFn: async () => setAccountSettings(await api.removePhoneNumber()),
    onSuccess: () => showToast(t('account.phoneRemoved')),
    onError: showErrorToast,
  });
  if (!settings?.phoneNumber) return null;

  return (
    <RowGroup>
      <MenuRow
        icon={Smartphone}
        title={settings.phoneNumber}
        description={t('account.phoneVerifiedLabel')}
        trailing={
          <TextButton
            label={t('account.removePhone')}
            isDisabled={removal.isPending}
            onPress={() => removal.mutate()}
          />
        }
      />
    </RowGroup>
  );
}
