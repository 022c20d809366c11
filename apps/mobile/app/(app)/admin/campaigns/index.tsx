import { CAMPAIGN_STATUSES, type CampaignStatus } from '@cheerline/shared/rules/campaigns';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import { AdCard, AdCardPlaceholder } from '@/components/ads/AdCard';
import { Callout } from '@/components/ui/Callout';
import { BackHeader } from '@/components/ui/Headers';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { StateMessage } from '@/components/ui/StateMessage';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';

export default function CampaignDeskScreen() {
  const { t } = useCopy();
  const [status, setStatus] = useState<CampaignStatus>('pending');
  const campaignsQuery = useInfiniteQuery(queries.campaigns.listForOperator(status));
  const tabs = CAMPAIGN_STATUSES.map((value) => ({
    value,
    label: t(value === 'pending' ? 'campaigns.deskPendingTab' : `campaigns.${value}Tab`),
  }));

  return (
    <Screen layout="list" header={<BackHeader title={t('campaigns.deskTitle')} fallback="/admin" />}>
      <PagedList
        query={campaignsQuery}
        itemLayout="cards"
        getKey={(campaign) => campaign.id}
        renderItem={(campaign) => (
          <AdCard
            campaign={campaign}
            showsArtist
            onPress={() => router.push(`/admin/campaigns/${campaign.id}`)}
          />
        )}
        header={
          <>
            <SegmentedTabs value={status} onChange={setStatus} options={tabs} />
            {status === 'pending' && <Callout message={t('campaigns.deskHint')} />}
          </>
        }
        placeholder={<AdCardPlaceholder />}
        emptyState={
          <StateMessage
            icon={Megaphone}
            title={t(`campaigns.${status}Empty`)}
            message={t('campaigns.deskEmptyBody')}
            action={{ label: t('campaigns.forecastTitle'), onPress: () => router.push('/admin/forecast') }}
          />
        }
      />
    </Screen>
  );
}
