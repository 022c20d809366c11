import { formatBooking } from '@cheerline/shared/copy/campaign-text';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { StyleSheet } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';
import { navigateBack } from '@/lib/device/navigation';
import { radii } from '@/theme';
import { MediaImage } from '../media/MediaImage';
import { MenuRow } from '../ui/MenuRow';
import { PagedList } from '../ui/PagedList';
import { StateMessage } from '../ui/StateMessage';

export function CampaignChooser({ artistId }: { artistId: string }) {
  const translator = useCopy();
  const { t } = translator;
  const campaignsQuery = useInfiniteQuery(queries.rights.listCampaigns(artistId));
  return (
    <PagedList
      query={campaignsQuery}
      getKey={(campaign) => campaign.id}
      renderItem={(campaign) => {
        const title = t('rights.campaignSubject', campaign);
        if (campaign.rightsBasis === null)
          return <MenuRow icon={Megaphone} title={title} description={t('rights.noDesign')} />;
        return (
          <MenuRow
            icon={campaign.designUrl === null ? Megaphone : undefined}
            leading={
              campaign.designUrl !== null && (
                <MediaImage url={campaign.designUrl} alt="" isThumbnail style={styles.thumbnail} />
              )
            }
            title={title}
            description={formatBooking(translator, campaign)}
            onPress={() => router.push(`/rights-request?subjectType=campaign&subjectId=${campaign.id}`)}
          />
        );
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

const styles = StyleSheet.create({ thumbnail: { width: 40, height: 40, borderRadius: radii.control } });
