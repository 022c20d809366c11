import type { MissionStatus } from '@cheerline/shared/api/endpoints/missions';
import { StyleSheet } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { colors, radii, spacing } from '@/theme';
import { AppText } from '../../ui/AppText';
import { Column, Row } from '../../ui/Layout';

export function RouletteDetails({ status }: { status: MissionStatus }) {
  const { t } = useCopy();
  return (
    <Row>
      {status.spinPrizes.map((amount, index) => (
        <Column key={index} accessible gap="none" align="center" isFlexible style={styles.prize}>
          <AppText variant="eyebrow" color="accent">
            {t('missions.spinNumber', { number: index + 1 })}
          </AppText>
          <AppText variant="heading">{t('missions.reward', { amount })}</AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  prize: { paddingVertical: spacing.md, borderRadius: radii.control, backgroundColor: colors.accentTint },
});
