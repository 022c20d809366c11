import type { MissionStatus } from '@cheerline/shared/api/endpoints/missions';
import { DEFEND_POINTS, type MissionKind } from '@cheerline/shared/rules/missions';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ComponentType } from 'react';
import { useCopy } from '@/hooks/app/useCopy';
import { useProfile } from '@/hooks/auth/useProfile';
import { useShareCard } from '@/hooks/sharing/useShare';
import { ShareCard } from '../../sharing/ShareCard';
import { Button } from '../../ui/Button';
import { StatRow } from '../../ui/StatRow';
import { StampGrid } from '../StampGrid';
import { CompatibilityDetails } from './CompatibilityDetails';
import { FortuneDetails } from './FortuneDetails';
import { formatResultHeadline } from './headline';
import { RouletteDetails } from './RouletteDetails';

function AttendanceDetails({ status }: { status: MissionStatus }) {
  return <StampGrid streak={status.streak} />;
}

function DefendDetails({ status: { defend } }: { status: MissionStatus }) {
  const { t, format } = useCopy();
  return (
    <StatRow
      stats={[
        { label: t('missions.defendYesterday'), value: format.rank(1) },
        { label: t('missions.defendFilled'), value: defend && format.points(defend.filled) },
        { label: t('missions.defendReward'), value: t('missions.reward', { amount: DEFEND_POINTS }) },
      ]}
    />
  );
}

const DETAILS_BY_KIND: Record<MissionKind, ComponentType<{ status: MissionStatus }>> = {
  attendance: AttendanceDetails,
  fortune: FortuneDetails,
  compat: CompatibilityDetails,
  roulette: RouletteDetails,
  defend: DefendDetails,
};

/** The result of a claimed mission, with the button that shares it as an image. */
export function ResultCard({ kind, status }: { kind: MissionKind; status: MissionStatus }) {
  const { t, format } = useCopy();
  const { nickname } = useProfile();
  const { cardRef, shareCard, isSharing } = useShareCard(`${kind}-${status.dayKey}`);
  const Details = DETAILS_BY_KIND[kind];
  return (
    <>
      <ShareCard
        ref={cardRef}
        eyebrow={t(`missions.${kind}`)}
        title={formatResultHeadline(t, status, kind)}
        subtitle={`${nickname} · ${format.date(status.dayKey)}`}
      >
        <Details status={status} />
      </ShareCard>
      <Button
        variant="secondary"
        icon={Share2}
        label={t('missions.shareResult')}
        isLoading={isSharing}
        onPress={shareCard}
      />
    </>
  );
}
