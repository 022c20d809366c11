import type { CampaignDetail } from '@cheerline/shared/api/endpoints/campaign-schemas';
import { getCampaignStatus } from '@cheerline/shared/rules/campaigns';
import { parseDate } from '@cheerline/shared/rules/date-input';
import { resolveStation } from '@cheerline/shared/rules/stations';
import { isLocalDesign, type AnnouncementFormState } from '@/hooks/ads/useAnnouncementForm';
import { useDayKey } from '@/hooks/app/useServerClock';
import { AdHero } from '../AdHero';

interface AnnouncementPreviewProps {
  campaign: CampaignDetail;
  values: AnnouncementFormState['values'];
}

/** Renders the top of the public page from the form's current, possibly incomplete, values. */
export function AnnouncementPreview({ campaign, values }: AnnouncementPreviewProps) {
  const today = useDayKey();
  const design = values.designUrl;
  const localDesign = isLocalDesign(design) ? design : undefined;
  const storedAspectRatio = design === null ? null : campaign.designAspectRatio;
  const dates = {
    startDate: parseDate(values.startDate).value ?? null,
    endDate: parseDate(values.endDate).value ?? null,
  };
  const booking = {
    ...dates,
    status: getCampaignStatus(dates, today),
    isOverdue: false,
    queuePosition: null,
    stationSign: resolveStation(values),
    location: values.location.trim() || null,
  };

  return (
    <AdHero
      localDesignUri={localDesign?.uri}
      campaign={{
        ...campaign,
        ...(values.station.trim() !== '' && booking),
        designUrl: isLocalDesign(design) ? null : design,
        designAspectRatio: localDesign ? localDesign.width / localDesign.height : storedAspectRatio,
        rightsBasis: values.rightsBasis ?? null,
      }}
    />
  );
}
