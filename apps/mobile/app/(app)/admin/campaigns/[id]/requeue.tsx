import { CampaignScreen } from '@/components/ads/desk/CampaignScreen';
import { RequeueForm } from '@/components/ads/desk/RequeueForm';
import { useCopy } from '@/hooks/app/useCopy';

export default function RequeueCampaignScreen() {
  const { t } = useCopy();
  return (
    <CampaignScreen title={t('campaigns.requeueTitle')}>
      {(campaign) => <RequeueForm campaign={campaign} />}
    </CampaignScreen>
  );
}
