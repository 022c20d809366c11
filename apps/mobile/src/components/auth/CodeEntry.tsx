import { codeInputSchema } from '@cheerline/shared/api/schemas';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useCopy } from '@/hooks/app/useCopy';
import { useApiForm } from '@/hooks/forms/useApiForm';
import { showErrorToast } from '@/lib/api/error-message';
import { showToast } from '@/lib/stores/toast';
import { AppText } from '../ui/AppText';
import { CodeField } from '../ui/CodeField';
import { Column } from '../ui/Layout';
import { SubmitButton } from '../ui/SubmitButton';
import { TextButton } from '../ui/TextButton';

const codeFormSchema = z.object({ code: codeInputSchema });

interface CodeEntryProps {
  instructions: string;
  submitLabel: string;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<unknown>;
  /** Further actions, shown below the resend button. */
  children: ReactNode;
}

export function CodeEntry({ instructions, submitLabel, onSubmit, onResend, children }: CodeEntryProps) {
  const { t } = useCopy();
  const form = useApiForm({
    schema: codeFormSchema,
    initialValues: { code: '' },
    onSubmit: ({ code }) => onSubmit(code),
  });
  const resend = useMutation({
    mutationFn: onResend,
    onSuccess: () => showToast(t('auth.codeResent')),
    onError: showErrorToast,
  });

  return (
    <Column gap="lg">
      <AppText color="quiet">{instructions}</AppText>
      <CodeField {...form.bindField('code')} />
      <SubmitButton form={form} label={submitLabel} />
      <Column gap="none">
        <TextButton
          label={t('auth.resendCode')}
          isDisabled={resend.isPending}
          onPress={() => resend.mutate()}
        />
        {children}
      </Column>
    </Column>
  );
}
