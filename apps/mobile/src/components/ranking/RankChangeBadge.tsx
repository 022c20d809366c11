import type { CopyKey } from '@cheerline/shared/copy';
import { View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import type { ToneName } from '@/theme';
import { Badge } from '../ui/Badge';

function describeChange(rise: number): { symbol: string; tone: ToneName; labelKey: CopyKey } {
  if (rise > 0) return { symbol: `▲\u00a0${rise}`, tone: 'rise', labelKey: 'ranking.changeUp' };
  if (rise < 0) return { symbol: `▼\u00a0${-rise}`, tone: 'fall', labelKey: 'ranking.changeDown' };
  return { symbol: '–', tone: 'neutral', labelKey: 'ranking.changeNone' };
}

export function RankChangeBadge({
  rank,
  previousRank,
}: {
  rank: number | null;
  previousRank: number | null;
}) {
  const { t } = useCopy();
  if (rank === null) return null;
  if (previousRank === null) return <Badge label={t('ranking.changeNew')} />;

  const { symbol, tone, labelKey } = describeChange(previousRank - rank);
  return (
    <View accessible role="img" aria-label={t(labelKey, { difference: Math.abs(previousRank - rank) })}>
      <Badge label={symbol} tone={tone} />
    </View>
  );
}
