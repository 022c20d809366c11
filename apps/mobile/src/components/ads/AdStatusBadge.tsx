import type { Campaign } from '@cheerline/shared/api/endpoints/campaign-schemas';
import { useCopy } from '@/hooks/app/useCopy';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Layout';

const STATUS_TONES = { pending: 'warning', scheduled: 'fall', running: 'rise', done: 'neutral' } as const;

export function AdStatusBadge({ campaign }: { campaign: Campaign }) {
  const { t } = useCopy();
  return (
    <Row gap="xs" canWrap>
      <Badge tone={STATUS_TONES[campaign.status]} label={t(`campaigns.${campaign.status}`)} />
      {campaign.isOverdue && <Badge tone="error" label={t('campaigns.overdue')} />}
      {campaign.artist.isHidden && <Badge label={t('campaigns.hiddenArtist')} />}
    </Row>
  );
}
