import type { Gauge } from '@cheerline/shared/api/endpoints/gauge';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { useIsGaugeLive, useLiveGauge } from '@/hooks/gauge/useLiveGauge';
import { colors, radii, spacing } from '@/theme';
import { AppText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { Row } from '../ui/Layout';
import { CardPlaceholder } from '../ui/Placeholders';
import { QueryView } from '../ui/QueryView';
import { GaugeCard } from './GaugeCard';

function LiveBadge() {
  const { t } = useCopy();
  return (
    <Row gap="xs" style={styles.badge}>
      <View style={styles.dot} />
      <AppText variant="label" color="accent">
        {t('gauge.live')}
      </AppText>
    </Row>
  );
}

function TargetChangeNotice({ gauge: { round, nextTarget, nextTargetReason } }: { gauge: Gauge }) {
  const { t } = useCopy();
  const lines = [t('gauge.targetChange', { round: round + 1, target: nextTarget })];
  if (nextTargetReason !== null) lines.push(t('gauge.targetChangeReason', { reason: nextTargetReason }));
  return <Callout icon={Target} message={lines.join('\n')} />;
}

/** An artist's open round, updated live. `children` is the card's main action. */
export function LiveGaugeCard({ artistId, children }: { artistId: string; children: ReactNode }) {
  const gaugeQuery = useLiveGauge(artistId);
  const isLive = useIsGaugeLive(artistId);
  return (
    <QueryView query={gaugeQuery} placeholder={<CardPlaceholder bodyHeight={156} />}>
      {(gauge) => (
        <>
          <GaugeCard gauge={gauge} dailyPace={gauge.dailyPace} badge={isLive && <LiveBadge />}>
            {children}
          </GaugeCard>
          {gauge.nextTarget !== gauge.target && <TargetChangeNotice gauge={gauge} />}
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: spacing.xl,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.card,
  },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.full, backgroundColor: colors.accent },
});
