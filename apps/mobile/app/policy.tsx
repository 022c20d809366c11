import { useQuery } from '@tanstack/react-query';
import Scale from 'lucide-react-native/icons/scale';
import { PolicySections } from '@/components/policy/PolicySections';
import { Callout } from '@/components/ui/Callout';
import { BackHeader } from '@/components/ui/Headers';
import { CardPlaceholder } from '@/components/ui/Placeholders';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';

export default function PolicyScreen() {
  const { t } = useCopy();
  const policyQuery = useQuery(queries.policy.getCurrent());
  return (
    <Screen header={<BackHeader title={t('policy.title')} fallback="/independence" />}>
      <Callout tone="accent" icon={Scale} message={t('policy.intro')} />
      <QueryView query={policyQuery} placeholder={<CardPlaceholder bodyHeight={320} />}>
        {(policy) => <PolicySections policy={policy} />}
      </QueryView>
    </Screen>
  );
}
