import type { Round } from '@cheerline/shared/api/endpoints/rounds';
import { GAUGE_ENTRY_KINDS } from '@cheerline/shared/rules/gauge';
import { StyleSheet, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { colors, radii, spacing } from '@/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Section } from '../ui/Section';
import { SOURCE_COLORS, SourceBar } from './SourceBar';

/** `round.filled` must be above zero. */
export function RoundSources({ round: { amounts, filled } }: { round: Round }) {
  const { t, format } = useCopy();
  return (
    <Section title={t('rounds.sourcesTitle', { amount: filled })}>
      <Card>
        <SourceBar amounts={amounts} maxAmount={filled} />
        {GAUGE_ENTRY_KINDS.map((kind) => (
          <Row key={kind} accessible>
            <View style={[styles.swatch, { backgroundColor: colors[SOURCE_COLORS[kind]] }]} />
            <AppText style={styles.label}>
              {t(`rounds.${kind}`)}{' '}
              <AppText variant="caption" color="quiet">
                {format.percent((100 * amounts[kind]) / filled)}
              </AppText>
            </AppText>
            <AppText variant="strong" isTabular>
              {format.points(amounts[kind])}
            </AppText>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  swatch: { width: spacing.md, height: spacing.md, borderRadius: radii.full },
  label: { flex: 1 },
});
