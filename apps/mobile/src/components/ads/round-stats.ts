import type { CampaignDetail } from '@cheerline/shared/api/endpoints/campaign-schemas';
import type { Translator } from '@cheerline/shared/copy';
import type { Stat } from '../ui/StatRow';

export function buildRankStat({ t }: Translator, { rankAtWin: rank }: CampaignDetail): Stat {
  return {
    label: t('campaigns.wonFromLabel'),
    value: rank === null ? t('campaigns.unranked') : t('campaigns.wonFromRank', { rank }),
  };
}

/** The viewer's own part, or the round's target for a viewer who did not fill it. */
export function buildPointsStat({ t, format }: Translator, { ownAmount, target }: CampaignDetail): Stat {
  return {
    label: t(ownAmount === null ? 'campaigns.targetLabel' : 'campaigns.myPartLabel'),
    value: format.points(ownAmount ?? target),
  };
}
