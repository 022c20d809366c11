import type { MissionStatus } from '@cheerline/shared/api/endpoints/missions';
import { MAX_EXTRA_SPINS_PER_DAY } from '@cheerline/shared/rules/missions';
import TvMinimalPlay from 'lucide-react-native/icons/tv-minimal-play';
import { useState } from 'react';
import { useCopy } from '@/hooks/app/useCopy';
import { useRewardedAd } from '@/hooks/missions/useRewardedAd';
import { useRouletteSpin } from '@/hooks/missions/useRouletteSpin';
import { useSpinAllowance } from '@/hooks/missions/useSpinAllowance';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { Column } from '../../ui/Layout';
import { Section } from '../../ui/Section';
import { MissionFrame } from '../MissionFrame';
import { NextStepButton } from '../NextStepButton';
import { ResultCard } from '../results/ResultCard';
import { PrizeOdds } from './PrizeOdds';
import { Wheel } from './Wheel';

interface SpinStateProps {
  status: MissionStatus;
  isSpinning: boolean;
}

function SpinHeading({ status, isSpinning }: SpinStateProps) {
  const { t } = useCopy();
  const { label } = useSpinAllowance(status);
  const lastPrize = status.spinPrizes.at(-1);
  const restingTitle =
    lastPrize === undefined ? t('missions.spinPrompt') : t('missions.spinWon', { amount: lastPrize });
  return (
    <Column gap="none">
      <AppText variant="title" align="center">
        {isSpinning ? t('missions.spinning') : restingTitle}
      </AppText>
      <AppText color="quiet" align="center">
        {isSpinning ? t('missions.goodLuck') : label}
      </AppText>
    </Column>
  );
}

/** Offers a rewarded ad first when the next spin needs one. */
function SpinButton({ status, isSpinning, onSpin }: SpinStateProps & { onSpin: () => void }) {
  const { t } = useCopy();
  const { source } = useSpinAllowance(status);
  const { showAd, isShowingAd } = useRewardedAd(onSpin);
  const [isOfferOpen, setIsOfferOpen] = useState(false);
  const requiresAd = source === 'rewardedAd';

  function acceptOffer(): void {
    setIsOfferOpen(false);
    showAd();
  }

  if (source === null) return null;
  return (
    <>
      <Button
        requiresNetwork
        label={t('missions.spin')}
        variant={requiresAd ? 'secondary' : 'primary'}
        icon={requiresAd ? TvMinimalPlay : undefined}
        isLoading={isShowingAd}
        isDisabled={isSpinning}
        onPress={requiresAd ? () => setIsOfferOpen(true) : onSpin}
      />
      {isOfferOpen && (
        <Dialog
          title={t('missions.adOfferTitle')}
          message={t('missions.adOfferBody', { remainingCount: MAX_EXTRA_SPINS_PER_DAY - status.extraSpins })}
          confirm={{ label: t('missions.watchAd'), requiresNetwork: true, onPress: acceptOffer }}
          onCancel={() => setIsOfferOpen(false)}
        />
      )}
    </>
  );
}

export function RouletteMission({ status }: { status: MissionStatus }) {
  const { t } = useCopy();
  const { rotation, isSpinning, startSpin, displayedStatus } = useRouletteSpin(status);
  const hasResult = displayedStatus.spinsUsed > 0;
  return (
    <MissionFrame
      kind="roulette"
      footer={hasResult && !isSpinning && <NextStepButton currentKind="roulette" status={status} />}
    >
      <Card variant="hero">
        <SpinHeading status={displayedStatus} isSpinning={isSpinning} />
        <Wheel rotation={rotation} isSpinning={isSpinning} />
        <SpinButton status={displayedStatus} isSpinning={isSpinning} onSpin={startSpin} />
      </Card>
      {hasResult && <ResultCard kind="roulette" status={displayedStatus} />}
      <Section title={t('missions.oddsTitle')}>
        <PrizeOdds />
      </Section>
    </MissionFrame>
  );
}
