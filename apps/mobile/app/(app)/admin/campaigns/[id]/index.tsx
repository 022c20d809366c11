import { AdHero } from '@/components/ads/AdHero';
import { AdHistory } from '@/components/ads/AdHistory';
import { AdTimeline } from '@/components/ads/AdTimeline';
import { CampaignActions } from '@/components/ads/desk/CampaignActions';
import { CampaignScreen } from '@/components/ads/desk/CampaignScreen';
import { useCopy } from '@/hooks/app/useCopy';

export default function ManageCampaignScreen() {
  const { t } = useCopy();
  return (
    <CampaignScreen title={t('campaigns.manageTitle')}>
      {(campaign) => (
        <>
          <AdHero campaign={campaign} />
          <CampaignActions campaign={campaign} />
          <AdTimeline campaign={campaign} />
          <AdHistory changes={campaign.changes} />
        </>
      )}
    </CampaignScreen>
  );
}
