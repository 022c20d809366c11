import { useMutation } from '@tanstack/react-query';
import { saveAccountSettings } from '@/lib/api/account-settings';
import { showErrorToast } from '@/lib/api/error-message';
import { usePushStore } from '@/lib/stores/push';
import { useDeviceServices } from '@/providers/device-services';
import { usePushRegistration } from './usePushRegistration';

/** Combines the account's opt-in with this device's permission. Only switching on shows the system prompt. */
export function usePushSetting(isPushEnabled: boolean) {
  const hasPushGateway = useDeviceServices().push !== undefined;
  const isPermissionMissing = usePushStore((state) => hasPushGateway && !state.hasDeviceToken);
  const registration = usePushRegistration();
  const update = useMutation({
    mutationFn: async (isEnabled: boolean) => {
      if (isEnabled) await registration.mutateAsync({ canPrompt: true });
      await saveAccountSettings({ isPushEnabled: isEnabled });
    },
    onError: showErrorToast,
  });

  return {
    hasPushGateway,
    isEnabled: update.isPending ? update.variables : isPushEnabled && !isPermissionMissing,
    isDenied: registration.isSuccess && isPermissionMissing,
    isSaving: update.isPending,
    setEnabled: (isEnabled: boolean) => update.mutate(isEnabled),
  };
}
