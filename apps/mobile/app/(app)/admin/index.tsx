import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { RowGroup } from '@/components/ui/Card';
import { BackHeader } from '@/components/ui/Headers';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useCopy } from '@/hooks/app/useCopy';

export default function AdminScreen() {
  const { t } = useCopy();
  return (
    <Screen header={<BackHeader title={t('admin.title')} fallback="/my" />}>
      <Section title={t('admin.queues')}>
        <RowGroup>
          <MenuRow
            icon={UserPlus}
            title={t('artistRequests.queueTitle')}
            description={t('artistRequests.queueHint')}
            onPress={() => router.push('/admin/artist-requests')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
