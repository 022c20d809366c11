import { codeInputSchema } from '@cheerline/shared/api/schemas';
import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';
import { useCopy } from '@/hooks/app/useCopy';
import { useApiForm } from '@/hooks/forms/useApiForm';
import { showErrorToast } from '@/lib/api/error-message';
import { requestSignIn, verifySignIn } from '@/lib/api/sign-in';
import { showToast } from '@/lib/stores/toast';
import { AppText } from '../ui/AppText';
import { CodeField } from '../ui/CodeField';
import { Column } from '../ui/Layout';
import { SubmitButton } from '../ui/SubmitButton';
import { TextButton } from '../ui/TextButton';

const codeFormSchema = z.object({ code: codeInputSchema });

export function CodeForm({ email }: { email: string }) {
  const { t } = useCopy();
  const form = useApiForm({
    schema: codeFormSchema,
    initialValues: { code: '' },
    onSubmit: ({ code }) => verifySignIn({ email, code }),
  });
  const resend = useMutation({
    mutationFn: () => requestSignIn(email),
    onSuccess: () => showToast(t('auth.codeResent')),
    onError: showErrorToast,
  });

  return (
    <Column gap="lg">
      <AppText color="quiet">{t('auth.codeBody', { email })}</AppText>
      <CodeField {...form.bindField('code')} />
      <SubmitButton form={form} label={t('auth.continue')} />
      <TextButton
        label={t('auth.resendCode')}
        isDisabled={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </Column>
  );
}
