import type { RankHistory } from '@cheerline/shared/api/endpoints/ranking';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useCopy } from '@/hooks/app/useCopy';
import { colors, radii } from '@/theme';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Layout';
import { layOutRankChart, type ChartDay, type ChartLayout } from './chart-layout';

const CHART_HEIGHT = 140;
const SPARKLINE_SIZE = { width: 92, height: 56 };
const BONUS_MARKER_RADIUS = 5;
const MARKER_RADIUS = 2.5;

function RankLine({ layout, hasGrid }: { layout: ChartLayout; hasGrid?: boolean }) {
  const { width, height, markers, path } = layout;
  const offsets = markers.map((marker) => marker.y);
  const gridOffsets = hasGrid ? [...new Set([Math.min(...offsets), Math.max(...offsets)])] : [];
  return (
    <Svg width={width} height={height}>
      {gridOffsets.map((y) => (
        <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} strokeDasharray="3 4" />
      ))}
      <Path d={path} fill="none" stroke={colors.accent} strokeWidth={2} strokeLinejoin="round" />
      {markers.map(({ index, x, y, rankBonusGiven }) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={rankBonusGiven ? BONUS_MARKER_RADIUS : MARKER_RADIUS}
          fill={rankBonusGiven ? colors.rise : colors.accent}
        />
      ))}
    </Svg>
  );
}

/** Starts at the first ranked day, and draws nothing until two days have a rank. */
export function RankSparkline({ days }: { days: ChartDay[] }) {
  const firstRankedIndex = days.findIndex((day) => day.rank !== null);
  const layout = layOutRankChart(days.slice(firstRankedIndex), SPARKLINE_SIZE);
  if (!layout || layout.markers.length < 2) return null;
  return (
    <View aria-hidden>
      <RankLine layout={layout} />
    </View>
  );
}

export function RankChart({ days }: Pick<RankHistory, 'days'>) {
  const { t, format } = useCopy();
  const [width, setWidth] = useState(0);
  const layout = layOutRankChart(days, { width, height: CHART_HEIGHT });
  if (!layout) return null;
  const { bestRank, worstRank } = layout;
  const dateLabels = days.map((day) => format.shortDate(day.dayKey));

  return (
    <Column gap="sm" accessible role="img" aria-label={t('ranking.chartLabel', { bestRank, worstRank })}>
      <Row align="stretch">
        <Column justify={bestRank === worstRank ? 'center' : 'space-between'}>
          {[...new Set([bestRank, worstRank])].map((rank) => (
            <AppText key={rank} variant="label" color="quiet">
              {format.rank(rank)}
            </AppText>
          ))}
        </Column>
        <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          {width > 0 && <RankLine layout={layout} hasGrid />}
        </View>
      </Row>
      <Row justify="space-between">
        <AppText variant="caption" color="quiet">
          {dateLabels[0]}
        </AppText>
        <Row gap="xs">
          <View style={styles.legendMarker} />
          <AppText variant="caption" color="quiet">
            {t('ranking.bonusDay')}
          </AppText>
        </Row>
        <AppText variant="caption" color="quiet">
          {dateLabels.at(-1)}
        </AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1, minWidth: 0, height: CHART_HEIGHT },
  legendMarker: {
    width: 2 * BONUS_MARKER_RADIUS,
    height: 2 * BONUS_MARKER_RADIUS,
    borderRadius: radii.full,
    backgroundColor: colors.rise,
  },
});
