import type { MissionStatus } from '@cheerline/shared/api/endpoints/missions';
import type { FixedRewardMissionKind } from '@cheerline/shared/rules/missions';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCopy } from '@/hooks/app/useCopy';
import { useClaimMission } from '@/hooks/missions/useClaimMission';
import { useLocalFortune } from '@/hooks/missions/useLocalFortune';
import { calculateReward, countClaims } from '@/lib/missions/progress';
import { NoArtistState } from '../artists/NoArtistState';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { StateMessage } from '../ui/StateMessage';
import { ClaimButton } from './ClaimButton';
import { DefendCard } from './DefendCard';
import { MISSION_ICONS } from './mission-icons';
import { MissionFrame } from './MissionFrame';
import { NextStepButton } from './NextStepButton';
import { ResultCard } from './results/ResultCard';

interface MissionProps {
  kind: FixedRewardMissionKind;
  status: MissionStatus;
}

/** A fortune is displayed before its claim commits, so the notice also has a pending state. */
function RewardNotice({ kind, status }: MissionProps) {
  const { t } = useCopy();
  const amount = calculateReward(status, kind);
  if (countClaims(status, kind) === 0) return <Callout message={t('missions.earning', { amount })} />;
  return <Callout tone="rise" icon={CircleCheck} message={t('missions.earned', { amount })} />;
}

function UnclaimedMission({ kind, status }: MissionProps) {
  const { t } = useCopy();
  const heading = { icon: MISSION_ICONS[kind], title: t(`missions.${kind}`) };

  if (kind === 'compat' && !status.artist) return <NoArtistState />;
  if (kind === 'defend' && status.defend) return <DefendCard status={status} />;
  if (kind === 'defend') {
    const action = { label: t('points.openMissions'), onPress: () => router.dismissTo('/missions') };
    return <StateMessage {...heading} message={t('errors.defendUnavailable')} action={action} />;
  }
  return (
    <Card>
      <StateMessage
        {...heading}
        message={t(status.canEarnPoints ? `missions.${kind}Intro` : 'errors.rejoinedToday')}
      />
      <ClaimButton kind={kind} status={status} />
    </Card>
  );
}

export function FixedRewardMission({ kind, status }: MissionProps) {
  const { isClaiming } = useClaimMission(kind, status);
  const pendingFortune = useLocalFortune(status.dayKey, kind === 'fortune' && isClaiming);
  const displayedStatus = { ...status, fortune: status.fortune ?? pendingFortune ?? null };
  const hasResult = countClaims(displayedStatus, kind) > 0;

  return (
    <MissionFrame
      kind={kind}
      footer={hasResult && !isClaiming && <NextStepButton currentKind={kind} status={status} />}
    >
      {hasResult && <RewardNotice kind={kind} status={status} />}
      {hasResult ? (
        <ResultCard kind={kind} status={displayedStatus} />
      ) : (
        <UnclaimedMission kind={kind} status={status} />
      )}
    </MissionFrame>
  );
}
