import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useCopy } from '@/hooks/app/useCopy';

export default function NotFoundScreen() {
  const { t } = useCopy();
  return (
    <Screen>
      <Column isFlexible justify="center">
        <StateMessage
          icon={Signpost}
          title={t('common.notFoundTitle')}
          message={t('common.notFoundBody')}
          action={{ label: t('common.goHome'), onPress: () => router.replace('/') }}
        />
      </Column>
    </Screen>
  );
}
