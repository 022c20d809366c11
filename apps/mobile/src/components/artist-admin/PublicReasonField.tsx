import { useCopy } from '@/hooks/app/useCopy';
import type { FieldBinding } from '@/hooks/forms/useApiForm';
import { InputField } from '../ui/InputField';

export function PublicReasonField(binding: FieldBinding<string>) {
  const { t } = useCopy();
  return (
    <InputField
      {...binding}
      label={t('rights.publicReasonLabel')}
      hint={t('rights.publicReasonHint')}
      multiline
    />
  );
}
