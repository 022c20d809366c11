import type { RoundDay } from '@cheerline/shared/api/endpoints/rounds';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { colors, spacing } from '@/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Section } from '../ui/Section';
import { TapTarget } from '../ui/TapTarget';
import { SOURCE_COLORS, SourceBar } from './SourceBar';

const INITIAL_DAY_COUNT = 7;
const DAY_COUNT_STEP = 30;
const BONUS_KINDS = ['rankBonus', 'newFanBonus'] as const;

function DayBar({ day: { dayKey, total, amounts }, maxTotal }: { day: RoundDay; maxTotal: number }) {
  const { t, format } = useCopy();
  const content = (
    <>
      <Row justify="space-between">
        <AppText variant="caption" color="quiet">
          {format.shortDate(dayKey)}
        </AppText>
        <AppText variant="label" isTabular>
          {format.points(total)}
        </AppText>
      </Row>
      <SourceBar amounts={amounts} maxAmount={maxTotal} />
      {BONUS_KINDS.filter((kind) => amounts[kind] > 0).map((kind) => (
        <Row key={kind} gap="none">
          <AppText variant="label" color={SOURCE_COLORS[kind]}>
            {t(`rounds.${kind}`)} {format.points(amounts[kind])}
          </AppText>
          {kind === 'rankBonus' && <ChevronRight size={16} color={colors[SOURCE_COLORS[kind]]} />}
        </Row>
      ))}
    </>
  );
  return amounts.rankBonus > 0 ? (
    <TapTarget style={styles.day} onPress={() => router.push(`/ranking-day/${dayKey}`)}>
      {content}
    </TapTarget>
  ) : (
    <View accessible style={styles.day}>
      {content}
    </View>
  );
}

export function DayChart({ days }: { days: RoundDay[] }) {
  const { t } = useCopy();
  const [visibleDayCount, setVisibleDayCount] = useState(INITIAL_DAY_COUNT);
  const visibleDays = days.slice(0, visibleDayCount);
  const maxTotal = Math.max(...visibleDays.map((day) => day.total));
  return (
    <Section title={t('rounds.daysTitle')}>
      <Card>
        {visibleDays.map((day) => (
          <DayBar key={day.dayKey} day={day} maxTotal={maxTotal} />
        ))}
        {days.length > visibleDayCount && (
          <Button
            variant="secondary"
            isCompact
            label={t('rounds.showEarlierDays')}
            onPress={() => setVisibleDayCount(visibleDayCount + DAY_COUNT_STEP)}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ day: { gap: spacing.xs } });
