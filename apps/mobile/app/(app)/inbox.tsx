import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { InboxItemCard } from '@/components/notifications/InboxItemCard';
import { IconButton } from '@/components/ui/IconButton';
import { BackHeader } from '@/components/ui/Headers';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useCopy } from '@/hooks/app/useCopy';
import { useInbox } from '@/hooks/notifications/useInbox';

export default function InboxScreen() {
  const { t } = useCopy();
  const inboxQuery = useInbox();
  const settingsAction = { label: t('notifications.openSettings'), onPress: () => router.push('/settings') };
  return (
    <Screen
      layout="list"
      header={
        <BackHeader
          title={t('notifications.inboxTitle')}
          trailing={<IconButton icon={Settings} {...settingsAction} />}
        />
      }
    >
      <PagedList
        query={inboxQuery}
        itemLayout="cards"
        getKey={(item) => item.id}
        renderItem={(item) => <InboxItemCard item={item} />}
        emptyState={
          <StateMessage
            icon={Bell}
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyBody')}
            action={{ ...settingsAction, variant: 'secondary' }}
          />
        }
      />
    </Screen>
  );
}
