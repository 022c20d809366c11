import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import { StyleSheet } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { useFocusSubscription } from '@/hooks/app/useFocusSubscription';
import { queries } from '@/lib/api/client';
import { colors, radii } from '@/theme';
import { MediaImage } from '../media/MediaImage';
import { AppText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';

/** Shows the photo that is the artist's profile image or, without one, only the rule for winning. */
export function WinnerCard({ artistId }: { artistId: string }) {
  const { t } = useCopy();
  const winner = useQuery({ ...queries.board.getMonthlyWinner(artistId), ...useFocusSubscription() }).data
    ?.winner;
  if (!winner) return <Callout tone="accent" icon={Crown} message={t('board.winnerRule')} />;

  return (
    <Card variant="hero" onPress={() => router.push(`/photo/${winner.photoId}`)}>
      <Row gap="md">
        <MediaImage url={winner.url} alt="" isThumbnail style={styles.image} />
        <Column gap="xs" isFlexible>
          <Row gap="xs">
            <Crown size={14} color={colors.accent} />
            <AppText variant="eyebrow" color="accent">
              {t('board.winnerEyebrow')}
            </AppText>
          </Row>
          <AppText variant="heading">{t('board.pickCount', { count: winner.pickCount })}</AppText>
          <AppText variant="caption">{t('board.winnerPoster', winner)}</AppText>
        </Column>
      </Row>
      <AppText variant="caption" color="quiet">
        {t('board.winnerRule')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { width: 88, height: 88, borderRadius: radii.control, backgroundColor: colors.accentBorder },
});
