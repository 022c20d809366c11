import type { CampaignDetail } from '@cheerline/shared/api/endpoints/campaign-schemas';
import type { DayKey } from '@cheerline/shared/rules/calendar';
import { CAMPAIGN_STATUSES } from '@cheerline/shared/rules/campaigns';
import { StyleSheet, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { colors, radii, spacing } from '@/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';

const STOP_SIZE = 18;

function Stop({ index, currentIndex }: { index: number; currentIndex: number }) {
  const { t } = useCopy();
  const isReached = index <= currentIndex;
  const isCurrent = index === currentIndex;
  const reachedLabel = t(isCurrent ? 'campaigns.stepCurrent' : 'campaigns.stepPast');
  return (
    <View
      role="img"
      aria-label={isReached ? reachedLabel : t('campaigns.stepFuture')}
      style={styles.stopColumn}
    >
      <View style={[styles.track, isReached && styles.filled, index === 0 && styles.invisible]} />
      <View style={[styles.stop, isReached && styles.reachedStop, isCurrent && styles.filled]} />
      <View
        style={[
          styles.track,
          index < currentIndex && styles.filled,
          index === CAMPAIGN_STATUSES.length - 1 && styles.invisible,
        ]}
      />
    </View>
  );
}

/** One stop for the event that begins each status. */
export function AdTimeline({ campaign }: { campaign: CampaignDetail }) {
  const { t, format } = useCopy();
  const { status, dueDate } = campaign;
  const formatDate = (date: DayKey | null) => (date === null ? '–' : format.shortDate(date));
  const steps = {
    pending: { label: t('campaigns.stepWon'), date: formatDate(campaign.wonDate) },
    scheduled: {
      label: t('campaigns.stepAnnounced'),
      date: dueDate === null ? formatDate(campaign.announcedDate) : t('campaigns.stepDue', { dueDate }),
    },
    running: { label: t('campaigns.stepOnScreen'), date: formatDate(campaign.startDate) },
    done: {
      label: t(status === 'done' ? 'campaigns.done' : 'campaigns.stepEnds'),
      date: formatDate(campaign.endDate),
    },
  };

  return (
    <Card gap="none" style={styles.card}>
      {CAMPAIGN_STATUSES.map((stepStatus, index) => (
        <Row key={stepStatus} gap="md" accessible>
          <Stop index={index} currentIndex={CAMPAIGN_STATUSES.indexOf(status)} />
          <AppText variant="strong" style={styles.label}>
            {steps[stepStatus].label}
          </AppText>
          <AppText color="quiet">{steps[stepStatus].date}</AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  label: { flex: 1, paddingVertical: spacing.xs + 1 },
  stopColumn: { alignSelf: 'stretch', alignItems: 'center' },
  track: { flex: 1, width: 4, backgroundColor: colors.border },
  stop: {
    width: STOP_SIZE,
    height: STOP_SIZE,
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: colors.border,
  },
  reachedStop: { borderColor: colors.accent },
  filled: { backgroundColor: colors.accent },
  invisible: { opacity: 0 },
});
