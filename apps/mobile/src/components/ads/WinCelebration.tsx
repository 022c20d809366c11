import type { CampaignDetail } from '@cheerline/shared/api/endpoints/campaign-schemas';
import type { Translator } from '@cheerline/shared/copy';
import { formatBooking } from '@cheerline/shared/copy/campaign-text';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet } from 'react-native';
import { useMarkWinSeen } from '@/hooks/ads/useMarkWinSeen';
import { useCopy } from '@/hooks/app/useCopy';
import { useShareCard } from '@/hooks/sharing/useShare';
import { queries } from '@/lib/api/client';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Column } from '../ui/Layout';
import { Confetti } from './Confetti';
import { SupporterTicket } from './SupporterTicket';

function describeBooking(copy: Translator, campaign: CampaignDetail): string | null {
  if (campaign.dueDate === null) return formatBooking(copy, campaign);
  return copy.t(campaign.isOverdue ? 'campaigns.stillOwed' : 'campaigns.winDetailsDue', {
    dueDate: campaign.dueDate,
  });
}

function NextRoundLine({ campaign }: { campaign: CampaignDetail }) {
  const { t } = useCopy();
  const { data: gauge } = useQuery(queries.gauge.getOpen(campaign.artistId));
  if (gauge?.round !== campaign.round + 1) return null;
  return (
    <AppText color="quietOnDark">
      {t(gauge.filled > 0 ? 'campaigns.nextRoundFilled' : 'campaigns.nextRoundOpen', gauge)}
    </AppText>
  );
}

/** `newWinCount` is 0 when the fan opens an old ticket. */
export function WinCelebration({ campaign, newWinCount }: { campaign: CampaignDetail; newWinCount: number }) {
  const copy = useCopy();
  const { t } = copy;
  const { cardRef, shareCard, isSharing } = useShareCard(`ticket-round-${campaign.round}`);
  useMarkWinSeen(campaign.id);

  return (
    <>
      <Column gap="xl" style={styles.content}>
        <Column>
          <AppText variant="eyebrow" color="accentOnDark">
            {t('campaigns.roundComplete', { round: campaign.round })}
          </AppText>
          <AppText role="heading" variant="hero" color="onDark">
            {t('campaigns.winTitle')}
          </AppText>
          <Column gap="none">
            <AppText color="quietOnDark">{describeBooking(copy, campaign)}</AppText>
            <NextRoundLine campaign={campaign} />
          </Column>
          {newWinCount > 1 && (
            <Callout
              tone="accent"
              icon={PartyPopper}
              message={t('campaigns.severalWins', { winCount: newWinCount })}
              action={{
                label: t('campaigns.listTitle'),
                onPress: () => router.push(`/ads?artistId=${campaign.artistId}`),
              }}
            />
          )}
        </Column>
        <SupporterTicket ref={cardRef} campaign={campaign} />
        <Column style={styles.actions}>
          <Button
            icon={Share2}
            label={t(campaign.ownAmount === null ? 'campaigns.shareWin' : 'campaigns.shareTicket')}
            isLoading={isSharing}
            onPress={shareCard}
          />
          <Button
            variant="onDark"
            label={t('campaigns.followAd')}
            onPress={() => router.push(`/ad/${campaign.id}`)}
          />
        </Column>
      </Column>
      {newWinCount > 0 && <Confetti />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  actions: { marginTop: 'auto' },
});
