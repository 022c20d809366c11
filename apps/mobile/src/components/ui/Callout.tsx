import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones, type ToneName } from '@/theme';
import { AppText } from './AppText';
import { Row } from './Layout';
import { TextButton } from './TextButton';

interface CalloutProps {
  message: string;
  tone?: ToneName;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function Callout({ message, tone = 'neutral', icon, action }: CalloutProps) {
  const { foreground, background } = tones[tone];
  const isAlert = tone === 'error' || tone === 'warning';
  const Icon = icon ?? (isAlert ? CircleAlert : Info);
  return (
    <Row
      role={isAlert ? 'alert' : undefined}
      style={[styles.callout, { backgroundColor: colors[background] }]}
    >
      <View>
        <Icon size={18} color={colors[foreground]} />
      </View>
      <AppText variant="caption" color={foreground} style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton {...action} color={tone === 'neutral' ? 'accent' : foreground} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  callout: { borderRadius: radii.control, paddingHorizontal: spacing.md },
  message: { flex: 1, paddingVertical: spacing.md },
});
