import type { Round } from '@cheerline/shared/api/endpoints/rounds';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import TrainFront from 'lucide-react-native/icons/train-front';
import { useCopy } from '@/hooks/app/useCopy';
import { GaugeCard } from '../gauge/GaugeCard';
import { AllRoundsRow } from '../gauge/GaugeLinkRows';
import { FrozenGaugeNotice } from '../independence/FrozenGaugeNotice';
import { AppText } from '../ui/AppText';
import { Card, RowGroup } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';
import { StateMessage } from '../ui/StateMessage';
import { StatRow } from '../ui/StatRow';
import { DayChart } from './DayChart';
import { RoundSources } from './RoundSources';
import { RoundStatusBadge } from './RoundStatusBadge';
import { TopSupporters } from './TopSupporters';

export function RoundDetails({ artistId, round }: { artistId: string; round: Round }) {
  const { t, format } = useCopy();
  const { completedOn, campaignId, ownAmount } = round;
  const stats = [
    { label: t('rounds.supporterCount'), value: format.number(round.supporterCount) },
    { label: t('rounds.openedOn'), value: format.shortDate(round.openedOn) },
  ];
  if (ownAmount !== null) stats.push({ label: t('rounds.ownAmount'), value: format.points(ownAmount) });

  return (
    <>
      {completedOn === null && <FrozenGaugeNotice artistId={artistId} />}
      <GaugeCard gauge={round} badge={<RoundStatusBadge round={round} />}>
        {completedOn !== null && (
          <AppText variant="strong">{t('rounds.completedOn', { completedOn })}</AppText>
        )}
      </GaugeCard>
      <Card>
        <StatRow stats={stats} />
      </Card>
      <RowGroup>
        {campaignId !== null && (
          <MenuRow
            icon={Megaphone}
            title={t('rounds.adLink')}
            description={t('rounds.adLinkHint')}
            onPress={() => router.push(`/ad/${campaignId}`)}
          />
        )}
        <AllRoundsRow artistId={artistId} />
      </RowGroup>
      {round.filled === 0 ? (
        <StateMessage
          icon={TrainFront}
          title={t('rounds.emptyTitle')}
          message={t('rounds.emptyBody')}
          action={{ label: t('rounds.viewGauge'), onPress: () => router.push(`/artist/${artistId}`) }}
        />
      ) : (
        <>
          <RoundSources round={round} />
          <DayChart days={round.days} />
        </>
      )}
      {round.supporterCount > 0 && <TopSupporters supporters={round.topSupporters} />}
    </>
  );
}
