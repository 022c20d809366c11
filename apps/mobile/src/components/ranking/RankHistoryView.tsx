import type { RankHistory } from '@cheerline/shared/api/endpoints/ranking';
import { RANK_BONUS_POINTS } from '@cheerline/shared/rules/bonuses';
import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useCopy } from '@/hooks/app/useCopy';
import { useRankHistoryQuery } from '@/hooks/ranking/useRankingQueries';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card, RowGroup } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';
import { CardPlaceholder } from '../ui/Placeholders';
import { QueryView } from '../ui/QueryView';
import { Section } from '../ui/Section';
import { StateMessage } from '../ui/StateMessage';
import { RankChart } from './RankChart';
import { formatRank } from './result-text';

function RankedDays({ days }: Pick<RankHistory, 'days'>) {
  const translator = useCopy();
  const { t, format } = translator;
  const rankedDays = days.filter((day) => day.rank !== null).reverse();
  if (rankedDays.length === 0)
    return (
      <StateMessage
        icon={ChartLine}
        title={t('ranking.historyEmptyTitle')}
        message={t('ranking.historyEmptyBody')}
      />
    );

  return (
    <>
      <Card>
        <AppText role="heading" variant="eyebrow" color="quiet">
          {t('ranking.historyTitle')}
        </AppText>
        <RankChart days={days} />
      </Card>
      <Section title={t('ranking.dayByDay')}>
        <RowGroup>
          {rankedDays.map(({ dayKey, rank, points, rankBonusGiven }) => (
            <MenuRow
              key={dayKey}
              title={formatRank(translator, rank)}
              description={`${format.shortDate(dayKey)} · ${format.points(points)}`}
              trailing={
                rankBonusGiven && <Badge tone="rise" label={`+${format.points(RANK_BONUS_POINTS)}`} />
              }
              onPress={() => router.push(`/ranking-day/${dayKey}`)}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

export function RankHistoryView({ artistId }: { artistId: string }) {
  const { t, format } = useCopy();
  const historyQuery = useRankHistoryQuery(artistId);
  return (
    <QueryView query={historyQuery} placeholder={<CardPlaceholder bodyHeight={200} />}>
      {({ days, totalBonusCount, totalBonusPoints }) => (
        <>
          <Card variant="hero" gap="xs">
            <AppText role="heading" variant="eyebrow" color="accent">
              {t('ranking.wonByRising')}
            </AppText>
            <AppText variant="hero">{format.points(totalBonusPoints)}</AppText>
            <AppText color="quiet">{t('ranking.totalBonusCount', { count: totalBonusCount })}</AppText>
          </Card>
          <RankedDays days={days} />
        </>
      )}
    </QueryView>
  );
}
