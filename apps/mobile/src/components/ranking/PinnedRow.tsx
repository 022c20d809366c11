import type { RankingEntry } from '@cheerline/shared/api/endpoints/ranking';
import { StyleSheet, View } from 'react-native';
import { useOwnArtist } from '@/hooks/artists/useOwnArtist';
import { colors, radii, spacing } from '@/theme';
import { RankingRow } from './RankingRow';

const UNRANKED_ENTRY = { points: 0, rank: null, previousRank: null, rankBonusGiven: false };

/** The signed-in fan's own row, below the list. A null `entry` means that the fandom has no rank. */
export function PinnedRow({ entry }: { entry: RankingEntry | null }) {
  const artist = useOwnArtist();
  const row =
    entry ?? (artist?.status === 'active' ? { ...UNRANKED_ENTRY, ...artist, artistId: artist.id } : null);
  if (!row) return null;
  return (
    <View testID="pinned-row" style={styles.frame}>
      <RankingRow entry={row} isOwn />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.accentBorder,
  },
});
