import type { RankingEntry } from '@cheerline/shared/api/endpoints/ranking';
import { RANK_BONUS_POINTS } from '@cheerline/shared/rules/bonuses';
import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { colors, spacing } from '@/theme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Column, Row } from '../ui/Layout';
import { PlaceholderBlock } from '../ui/Placeholders';
import { ProfileImage } from '../ui/ProfileImage';
import { TapTarget } from '../ui/TapTarget';
import { RankChangeBadge } from './RankChangeBadge';

/** Below this window width, divided by the font scale, the points move under the name. */
const MIN_SINGLE_LINE_WIDTH = 360;
const IMAGE_SIZE = 36;

interface RankingRowProps {
  entry: Omit<RankingEntry, 'rank' | 'fanCount'> & { rank: number | null };
  isOwn: boolean;
}

export function RankingRowPlaceholder() {
  return (
    <View style={styles.row}>
      <PlaceholderBlock height={IMAGE_SIZE} />
    </View>
  );
}

export function RankingRow({ entry, isOwn }: RankingRowProps) {
  const { t, format } = useCopy();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_SINGLE_LINE_WIDTH;
  const { artistId, name, imageUrl, rank, previousRank } = entry;
  const ownBadge = isOwn && <Badge label={t('ranking.ours')} tone="accentOnTint" />;

  return (
    <TapTarget
      style={[styles.row, isOwn && styles.ownRow]}
      onPress={() => router.push(`/artist/${artistId}`)}
    >
      <AppText variant="strong" align="center" isTabular style={styles.rank}>
        {rank ?? '–'}
      </AppText>
      <ProfileImage subject={{ id: artistId, name, imageUrl }} size={IMAGE_SIZE} />
      <Column gap="none" isFlexible>
        <Row gap="xs">
          <AppText variant="strong" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          {!isStacked && ownBadge}
        </Row>
        {isStacked && (
          <Row gap="xs" canWrap>
            <AppText variant="caption" color="quiet" isTabular>
              {format.points(entry.points)}
            </AppText>
            {ownBadge}
          </Row>
        )}
        {entry.rankBonusGiven && (
          <AppText variant="label" color="rise">
            {t('ranking.bonusGiven', { bonus: RANK_BONUS_POINTS })}
          </AppText>
        )}
      </Column>
      {!isStacked && (
        <AppText variant="label" isTabular>
          {format.number(entry.points)}
        </AppText>
      )}
      <View style={styles.change}>
        <RankChangeBadge rank={rank} previousRank={previousRank} />
      </View>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.neutralTint,
  },
  ownRow: { backgroundColor: colors.accentTint },
  rank: { minWidth: 20, flexShrink: 0 },
  name: { minWidth: 0 },
  change: { minWidth: 48, alignItems: 'flex-end' },
});
