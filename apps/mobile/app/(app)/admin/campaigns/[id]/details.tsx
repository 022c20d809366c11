import { useState } from 'react';
import { AnnouncementForm } from '@/components/ads/desk/AnnouncementForm';
import { CampaignScreen } from '@/components/ads/desk/CampaignScreen';
import { useCopy } from '@/hooks/app/useCopy';

export default function CampaignDetailsScreen() {
  const { t } = useCopy();
  const [reloadCount, setReloadCount] = useState(0);
  return (
    <CampaignScreen title={t('campaigns.detailsTitle')}>
      {(campaign) => (
        <AnnouncementForm
          key={reloadCount}
          campaign={campaign}
          onReload={() => setReloadCount(reloadCount + 1)}
        />
      )}
    </CampaignScreen>
  );
}
