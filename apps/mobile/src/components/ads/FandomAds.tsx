import type { Campaign } from '@cheerline/shared/api/endpoints/campaign-schemas';
import type { CampaignOverview } from '@cheerline/shared/api/endpoints/campaigns';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useCopy } from '@/hooks/app/useCopy';
import { useFocusSubscription } from '@/hooks/app/useFocusSubscription';
import { queries } from '@/lib/api/client';
import { AppText } from '../ui/AppText';
import { QueryView } from '../ui/QueryView';
import { Section } from '../ui/Section';
import { TextButton } from '../ui/TextButton';
import { AdCard, AdCardFrame, AdCardPlaceholder } from './AdCard';
import { EmptyBoard } from './AdDesign';

function renderAdCard(campaign: Campaign) {
  return <AdCard key={campaign.id} campaign={campaign} onPress={() => router.push(`/ad/${campaign.id}`)} />;
}

function OverviewSections({
  artistId,
  latest,
  upcoming,
  hasMoreUpcoming,
}: CampaignOverview & { artistId: string }) {
  const { t } = useCopy();
  const listAction = {
    label: t('campaigns.listTitle'),
    onPress: () => router.push(`/ads?artistId=${artistId}`),
  };

  if (latest.length === 0 && upcoming.length === 0) {
    return (
      <Section
        title={t('campaigns.homeFirst')}
        action={{ ...listAction, onPress: () => router.push('/ads') }}
      >
        <AdCardFrame thumbnail={<EmptyBoard isThumbnail />}>
          <AppText variant="strong">{t('campaigns.firstAdTitle')}</AppText>
          <AppText variant="caption" color="quiet">
            {t('common.everyGaugeWins')}
          </AppText>
        </AdCardFrame>
      </Section>
    );
  }
  return (
    <>
      {latest.length > 0 && (
        <Section title={t('campaigns.homeLatest', { count: latest.length })} action={listAction}>
          {latest.map(renderAdCard)}
        </Section>
      )}
      {upcoming.length > 0 && (
        <Section title={t('campaigns.homeUpcoming')} action={latest.length > 0 ? undefined : listAction}>
          {upcoming.map(renderAdCard)}
          {hasMoreUpcoming && <TextButton {...listAction} label={t('campaigns.homeMore')} />}
        </Section>
      )}
    </>
  );
}

/** A fandom's latest ads and the ones on the way or, before its first win, the rule that it can count on. */
export function FandomAds({ artistId }: { artistId: string }) {
  const overviewQuery = useQuery({ ...queries.campaigns.getOverview(artistId), ...useFocusSubscription() });
  return (
    <QueryView query={overviewQuery} placeholder={<AdCardPlaceholder />}>
      {(overview) => <OverviewSections artistId={artistId} {...overview} />}
    </QueryView>
  );
}
