import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/theme';
import { AppText } from './AppText';
import { Column } from './Layout';
import { TapTarget } from './TapTarget';

interface SwitchRowProps {
  label: string;
  description: string;
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
}

/** A setting that applies at once. The whole row is the target, since a bare switch is under 44 points. */
export function SwitchRow({ label, description, value, isDisabled, onChange }: SwitchRowProps) {
  return (
    <TapTarget
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column gap="none" isFlexible>
        <AppText variant="strong">{label}</AppText>
        <AppText variant="caption" color="quiet">
          {description}
        </AppText>
      </Column>
      <View style={[styles.track, value && styles.checkedTrack, isDisabled && styles.disabledTrack]}>
        <View style={styles.thumb} />
      </View>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  track: { width: 50, padding: 3, borderRadius: radii.full, backgroundColor: colors.controlBorder },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  disabledTrack: { opacity: 0.5 },
  thumb: { width: 24, height: 24, borderRadius: radii.full, backgroundColor: colors.card },
});
