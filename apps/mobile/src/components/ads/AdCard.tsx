import type { Campaign } from '@cheerline/shared/api/endpoints/campaign-schemas';
import { formatCampaignDates, formatDueDate, getStationName } from '@cheerline/shared/copy/campaign-text';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { colors, spacing } from '@/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { PlaceholderBlock } from '../ui/Placeholders';
import { AdDesign, hasLandscapeDesign } from './AdDesign';
import { AdStatusBadge } from './AdStatusBadge';
import { LineBadge } from './LineBadge';

const THUMBNAIL_WIDTH = 48;
const THUMBNAIL_HEIGHT = 85;

interface AdCardFrameProps {
  thumbnail: ReactNode;
  children: ReactNode;
  onPress?: () => void;
}

export function AdCardFrame({ thumbnail, children, onPress }: AdCardFrameProps) {
  return (
    <Card style={styles.card} onPress={onPress}>
      <View style={styles.thumbnail}>{thumbnail}</View>
      <Column gap="xs" isFlexible>
        {children}
      </Column>
      {onPress && <ChevronRight size={18} color={colors.quiet} />}
    </Card>
  );
}

export function AdCardPlaceholder() {
  return (
    <AdCardFrame thumbnail={<PlaceholderBlock height={THUMBNAIL_HEIGHT} />}>
      <PlaceholderBlock width="40%" height={22} />
      <PlaceholderBlock width="60%" height={18} />
      <PlaceholderBlock width="75%" height={14} />
    </AdCardFrame>
  );
}

interface AdCardProps {
  campaign: Campaign;
  /** For a list that mixes fandoms. */
  showsArtist?: boolean;
  onPress?: () => void;
}

export function AdCard({ campaign, showsArtist, onPress }: AdCardProps) {
  const copy = useCopy();
  const { t } = copy;
  const { artist, round, stationSign } = campaign;
  const detail = formatCampaignDates(copy, campaign) ?? formatDueDate(copy, campaign);
  const thumbnail = (
    <View aria-hidden style={hasLandscapeDesign(campaign) && styles.letterbox}>
      <AdDesign campaign={campaign} isThumbnail />
    </View>
  );

  return (
    <AdCardFrame thumbnail={thumbnail} onPress={onPress}>
      <AdStatusBadge campaign={campaign} />
      {showsArtist && (
        <AppText variant="strong">{t('campaigns.artistRound', { name: artist.name, round })}</AppText>
      )}
      <Row gap="xs" canWrap>
        <AppText variant={showsArtist ? 'caption' : 'strong'}>
          {stationSign ? getStationName(copy, stationSign) : t('campaigns.stationPending')}
        </AppText>
        {stationSign?.lines.map((line) => (
          <LineBadge key={line} line={line} />
        ))}
      </Row>
      <AppText variant="caption" color="quiet">
        {showsArtist ? detail : t('campaigns.roundDetail', { round, detail })}
      </AppText>
    </AdCardFrame>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  thumbnail: { width: THUMBNAIL_WIDTH },
  letterbox: {
    height: THUMBNAIL_HEIGHT,
    justifyContent: 'center',
    borderRadius: spacing.sm,
    backgroundColor: colors.dark,
  },
});
