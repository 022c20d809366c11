import { getStationName } from '@cheerline/shared/copy/campaign-text';
import type { Station } from '@cheerline/shared/rules/stations';
import { StyleSheet, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { colors, spacing, subwayLineColors } from '@/theme';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Layout';
import { LineBadge } from './LineBadge';

/** A Seoul platform sign: both names and the lines, framed in the first line's colour. */
export function StationSign({ station }: { station: Station }) {
  const primaryName = getStationName(useCopy(), station);
  const secondaryName = [station.name, station.koreanName].find((name) => name !== primaryName);
  const [firstLine] = station.lines;
  return (
    <Row
      justify="center"
      canWrap
      style={[styles.sign, { borderColor: firstLine ? subwayLineColors[firstLine] : colors.accent }]}
    >
      {firstLine && (
        <Row gap="xs" justify="center" canWrap style={styles.shrinkable}>
          {station.lines.map((line) => (
            <LineBadge key={line} line={line} />
          ))}
        </Row>
      )}
      <View style={styles.shrinkable}>
        <AppText variant="strong" align="center" style={styles.primaryName}>
          {primaryName}
        </AppText>
        {secondaryName ? (
          <AppText variant="caption" color="quiet" align="center">
            {secondaryName}
          </AppText>
        ) : null}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  sign: {
    rowGap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: spacing.xxl,
    borderWidth: 5,
    backgroundColor: colors.card,
  },
  shrinkable: { flexShrink: 1 },
  primaryName: { fontSize: 17 },
});
