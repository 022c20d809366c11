import { useCopy } from '@/hooks/app/useCopy';
import { setAccountSettings } from '@/lib/api/account-settings';
import { api } from '@/lib/api/client';
import { navigateBack } from '@/lib/device/navigation';
import { showToast } from '@/lib/stores/toast';
import { CodeEntry } from '../auth/CodeEntry';
import { TextButton } from '../ui/TextButton';

export function PhoneCodeForm({ phoneNumber, onCancel }: { phoneNumber: string; onCancel: () => void }) {
  const { t } = useCopy();

  async function verifyCode(code: string): Promise<void> {
    await setAccountSettings(await api.verifyPhoneNumber({ body: { code } }));
    showToast(t('account.phoneVerified'));
    navigateBack('/settings');
  }

  return (
    <CodeEntry
      instructions={t('account.phoneCodeBody', { phoneNumber })}
      submitLabel={t('account.verifyPhone')}
      onSubmit={verifyCode}
      onResend={() => api.requestPhoneCode({ body: { phoneNumber } })}
    >
      <TextButton label={t('account.useAnotherPhone')} color="quiet" onPress={onCancel} />
    </CodeEntry>
  );
}
