import type { Standing } from '@cheerline/shared/api/endpoints/ranking';
import { describeBonusMinimum } from '@cheerline/shared/copy/bonus-minimum';
import { RANK_BONUS_POINTS } from '@cheerline/shared/rules/bonuses';
import type { BonusStatus } from '@cheerline/shared/rules/ranking';
import { router } from 'expo-router';
import { useCopy } from '@/hooks/app/useCopy';
import { useProfile } from '@/hooks/auth/useProfile';
import { useRankHistoryQuery } from '@/hooks/ranking/useRankingQueries';
import { openFillSheet } from '@/lib/stores/fill-sheet';
import type { ToneName } from '@/theme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { describeProjection, formatNoGoalHeadline, suggestFill } from './bonus-text';
import { RankSparkline } from './RankChart';

const SPARKLINE_CLOSED_DAY_COUNT = 6;
const STATUS_TONES: Record<BonusStatus, ToneName> = {
  eligible: 'rise',
  noRise: 'warning',
  belowMinimum: 'warning',
  new: 'accentOnTint',
  noPoints: 'accentOnTint',
  wasFirst: 'accentOnTint',
};

function BonusHeadline({ standing }: { standing: Standing }) {
  const translator = useCopy();
  const { t, format } = translator;
  const { goal, rank, previousRank } = standing;
  return (
    <Column gap="none" isFlexible>
      {goal ? (
        <AppText variant="hero">+{format.points(RANK_BONUS_POINTS)}</AppText>
      ) : (
        <AppText variant="heading">{formatNoGoalHeadline(translator, standing)}</AppText>
      )}
      <AppText>
        {previousRank === null
          ? t('ranking.noRankYesterday')
          : t('ranking.rankYesterday', { rank: previousRank })}{' '}
        <AppText variant="strong">
          {rank === null ? t('ranking.noRankNow') : t('ranking.rankNow', { rank })}
        </AppText>
      </AppText>
    </Column>
  );
}

function BonusAction({ standing }: { standing: Standing }) {
  const translator = useCopy();
  const { points } = useProfile();
  if (points <= 0)
    return <Button label={translator.t('ranking.earnPoints')} onPress={() => router.navigate('/missions')} />;
  const { label, amount } = suggestFill(translator, standing, points);
  return <Button requiresNetwork label={label} onPress={() => openFillSheet(amount)} />;
}

export function BonusCard({ artistId, standing }: { artistId: string; standing: Standing }) {
  const translator = useCopy();
  const { t } = translator;
  const closedDays = useRankHistoryQuery(artistId).data?.days.slice(-SPARKLINE_CLOSED_DAY_COUNT) ?? [];
  const { status, rank, minimum } = standing;

  return (
    <Card variant="hero" gap="sm">
      <Row justify="space-between" canWrap>
        <AppText role="heading" variant="eyebrow" color="accent">
          {t('ranking.bonusTitle')}
        </AppText>
        <Badge label={t(`ranking.status.${status}`)} tone={STATUS_TONES[status]} />
      </Row>
      <Row gap="none">
        <BonusHeadline standing={standing} />
        <RankSparkline days={[...closedDays, { rank, rankBonusGiven: false }]} />
      </Row>
      <AppText color="quiet">{describeProjection(translator, standing)}</AppText>
      {minimum && status !== 'wasFirst' && (
        <AppText variant="caption" color="quiet">
          {t('ranking.todayMinimum', { minimum: describeBonusMinimum(translator, minimum) })}
        </AppText>
      )}
      <BonusAction standing={standing} />
    </Card>
  );
}
