import { useMutation } from '@tanstack/react-query';
import { api } from '@/lib/api/client';
import { usePushStore } from '@/lib/stores/push';
import { useDeviceServices } from '@/providers/device-services';

/** Sends this device's push token to the server. A denied permission sends null, which stops pushes. */
export function usePushRegistration() {
  const { push } = useDeviceServices();
  return useMutation({
    mutationFn: async (options: { canPrompt: boolean }) => {
      if (!push) return null;
      const token = await push.register(options);
      await api.setPushToken({ body: { token } });
      await usePushStore.setState({ hasDeviceToken: token !== null });
      return token;
    },
  });
}
