import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { useCopy } from '@/hooks/app/useCopy';
import { StateMessage } from './StateMessage';

export function NotFoundMessage({ message }: { message: string }) {
  const { t } = useCopy();
  return (
    <StateMessage
      icon={Signpost}
      title={t('common.notFoundTitle')}
      message={message}
      action={{ label: t('common.goHome'), onPress: () => router.dismissTo('/') }}
    />
  );
}
