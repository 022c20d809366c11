import { AdCard } from '@/components/ads/AdCard';
import { CampaignScreen } from '@/components/ads/desk/CampaignScreen';
import { PublishedPhotos } from '@/components/ads/desk/PublishedPhotos';
import { StationPhotoForm } from '@/components/ads/desk/StationPhotoForm';
import { useCopy } from '@/hooks/app/useCopy';

export default function StationPhotosScreen() {
  const { t } = useCopy();
  return (
    <CampaignScreen title={t('campaigns.photosTitle')}>
      {(campaign) => (
        <>
          <AdCard campaign={campaign} showsArtist />
          <StationPhotoForm campaignId={campaign.id} />
          <PublishedPhotos campaign={campaign} />
        </>
      )}
    </CampaignScreen>
  );
}
