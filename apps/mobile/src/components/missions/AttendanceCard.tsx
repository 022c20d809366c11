import type { MissionStatus } from '@cheerline/shared/api/endpoints/missions';
import { STREAK_BONUS_POINTS, STREAK_LENGTH } from '@cheerline/shared/rules/attendance';
import { router } from 'expo-router';
import Share2 from 'lucide-react-native/icons/share-2';
import { useCopy } from '@/hooks/app/useCopy';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useClaimMission } from '@/hooks/missions/useClaimMission';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { TapTarget } from '../ui/TapTarget';
import { ClaimButton } from './ClaimButton';
import { StampGrid } from './StampGrid';

export function AttendanceCard({ status }: { status: MissionStatus }) {
  const { t } = useCopy();
  const isOnline = useIsOnline();
  const { submitClaim, isClaiming } = useClaimMission('attendance', status);
  const { attended, streak } = status;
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
        disabled={!isOnline || isClaiming}
        onPress={submitClaim}
      >
        <StampGrid streak={streak} />
      </TapTarget>
      <Row justify="space-between">
        <AppText color="quiet">
          {t(remainingDayCount > 0 ? 'missions.daysToBonus' : 'missions.bonusEarned', {
            count: remainingDayCount,
            bonus: STREAK_BONUS_POINTS,
          })}
        </AppText>
        {attended && (
          <Button
            isCompact
            variant="secondary"
            icon={Share2}
            label={t('common.share')}
            onPress={() => router.push('/mission/attendance')}
          />
        )}
      </Row>
      {!attended && <ClaimButton kind="attendance" status={status} />}
    </Card>
  );
}
