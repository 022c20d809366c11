import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import type { FieldBinding } from '@/hooks/forms/useApiForm';
import { colors, fonts, radii, sizes, spacing } from '@/theme';
import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { Row } from './Layout';

// `maxLength` is omitted because it breaks Korean composition; schemas validate the length instead.
export interface InputFieldProps
  extends FieldBinding<string>, Omit<TextInputProps, 'value' | 'onChange' | 'maxLength'> {
  label: string;
  hint?: string;
  isOptional?: boolean;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  isInSheet?: boolean;
  leading?: ReactNode;
  suffix?: string;
}

export function InputField({
  label,
  hint,
  error,
  value,
  onChange,
  isOptional,
  isLabelHidden,
  isInSheet,
  leading,
  suffix,
  style,
  ...inputProps
}: InputFieldProps) {
  const { t } = useCopy();
  const [isFocused, setIsFocused] = useState(false);
  const fullLabel = isOptional ? t('common.optionalLabel', { label }) : label;
  // A sheet follows the keyboard only for `BottomSheetTextInput`, which throws on blur in a browser.
  const Input = isInSheet && Platform.OS !== 'web' ? BottomSheetTextInput : TextInput;

  return (
    <FieldFrame label={isLabelHidden ? undefined : fullLabel} hint={hint} error={error}>
      <Row
        style={[styles.frame, isFocused && styles.focusedFrame, error !== undefined && styles.invalidFrame]}
      >
        {leading}
        <Input
          aria-label={fullLabel}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholderTextColor={colors.quiet}
          maxFontSizeMultiplier={1.5}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
          {...inputProps}
        />
        {suffix !== undefined && (
          <AppText variant="heading" color="quiet">
            {suffix}
          </AppText>
        )}
      </Row>
    </FieldFrame>
  );
}

export function DateField(props: InputFieldProps) {
  const { t } = useCopy();
  return (
    <InputField
      placeholder={t('common.datePlaceholder')}
      keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
      {...props}
    />
  );
}

export function EmailField(props: InputFieldProps) {
  return (
    <InputField
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focusedFrame: {
    borderColor: colors.accent,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.accent,
  },
  invalidFrame: { borderColor: colors.error, outlineColor: colors.error },
  input: {
    ...fonts.regular,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 104, paddingVertical: spacing.md, verticalAlign: 'top' },
});
