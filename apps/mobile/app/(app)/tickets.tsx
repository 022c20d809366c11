import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import { TicketStub } from '@/components/ads/TicketStub';
import { AppText } from '@/components/ui/AppText';
import { BackHeader } from '@/components/ui/Headers';
import { PagedList } from '@/components/ui/PagedList';
import { CardPlaceholder } from '@/components/ui/Placeholders';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';

export default function TicketsScreen() {
  const { t } = useCopy();
  const ticketsQuery = useInfiniteQuery(queries.campaigns.listTickets());
  return (
    <Screen layout="list" header={<BackHeader title={t('campaigns.ticketsTitle')} fallback="/my" />}>
      <PagedList
        query={ticketsQuery}
        itemLayout="cards"
        getKey={(ticket) => ticket.id}
        renderItem={(ticket) => <TicketStub ticket={ticket} />}
        header={<AppText color="quiet">{t('campaigns.ticketsHint')}</AppText>}
        placeholder={<CardPlaceholder bodyHeight={40} />}
        emptyState={
          <StateMessage
            icon={Ticket}
            title={t('campaigns.ticketsEmptyTitle')}
            message={t('campaigns.ticketsEmptyBody')}
            action={{ label: t('common.goHome'), onPress: () => router.dismissTo('/') }}
          />
        }
      />
    </Screen>
  );
}
