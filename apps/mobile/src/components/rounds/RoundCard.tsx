import type { RoundSummary } from '@cheerline/shared/api/endpoints/rounds';
import { calculatePercent } from '@cheerline/shared/rules/gauge';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCopy } from '@/hooks/app/useCopy';
import { colors } from '@/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { StatRow } from '../ui/StatRow';
import { RoundStatusBadge } from './RoundStatusBadge';

export function RoundCard({ artistId, summary }: { artistId: string; summary: RoundSummary }) {
  const { t, format } = useCopy();
  const { round, openedOn, completedOn } = summary;
  const isOpen = completedOn === null;
  return (
    <Card variant={isOpen ? 'hero' : 'plain'} onPress={() => router.push(`/round/${artistId}/${round}`)}>
      <Row>
        <Column gap="none" isFlexible>
          <AppText variant="heading">{t('gauge.round', { round })}</AppText>
          <AppText variant="caption" color="quiet">
            {isOpen ? t('rounds.openSince', { openedOn }) : t('rounds.completedOn', { completedOn })}
          </AppText>
        </Column>
        <RoundStatusBadge round={summary} />
        <ChevronRight size={18} color={colors.quiet} />
      </Row>
      <StatRow
        stats={[
          { label: t('rounds.filled'), value: format.points(summary.filled) },
          { label: t('rounds.progress'), value: format.percent(calculatePercent(summary)) },
          { label: t('rounds.supporterCount'), value: format.number(summary.supporterCount) },
        ]}
      />
    </Card>
  );
}
