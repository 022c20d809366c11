import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones, type ToneName } from '@/theme';
import { AppText } from './AppText';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: ToneName }) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText variant="label" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.full, paddingHorizontal: spacing.sm + 2, paddingVertical: spacing.xs - 1 },
});
