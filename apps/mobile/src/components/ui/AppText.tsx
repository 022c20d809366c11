import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, textVariants, type ColorName } from '@/theme';

/** Headlines are already large, so they scale less with the system font size than body text does. */
const LARGE_TEXT_SIZE = 20;
const MAX_LARGE_TEXT_SCALE = 1.3;
const MAX_TEXT_SCALE = 2;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof textVariants;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives digits equal widths, for numbers that change on screen. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...textProps
}: AppTextProps) {
  const variantStyle = textVariants[variant];
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={variantStyle.fontSize >= LARGE_TEXT_SIZE ? MAX_LARGE_TEXT_SCALE : MAX_TEXT_SCALE}
      style={[
        styles.text,
        variantStyle,
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
