import type { MissionStatus } from '@cheerline/shared/api/endpoints/missions';
import {
  ATTENDANCE_POINTS,
  calculateStreakBonus,
  STREAK_BONUS_POINTS,
  STREAK_LENGTH,
} from '@cheerline/shared/rules/attendance';
import { useCopy } from '@/hooks/app/useCopy';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useClaimMission } from '@/hooks/missions/useClaimMission';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { TapTarget } from '../ui/TapTarget';
import { StampGrid } from './StampGrid';

export function AttendanceCard({ status: { attended, streak } }: { status: MissionStatus }) {
  const { t } = useCopy();
  const isOnline = useIsOnline();
  const claim = useClaimMission('attendance');
  const remainingDayCount = STREAK_LENGTH - streak;

  return (
    <Card variant="hero" gap="sm">
      <Row justify="space-between">
        <AppText variant="eyebrow" color="accent">
          {t('missions.attendance')}
        </AppText>
        {attended && <Badge tone="rise" label={t('missions.doneToday')} />}
      </Row>
      <AppText variant="title">
        {streak > 0 ? t('missions.streak', { streak }) : t('missions.noStreak')}
      </AppText>
      <TapTarget
        aria-label={t('missions.todayStamp')}
        disabled={!isOnline || claim.isPending}
        onPress={() => claim.mutate()}
      >
        <StampGrid streak={streak} />
      </TapTarget>
      <AppText color="quiet">
        {t(remainingDayCount > 0 ? 'missions.daysToBonus' : 'missions.bonusEarned', {
          count: remainingDayCount,
          bonus: STREAK_BONUS_POINTS,
        })}
      </AppText>
      {!attended && (
        <Button
          requiresNetwork
          label={t('missions.checkIn', { amount: ATTENDANCE_POINTS + calculateStreakBonus(streak + 1) })}
          isLoading={claim.isPending}
          onPress={() => claim.mutate()}
        />
      )}
    </Card>
  );
}
