import type { ArtistSummary } from '@cheerline/shared/api/endpoints/artists';
import { calculatePercent, type GaugeProgress } from '@cheerline/shared/rules/gauge';
import { useQuery } from '@tanstack/react-query';
import ImageIcon from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import { useCopy } from '@/hooks/app/useCopy';
import { useOptionalProfile } from '@/hooks/auth/useProfile';
import { useShareCard, useShareLink } from '@/hooks/sharing/useShare';
import { queries } from '@/lib/api/client';
import { buildPublicLink } from '@/lib/api/server-url';
import { ShareCard } from '../sharing/ShareCard';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { CardPlaceholder } from '../ui/Placeholders';
import { QueryView } from '../ui/QueryView';
import { GaugeCard } from './GaugeCard';

export function ProgressShare({ artist }: { artist: ArtistSummary }) {
  const { t } = useCopy();
  const profile = useOptionalProfile();
  const gaugeQuery = useQuery(queries.gauge.getOpen(artist.id));
  const { cardRef, shareCard, isSharing } = useShareCard('progress');
  const shareLink = useShareLink();
  const route = `/artist/${artist.id}`;

  function shareProgressLink(gauge: GaugeProgress): void {
    shareLink({
      route: profile ? `${route}?invite=${profile.inviteCode}` : route,
      message: t('gauge.previewTitle', { name: artist.name, percent: calculatePercent(gauge) }),
    });
  }

  return (
    <QueryView query={gaugeQuery} placeholder={<CardPlaceholder bodyHeight={320} />}>
      {(gauge) => (
        <>
          <ShareCard
            ref={cardRef}
            eyebrow={t('gauge.cardEyebrow')}
            title={artist.name}
            subtitle={t('gauge.cardSubtitle')}
          >
            <GaugeCard gauge={gauge} />
            <AppText variant="caption" color="quiet">
              {buildPublicLink(route)}
            </AppText>
          </ShareCard>
          <Button icon={Link} label={t('gauge.shareLink')} onPress={() => shareProgressLink(gauge)} />
          <Button
            variant="secondary"
            icon={ImageIcon}
            label={t('gauge.shareImage')}
            isLoading={isSharing}
            onPress={shareCard}
          />
          <AppText variant="caption" color="quiet" align="center">
            {t('gauge.shareLinkHint')}
          </AppText>
        </>
      )}
    </QueryView>
  );
}
