import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { colors, type ColorName } from '@/theme';
import { TapTarget } from './TapTarget';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  onPress: () => void;
}

export function IconButton({ icon: Icon, label, color = 'text', onPress }: IconButtonProps) {
  return (
    <TapTarget aria-label={label} onPress={onPress} style={styles.button}>
      <Icon size={24} color={colors[color]} />
    </TapTarget>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
