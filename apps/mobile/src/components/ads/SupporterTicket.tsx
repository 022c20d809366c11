import type { CampaignDetail } from '@cheerline/shared/api/endpoints/campaign-schemas';
import type { Ref } from 'react';
import type { View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { ShareCard } from '../sharing/ShareCard';
import { StatRow } from '../ui/StatRow';
import { buildPointsStat, buildRankStat } from './round-stats';

/** A fan who did not fill the round gets the fandom's card instead of a ticket. */
export function SupporterTicket({ campaign, ref }: { campaign: CampaignDetail; ref: Ref<View> }) {
  const copy = useCopy();
  const { t, format } = copy;
  const { round, ownAmount, supporterCount, roundDayCount } = campaign;
  return (
    <ShareCard
      ref={ref}
      eyebrow={t(ownAmount === null ? 'campaigns.winCardEyebrow' : 'campaigns.ticketEyebrow', { round })}
      title={campaign.artist.name}
      subtitle={t(supporterCount === 0 ? 'campaigns.filledByBonuses' : 'campaigns.filledBy', {
        fans: t('campaigns.fanCount', { count: supporterCount }),
        days: t('campaigns.dayCount', { count: roundDayCount }),
      })}
    >
      <StatRow
        stats={[
          buildPointsStat(copy, campaign),
          buildRankStat(copy, campaign),
          { label: t('campaigns.dateLabel'), value: format.shortDate(campaign.wonDate) },
        ]}
      />
    </ShareCard>
  );
}
