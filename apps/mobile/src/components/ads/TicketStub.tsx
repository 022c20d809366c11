import type { Ticket } from '@cheerline/shared/api/endpoints/campaigns';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { colors, radii, spacing } from '@/theme';
import { BrandGradient } from '../brand/BrandGradient';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Layout';
import { StatRow } from '../ui/StatRow';
import { TapTarget } from '../ui/TapTarget';
import { AdStatusBadge } from './AdStatusBadge';

export function TicketStub({ ticket }: { ticket: Ticket }) {
  const { t, format } = useCopy();
  const { round, wonDate } = ticket;
  return (
    <TapTarget style={styles.ticket} onPress={() => router.push(`/win/${ticket.id}`)}>
      <BrandGradient style={styles.section}>
        <AppText variant="eyebrow" color="onDark">
          {t('campaigns.ticketSummary', { round, wonDate })}
        </AppText>
        <AppText variant="heading" color="onDark">
          {ticket.artist.name}
        </AppText>
      </BrandGradient>
      <Row justify="space-between" canWrap style={styles.section}>
        <StatRow stats={[{ label: t('campaigns.myPartLabel'), value: format.points(ticket.ownAmount) }]} />
        <AdStatusBadge campaign={ticket} />
      </Row>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  ticket: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  section: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
