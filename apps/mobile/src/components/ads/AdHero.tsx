import type { CampaignDetail } from '@cheerline/shared/api/endpoints/campaign-schemas';
import type { Translator } from '@cheerline/shared/copy';
import { formatCampaignDates, formatDueDate } from '@cheerline/shared/copy/campaign-text';
import { countDaysBetween, type DayKey } from '@cheerline/shared/rules/calendar';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { useDayKey } from '@/hooks/app/useServerClock';
import { colors, radii, spacing } from '@/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { TapTarget } from '../ui/TapTarget';
import { AdDesign, hasLandscapeDesign } from './AdDesign';
import { AdStatusBadge } from './AdStatusBadge';
import { ImageViewer } from './ImageViewer';
import { StationSign } from './StationSign';

/** Made non-breaking, so that a date range wraps only after its dash. */
const SPACE_INSIDE_DATE = /([^–~]) /g;

function formatCountdown(
  { t }: Translator,
  { startDate, endDate }: CampaignDetail,
  today: DayKey,
): string | null {
  if (startDate === null || endDate === null || endDate < today) return null;
  if (today < startDate) return t('campaigns.startsIn', { count: countDaysBetween(today, startDate) });
  if (today === endDate) return t('campaigns.lastDay');
  return t('campaigns.daysLeft', { dayCount: countDaysBetween(today, endDate) + 1 });
}

function ExpandableDesign({ campaign, url }: { campaign: CampaignDetail; url: string }) {
  const { t } = useCopy();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <TapTarget aria-label={t('campaigns.viewDesign')} onPress={() => setIsExpanded(true)}>
        <AdDesign campaign={campaign} />
        <View style={styles.expandIcon}>
          <Maximize2 size={12} color={colors.onDark} />
        </View>
      </TapTarget>
      {isExpanded && (
        <ImageViewer
          url={url}
          alt={t('campaigns.designAlt', campaign.artist)}
          onClose={() => setIsExpanded(false)}
        />
      )}
    </>
  );
}

function QueueDetails({ campaign }: { campaign: CampaignDetail }) {
  const copy = useCopy();
  return (
    <Column gap="xs">
      <AppText variant="heading" color="onDark">
        {copy.t('campaigns.queuePosition', { position: campaign.queuePosition })}
      </AppText>
      <AppText variant="strong" color="accentOnDark">
        {formatDueDate(copy, campaign)}
      </AppText>
      <AppText variant="caption" color="quietOnDark">
        {copy.t(campaign.isOverdue ? 'campaigns.stillOwed' : 'campaigns.queueRule')}
      </AppText>
    </Column>
  );
}

function BookingDetails({ campaign }: { campaign: CampaignDetail }) {
  const copy = useCopy();
  const countdown = formatCountdown(copy, campaign, useDayKey());
  return (
    <>
      {campaign.stationSign && <StationSign station={campaign.stationSign} />}
      <Column gap="xs">
        <AppText variant="strong" color="onDark">
          {formatCampaignDates(copy, campaign)?.replace(SPACE_INSIDE_DATE, '$1\u00a0')}
        </AppText>
        {campaign.location !== null && (
          <AppText variant="caption" color="quietOnDark">
            {campaign.location}
          </AppText>
        )}
        {countdown !== null && (
          <AppText variant="label" color="accentOnDark">
            {countdown}
          </AppText>
        )}
      </Column>
    </>
  );
}

/** `localDesignUri` lets the operator's preview show a design that is not uploaded yet. */
export function AdHero({ campaign, localDesignUri }: { campaign: CampaignDetail; localDesignUri?: string }) {
  const isPortrait = !hasLandscapeDesign(campaign);
  return (
    <Card variant="dark" gap="lg" style={isPortrait && styles.portraitCard}>
      <View style={isPortrait && styles.portraitDesign}>
        {campaign.designUrl === null ? (
          <AdDesign campaign={campaign} localUri={localDesignUri} />
        ) : (
          <ExpandableDesign campaign={campaign} url={campaign.designUrl} />
        )}
      </View>
      <Column isFlexible={isPortrait}>
        <AdStatusBadge campaign={campaign} />
        {campaign.queuePosition === null ? (
          <BookingDetails campaign={campaign} />
        ) : (
          <QueueDetails campaign={campaign} />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  portraitCard: { flexDirection: 'row', alignItems: 'center' },
  portraitDesign: { width: '35%' },
  expandIcon: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
});
