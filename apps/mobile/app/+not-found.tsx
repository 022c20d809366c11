import { Column } from '@/components/ui/Layout';
import { NotFoundMessage } from '@/components/ui/NotFoundMessage';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';

export default function NotFoundScreen() {
  const { t } = useCopy();
  return (
    <Screen>
      <Column isFlexible justify="center">
        <NotFoundMessage message={t('common.notFoundBody')} />
      </Column>
    </Screen>
  );
}
