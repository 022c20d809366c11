import { CODE_LENGTH } from '@cheerline/shared/rules/accounts';
import { extractDigits } from '@cheerline/shared/rules/text';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';
import { useCopy } from '@/hooks/app/useCopy';
import type { FieldBinding } from '@/hooks/forms/useApiForm';
import { colors, fonts, radii, sizes, spacing } from '@/theme';
import { FieldFrame } from './FieldFrame';

/** The library's per-cell limit of one character would truncate a paste. */
const MAX_PASTE_LENGTH = 100;

/** The base class discards any text that contains a space, such as a code pasted as "012 345". */
class PasteTolerantOtpInput extends OtpTextInput {
  basicValidation = (text: string) => extractDigits(text).match(/\d/);
}

export function CodeField({ onChange, error }: FieldBinding<string>) {
  const { t } = useCopy();
  const inputRef = useRef<PasteTolerantOtpInput>(null);

  function distributePaste(cellText: string): void {
    const digits = extractDigits(cellText);
    if (digits.length >= CODE_LENGTH) inputRef.current?.setValue(digits.slice(-CODE_LENGTH), true);
  }

  return (
    <FieldFrame label={t('auth.codeLabel')} error={error}>
      <PasteTolerantOtpInput
        ref={inputRef}
        aria-label={t('auth.codeLabel')}
        inputCount={CODE_LENGTH}
        maxLength={MAX_PASTE_LENGTH}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        selectTextOnFocus
        allowFontScaling={false}
        tintColor={colors.accent}
        offTintColor={error === undefined ? colors.border : colors.error}
        handleTextChange={onChange}
        handleCellTextChange={distributePaste}
        containerStyle={styles.cells}
        textInputStyle={styles.cell}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  cells: { gap: spacing.xs },
  cell: {
    fontWeight: 'normal',
    ...fonts.bold,
    flex: 1,
    minWidth: 0,
    height: sizes.control + spacing.xs,
    margin: 0,
    borderWidth: 2,
    borderBottomWidth: 2,
    borderRadius: radii.control,
    backgroundColor: colors.card,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
