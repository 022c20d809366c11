import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';
import { navigateBack } from '@/lib/device/navigation';
import { AdCard, AdCardPlaceholder } from '../ads/AdCard';
import { PagedList } from '../ui/PagedList';
import { StateMessage } from '../ui/StateMessage';

export function CampaignChooser({ artistId }: { artistId: string }) {
  const { t } = useCopy();
  const campaignsQuery = useInfiniteQuery(queries.campaigns.listPublic({ artistId }));
  return (
    <PagedList
      query={campaignsQuery}
      getKey={(campaign) => campaign.id}
      itemLayout="cards"
      placeholder={<AdCardPlaceholder />}
      renderItem={(campaign) => {
        const hasDesign = campaign.rightsBasis !== null;
        const openForm = () => router.push(`/rights-request?subjectType=campaign&subjectId=${campaign.id}`);
        return <AdCard campaign={campaign} onPress={hasDesign ? openForm : undefined} />;
      }}
      emptyState={
        <StateMessage
          icon={Megaphone}
          title={t('rights.noDesignsTitle')}
          message={t('rights.noDesignsBody')}
          action={{
            label: t('rights.chooseAnotherArtist'),
            variant: 'secondary',
            onPress: () => navigateBack('/rights-request'),
          }}
        />
      }
    />
  );
}
