import type { MissionStatus } from '@cheerline/shared/api/endpoints/missions';
import type { CopyKey } from '@cheerline/shared/copy';
import { MAX_FORTUNE_SCORE, type Fortune } from '@cheerline/shared/rules/fortune';
import { StyleSheet, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { radii, spacing } from '@/theme';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/Layout';
import { MissionMeter } from '../MissionMeter';

/** These depict the named colours, so they are content and do not follow the theme. */
const SWATCH_COLORS: Record<Fortune['color'], string> = {
  red: '#DC2626',
  coral: '#FF7F6B',
  orange: '#F97316',
  yellow: '#FACC15',
  green: '#16A34A',
  mint: '#5EEAD4',
  skyBlue: '#7DD3FC',
  navy: '#1E3A8A',
  lavender: '#C4B5FD',
  pink: '#F9A8D4',
  silver: '#C0C4CC',
  black: '#000000',
};

function selectMessageKey(score: number): CopyKey {
  if (score > 70) return 'missions.fortuneHigh';
  return score > 35 ? 'missions.fortuneMedium' : 'missions.fortuneLow';
}

function LuckyValueRow({
  label,
  value,
  swatchColor,
}: {
  label: string;
  value: string;
  swatchColor?: string;
}) {
  return (
    <Row accessible justify="space-between" canWrap>
      <AppText color="quiet">{label}</AppText>
      <Row>
        {swatchColor !== undefined && <View style={[styles.swatch, { backgroundColor: swatchColor }]} />}
        <AppText variant="heading">{value}</AppText>
      </Row>
    </Row>
  );
}

export function FortuneDetails({ status: { fortune } }: { status: MissionStatus }) {
  const { t, format } = useCopy();
  if (!fortune) return null;
  const { score, color, number, item } = fortune;
  return (
    <>
      <AppText variant="strong">{t(selectMessageKey(score))}</AppText>
      <MissionMeter label={t('missions.fortuneScore', { score })} value={score} max={MAX_FORTUNE_SCORE} />
      <LuckyValueRow
        label={t('missions.luckyColor')}
        value={t(`missions.color.${color}`)}
        swatchColor={SWATCH_COLORS[color]}
      />
      <LuckyValueRow label={t('missions.luckyNumber')} value={format.number(number)} />
      <LuckyValueRow label={t('missions.luckyItem')} value={t(`missions.item.${item}`)} />
    </>
  );
}

const styles = StyleSheet.create({
  swatch: { width: spacing.xl, height: spacing.xl, borderRadius: radii.full },
});
