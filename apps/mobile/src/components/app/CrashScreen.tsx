import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useCopy } from '@/hooks/app/useCopy';
import { Column } from '../ui/Layout';
import { StateMessage } from '../ui/StateMessage';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useCopy();
  return (
    <Column isFlexible justify="center">
      <StateMessage
        icon={CircleAlert}
        title={t('common.crashTitle')}
        message={t('common.crashBody')}
        action={{ label: t('common.retry'), onPress: () => void retry() }}
      />
    </Column>
  );
}
