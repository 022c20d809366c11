import type { ColorName } from '@/theme';
import { AppText } from './AppText';
import { TapTarget } from './TapTarget';

interface TextButtonProps {
  label: string;
  color?: ColorName;
  isDisabled?: boolean;
  onPress: () => void;
}

export function TextButton({ label, color = 'accent', isDisabled, onPress }: TextButtonProps) {
  return (
    <TapTarget disabled={isDisabled} onPress={onPress}>
      <AppText variant="label" color={isDisabled ? 'quiet' : color} align="center">
        {label}
      </AppText>
    </TapTarget>
  );
}
