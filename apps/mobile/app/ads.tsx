import { useInfiniteQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import { AdCard, AdCardPlaceholder } from '@/components/ads/AdCard';
import { FandomFilter, type FandomScope } from '@/components/ads/FandomFilter';
import { IndependenceNote } from '@/components/brand/IndependenceNote';
import { BackHeader } from '@/components/ui/Headers';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { StateMessage } from '@/components/ui/StateMessage';
import { useCopy } from '@/hooks/app/useCopy';
import { useOptionalProfile } from '@/hooks/auth/useProfile';
import { queries } from '@/lib/api/client';

const STATUS_TABS = ['all', 'running', 'scheduled', 'pending', 'done'] as const;

export default function AdsScreen() {
  const { t } = useCopy();
  const params = useLocalSearchParams<{ artistId?: string }>();
  const profile = useOptionalProfile();
  const artistId = params.artistId ?? profile?.artistId ?? undefined;
  const [scope, setScope] = useState<FandomScope>(params.artistId ? 'oneFandom' : 'allFandoms');
  const [tab, setTab] = useState<(typeof STATUS_TABS)[number]>('all');
  const campaignsQuery = useInfiniteQuery(
    queries.campaigns.listPublic({
      artistId: scope === 'oneFandom' ? artistId : undefined,
      status: tab === 'all' ? undefined : tab,
    }),
  );

  return (
    <Screen layout="list" header={<BackHeader title={t('campaigns.listTitle')} />}>
      <PagedList
        query={campaignsQuery}
        itemLayout="cards"
        getKey={(campaign) => campaign.id}
        renderItem={(campaign) => (
          <AdCard
            campaign={campaign}
            showsArtist={scope === 'allFandoms'}
            onPress={() => router.push(`/ad/${campaign.id}`)}
          />
        )}
        header={
          <>
            {artistId ? <FandomFilter artistId={artistId} scope={scope} onChange={setScope} /> : null}
            <SegmentedTabs
              value={tab}
              onChange={setTab}
              options={STATUS_TABS.map((value) => ({ value, label: t(`campaigns.${value}Tab`) }))}
            />
          </>
        }
        footer={<IndependenceNote />}
        placeholder={<AdCardPlaceholder />}
        emptyState={
          <StateMessage
            icon={Megaphone}
            title={t(`campaigns.${tab}Empty`)}
            message={t('common.everyGaugeWins')}
            action={{ label: t('common.goHome'), onPress: () => router.dismissTo('/') }}
          />
        }
      />
    </Screen>
  );
}
