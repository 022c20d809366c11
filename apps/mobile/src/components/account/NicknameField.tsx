import { useCopy } from '@/hooks/app/useCopy';
import type { FieldBinding } from '@/hooks/forms/useApiForm';
import { InputField } from '../ui/InputField';

export function NicknameField(binding: FieldBinding<string>) {
  const { t } = useCopy();
  return (
    <InputField
      {...binding}
      label={t('auth.nicknameLabel')}
      hint={t('auth.nicknameHint')}
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
