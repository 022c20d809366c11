import type { MissionStatus } from '@cheerline/shared/api/endpoints/missions';
import { DEFEND_FILL_THRESHOLD, DEFEND_POINTS } from '@cheerline/shared/rules/missions';
import { useCopy } from '@/hooks/app/useCopy';
import { useProfile } from '@/hooks/auth/useProfile';
import { openFillSheet } from '@/lib/stores/fill-sheet';
import { colors } from '@/theme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { MISSION_ICONS } from './mission-icons';
import { MissionMeter } from './MissionMeter';
import { StartMissionButton } from './StartMissionButton';

function FillShortfallButton({ shortfall }: { shortfall: number }) {
  const { t } = useCopy();
  const amount = Math.min(shortfall, useProfile().points);
  if (amount <= 0) return <Callout message={t('missions.defendNoBalance')} />;
  return (
    <Button
      requiresNetwork
      variant="secondary"
      label={t('missions.defendFill', { amount })}
      onPress={() => openFillSheet(amount)}
    />
  );
}

/** Shows the progress of an open "Defend first place" mission, and nothing otherwise. */
export function DefendCard({ status }: { status: MissionStatus }) {
  const { t } = useCopy();
  if (!status.defend || status.defend.isDone) return null;
  const filled = Math.min(status.defend.filled, DEFEND_FILL_THRESHOLD);
  const shortfall = DEFEND_FILL_THRESHOLD - filled;

  return (
    <Card>
      <Row>
        <MISSION_ICONS.defend size={20} color={colors.accent} />
        <Column isFlexible>
          <AppText variant="strong">{t('missions.defend')}</AppText>
        </Column>
        <Badge tone="accent" label={t('missions.reward', { amount: DEFEND_POINTS })} />
      </Row>
      <AppText color="quiet">{t('missions.defendIntro')}</AppText>
      <Column gap="xs">
        <MissionMeter label={t('missions.defend')} value={filled} max={DEFEND_FILL_THRESHOLD} />
        <AppText variant="label" isTabular>
          {t('missions.defendProgress', { filled })}
        </AppText>
      </Column>
      {shortfall > 0 ? (
        <FillShortfallButton shortfall={shortfall} />
      ) : (
        <StartMissionButton
          kind="defend"
          status={status}
          label={t('missions.defendAction', { amount: DEFEND_POINTS })}
        />
      )}
    </Card>
  );
}
