import { useInfiniteQuery } from '@tanstack/react-query';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { OperatorActionRow } from '@/components/policy/OperatorActionRow';
import { Callout } from '@/components/ui/Callout';
import { BackHeader } from '@/components/ui/Headers';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';

export default function OperatorLogScreen() {
  const { t, language } = useCopy();
  const actionsQuery = useInfiniteQuery(queries.policy.listOperatorActions(language));
  return (
    <Screen layout="list" header={<BackHeader title={t('policy.logTitle')} fallback="/admin" />}>
      <PagedList
        query={actionsQuery}
        header={<Callout message={t('policy.logIntro')} />}
        getKey={(action) => action.id}
        renderItem={(action) => <OperatorActionRow action={action} />}
        emptyState={
          <StateMessage
            icon={ScrollText}
            title={t('policy.logEmptyTitle')}
            message={t('policy.logEmptyBody')}
          />
        }
      />
    </Screen>
  );
}
