import { useCopy } from '@/hooks/app/useCopy';
import type { FormState } from '@/hooks/forms/useApiForm';
import { Button, type ButtonProps } from './Button';
import { Callout } from './Callout';
import { Column } from './Layout';

/** Submits `form`, and shows a failure that belongs to no single field together with a retry. */
export function SubmitButton({ form, ...buttonProps }: Omit<ButtonProps, 'onPress'> & { form: FormState }) {
  const { t } = useCopy();
  return (
    <Column>
      {form.formError !== null && (
        <Callout
          tone="error"
          message={form.formError}
          action={{ label: t('common.retry'), onPress: form.submit }}
        />
      )}
      <Button requiresNetwork isLoading={form.isSubmitting} onPress={form.submit} {...buttonProps} />
    </Column>
  );
}
