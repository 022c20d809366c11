import type { MissionStatus } from '@cheerline/shared/api/endpoints/missions';
import type { MissionKind } from '@cheerline/shared/rules/missions';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { useSpinAllowance } from '@/hooks/missions/useSpinAllowance';
import { calculateReward } from '@/lib/missions/progress';
import { Callout } from '../ui/Callout';
import { RowGroup } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';
import { Section } from '../ui/Section';
import { Sheet, SheetTitle } from '../ui/Sheet';
import { MISSION_ICONS } from './mission-icons';
import { PrizeOdds } from './roulette/PrizeOdds';
import { StartMissionButton } from './StartMissionButton';

interface OpenMissionRowProps {
  kind: MissionKind;
  status: MissionStatus;
  description: string;
}

function OpenMissionRow({ kind, status, description }: OpenMissionRowProps) {
  const { t } = useCopy();
  const title = t(`missions.${kind}`);
  const label =
    kind === 'roulette'
      ? t('missions.spin')
      : t('missions.reward', { amount: calculateReward(status, kind) });
  return (
    <MenuRow
      icon={MISSION_ICONS[kind]}
      title={title}
      description={description}
      trailing={
        <View style={styles.action}>
          <StartMissionButton
            isCompact
            kind={kind}
            status={status}
            label={label}
            accessibilityLabel={`${title}, ${label}`}
          />
        </View>
      }
    />
  );
}

function CompatibilityRow({ status }: { status: MissionStatus }) {
  const { t } = useCopy();
  if (status.artist)
    return (
      <OpenMissionRow
        kind="compat"
        status={status}
        description={t('missions.compatPair', { name: status.artist.name })}
      />
    );
  return (
    <MenuRow
      icon={MISSION_ICONS.compat}
      title={t('missions.compat')}
      description={t('errors.artistRequired')}
      onPress={() => router.push('/pick-artist')}
    />
  );
}

export function OpenMissions({ status }: { status: MissionStatus }) {
  const { t } = useCopy();
  const spinAllowance = useSpinAllowance(status);
  const [areOddsOpen, setAreOddsOpen] = useState(false);
  const closeOdds = () => setAreOddsOpen(false);
  const oddsAction = { label: t('missions.oddsTitle'), onPress: () => setAreOddsOpen(true) };
  const isFortuneOpen = status.fortune === null;
  const isCompatibilityOpen = status.compat === null;
  const isRouletteOpen = spinAllowance.source !== null;

  if (!status.canEarnPoints) return <Callout message={t('errors.rejoinedToday')} />;
  if (!isFortuneOpen && !isCompatibilityOpen && !isRouletteOpen) return null;
  return (
    <Section title={t('missions.stillOpen')} action={isRouletteOpen ? oddsAction : undefined}>
      <RowGroup>
        {isFortuneOpen && (
          <OpenMissionRow kind="fortune" status={status} description={t('missions.fortuneHint')} />
        )}
        {isCompatibilityOpen && <CompatibilityRow status={status} />}
        {isRouletteOpen && (
          <OpenMissionRow kind="roulette" status={status} description={spinAllowance.label} />
        )}
      </RowGroup>
      <Sheet isOpen={areOddsOpen} label={t('missions.oddsTitle')} onClose={closeOdds}>
        <SheetTitle title={t('missions.oddsTitle')} onClose={closeOdds} />
        <PrizeOdds />
      </Sheet>
    </Section>
  );
}

const styles = StyleSheet.create({ action: { minWidth: 68 } });
