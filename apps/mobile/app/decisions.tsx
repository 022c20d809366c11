import { useInfiniteQuery } from '@tanstack/react-query';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { DecisionCard } from '@/components/policy/DecisionCard';
import { Callout } from '@/components/ui/Callout';
import { BackHeader } from '@/components/ui/Headers';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';

export default function DecisionLogScreen() {
  const { t, language } = useCopy();
  const decisionsQuery = useInfiniteQuery(queries.policy.listDecisions(language));
  return (
    <Screen layout="list" header={<BackHeader title={t('policy.decisionsTitle')} fallback="/independence" />}>
      <PagedList
        query={decisionsQuery}
        itemLayout="cards"
        header={<Callout tone="accent" icon={ScrollText} message={t('policy.decisionsIntro')} />}
        getKey={(decision) => decision.id}
        renderItem={(decision) => <DecisionCard decision={decision} />}
        emptyState={
          <StateMessage
            icon={ScrollText}
            title={t('policy.decisionsEmptyTitle')}
            message={t('policy.decisionsEmptyBody')}
          />
        }
      />
    </Screen>
  );
}
