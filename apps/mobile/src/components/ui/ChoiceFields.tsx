import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import type { FieldBinding } from '@/hooks/forms/useApiForm';
import { colors, radii, spacing } from '@/theme';
import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { Column } from './Layout';
import { TapTarget } from './TapTarget';

interface ChoiceProps {
  role: 'checkbox' | 'radio';
  label: string;
  description?: string;
  isChecked: boolean;
  onPress: () => void;
}

function Choice({ role, label, description, isChecked, onPress }: ChoiceProps) {
  return (
    <TapTarget role={role} aria-checked={isChecked} onPress={onPress} style={styles.choice}>
      <View
        style={[
          styles.indicator,
          role === 'radio' && styles.roundIndicator,
          isChecked && styles.checkedIndicator,
        ]}
      >
        {isChecked && <Check size={16} strokeWidth={3} color={colors.onDark} />}
      </View>
      <Column gap="none" isFlexible>
        <AppText>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="quiet">
            {description}
          </AppText>
        )}
      </Column>
    </TapTarget>
  );
}

export function CheckboxField({
  label,
  description,
  value,
  onChange,
  error,
}: FieldBinding<boolean> & { label: string; description?: string }) {
  return (
    <FieldFrame error={error}>
      <Choice
        role="checkbox"
        label={label}
        description={description}
        isChecked={value}
        onPress={() => onChange(!value)}
      />
    </FieldFrame>
  );
}

interface RadioFieldProps<Value> extends FieldBinding<Value> {
  label: string;
  options: { value: Value; label: string; description?: string }[];
}

export function RadioField<Value>({ label, options, value, onChange, error }: RadioFieldProps<Value>) {
  return (
    <FieldFrame label={label} error={error}>
      <View role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Choice
            key={option.label}
            role="radio"
            label={option.label}
            description={option.description}
            isChecked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  indicator: {
    width: 24,
    height: 24,
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  roundIndicator: { borderRadius: radii.full },
  checkedIndicator: { borderColor: colors.accent, backgroundColor: colors.accent },
});
