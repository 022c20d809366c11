import { addDays, type DayKey } from '@cheerline/shared/rules/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { useDayKey } from '@/hooks/app/useServerClock';
import { useDayRankingQuery } from '@/hooks/ranking/useRankingQueries';
import { colors, radii, sizes, spacing } from '@/theme';
import { IndependenceNote } from '../brand/IndependenceNote';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { DaySummary } from './DaySummary';
import { RankingList } from './RankingList';

/** Any day's ranking, with buttons that step through the days. */
export function DayRanking({
  dayKey,
  onChangeDay,
}: {
  dayKey: DayKey;
  onChangeDay: (dayKey: DayKey) => void;
}) {
  const { t, format } = useCopy();
  const today = useDayKey();
  const phase = useDayRankingQuery(dayKey).data?.phase;

  return (
    <>
      <Row style={styles.stepper}>
        <IconButton
          icon={ChevronLeft}
          label={t('ranking.previousDay')}
          onPress={() => onChangeDay(addDays(dayKey, -1))}
        />
        <Column gap="none" align="center" isFlexible>
          <AppText role="heading" variant="strong">
            {format.date(dayKey)}
          </AppText>
          <AppText variant="caption" color="quiet">
            {phase ? t(`ranking.phase.${phase}`) : '–'}
          </AppText>
        </Column>
        <View style={styles.buttonSlot}>
          {dayKey < today && (
            <IconButton
              icon={ChevronRight}
              label={t('ranking.nextDay')}
              onPress={() => onChangeDay(addDays(dayKey, 1))}
            />
          )}
        </View>
      </Row>
      <RankingList
        key={dayKey}
        dayKey={dayKey}
        renderHeader={(day) => day && <DaySummary day={day} />}
        footer={<IndependenceNote />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stepper: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.neutralTint,
  },
  buttonSlot: { width: sizes.tapTarget },
});
