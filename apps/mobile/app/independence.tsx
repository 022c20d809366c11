import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { IndependencePrinciples } from '@/components/independence/IndependencePrinciples';
import { PublicTotals } from '@/components/independence/PublicTotals';
import { RightsRequestMenuRow } from '@/components/independence/RightsRequestRow';
import { LegalLinks } from '@/components/policy/LegalLinks';
import { RowGroup } from '@/components/ui/Card';
import { BackHeader } from '@/components/ui/Headers';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';
import { usePullToRefresh } from '@/hooks/app/usePullToRefresh';

export default function IndependenceScreen() {
  const { t } = useCopy();
  const refresh = usePullToRefresh();
  return (
    <Screen header={<BackHeader title={t('policy.independenceTitle')} />} refresh={refresh}>
      <IndependencePrinciples />
      <PublicTotals />
      <RowGroup>
        <MenuRow
          icon={BookOpen}
          title={t('policy.title')}
          description={t('policy.hint')}
          onPress={() => router.push('/policy')}
        />
        <MenuRow
          icon={ScrollText}
          title={t('policy.decisionsTitle')}
          description={t('policy.decisionsHint')}
          onPress={() => router.push('/decisions')}
        />
        <RightsRequestMenuRow />
      </RowGroup>
      <LegalLinks />
    </Screen>
  );
}
