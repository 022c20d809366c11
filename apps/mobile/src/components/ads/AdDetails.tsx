import type { CampaignDetail } from '@cheerline/shared/api/endpoints/campaign-schemas';
import { GAUGE_ENTRY_KINDS } from '@cheerline/shared/rules/gauge';
import { router } from 'expo-router';
import Copyright from 'lucide-react-native/icons/copyright';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import TrainFront from 'lucide-react-native/icons/train-front';
import { useState } from 'react';
import { useCopy } from '@/hooks/app/useCopy';
import { RightsRequestRow } from '../independence/RightsRequestRow';
import { Card, RowGroup } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';
import { PlaceholderBlock, RowsPlaceholder } from '../ui/Placeholders';
import { Section } from '../ui/Section';
import { StatRow } from '../ui/StatRow';
import { AdHero } from './AdHero';
import { AdHistory } from './AdHistory';
import { AdTimeline } from './AdTimeline';
import { ImageViewer, type ViewedImage } from './ImageViewer';
import { buildPointsStat, buildRankStat } from './round-stats';
import { StationPhotoGrid } from './StationPhotoGrid';

function RoundStats({ campaign }: { campaign: CampaignDetail }) {
  const copy = useCopy();
  const fanStat = {
    label: copy.t('campaigns.fansLabel'),
    value: copy.format.number(campaign.supporterCount),
  };
  return (
    <Card>
      <StatRow stats={[fanStat, buildRankStat(copy, campaign), buildPointsStat(copy, campaign)]} />
    </Card>
  );
}

function StationPhotos({ photos }: Pick<CampaignDetail, 'photos'>) {
  const { t } = useCopy();
  const [viewedImage, setViewedImage] = useState<ViewedImage | null>(null);
  if (photos.length === 0) return null;
  return (
    <Section title={t('campaigns.photosTitle')}>
      <StationPhotoGrid photos={photos} onSelect={setViewedImage} />
      {viewedImage && <ImageViewer {...viewedImage} onClose={() => setViewedImage(null)} />}
    </Section>
  );
}

function RelatedRows({ campaign }: { campaign: CampaignDetail }) {
  const { t } = useCopy();
  const { artist, round, target, amounts, rightsBasis } = campaign;
  return (
    <RowGroup>
      {rightsBasis !== null && (
        <MenuRow
          icon={Copyright}
          title={t(`campaigns.${rightsBasis}`)}
          description={t(`campaigns.${rightsBasis}Hint`)}
        />
      )}
      <MenuRow
        icon={ReceiptText}
        title={t('campaigns.sourcesTitle', { target })}
        description={GAUGE_ENTRY_KINDS.filter((kind) => amounts[kind] > 0)
          .map((kind) => t(`campaigns.${kind}Source`, { percent: (amounts[kind] * 100) / target }))
          .join(' · ')}
        onPress={() => router.push(`/round/${artist.id}/${round}`)}
      />
      {!artist.isHidden && (
        <MenuRow
          icon={TrainFront}
          title={t('campaigns.nextGaugeTitle')}
          description={t('campaigns.nextGaugeHint', artist)}
          onPress={() => router.push(`/artist/${artist.id}`)}
        />
      )}
    </RowGroup>
  );
}

export function AdDetailsPlaceholder() {
  return (
    <>
      <PlaceholderBlock height={232} />
      <PlaceholderBlock height={152} />
      <RowsPlaceholder rowCount={3} />
    </>
  );
}

export function AdDetails({ campaign }: { campaign: CampaignDetail }) {
  return (
    <>
      <AdHero campaign={campaign} />
      <AdTimeline campaign={campaign} />
      <RoundStats campaign={campaign} />
      <StationPhotos photos={campaign.photos} />
      <AdHistory changes={campaign.changes} />
      <RelatedRows campaign={campaign} />
      <RightsRequestRow subjectType="campaign" subjectId={campaign.id} />
    </>
  );
}
