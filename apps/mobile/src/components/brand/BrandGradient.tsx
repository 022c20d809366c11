import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';
import { cardGradient } from '@/theme';

export function BrandGradient(viewProps: ViewProps) {
  return <LinearGradient colors={cardGradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} {...viewProps} />;
}
