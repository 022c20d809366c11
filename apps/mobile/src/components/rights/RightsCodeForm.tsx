import { endpoints } from '@cheerline/shared/api';
import type { RightsRequestInput } from '@cheerline/shared/api/endpoints/rights';
import { useMutation } from '@tanstack/react-query';
import { useCopy } from '@/hooks/app/useCopy';
import { useApiForm } from '@/hooks/forms/useApiForm';
import { api } from '@/lib/api/client';
import { showErrorToast } from '@/lib/api/error-message';
import { invalidateScopes } from '@/lib/api/query-client';
import { showToast } from '@/lib/stores/toast';
import { AppText } from '../ui/AppText';
import { CodeField } from '../ui/CodeField';
import { Column, Row } from '../ui/Layout';
import { SubmitButton } from '../ui/SubmitButton';
import { TextButton } from '../ui/TextButton';

interface RightsCodeFormProps {
  request: RightsRequestInput;
  onEdit: () => void;
  onFiled: (reference: string) => void;
}

export function RightsCodeForm({ request, onEdit, onFiled }: RightsCodeFormProps) {
  const { t } = useCopy();
  const form = useApiForm({
    schema: endpoints.fileRightsRequest.body.pick({ code: true }),
    initialValues: { code: '' },
    onSubmit: async ({ code }) => {
      const { reference } = await api.fileRightsRequest({ body: { ...request, code } });
      invalidateScopes('policy', 'admin');
      onFiled(reference);
    },
  });
  const resend = useMutation({
    mutationFn: () => api.requestRightsCode({ body: { email: request.email } }),
    onSuccess: () => showToast(t('auth.codeResent')),
    onError: showErrorToast,
  });

  return (
    <>
      <Column gap="xs">
        <AppText role="heading" variant="title">
          {t('auth.codeTitle')}
        </AppText>
        <AppText color="quiet">{t('rights.codeBody', request)}</AppText>
      </Column>
      <CodeField {...form.bindField('code')} />
      <SubmitButton form={form} label={t('rights.submit')} />
      <Row justify="space-between" canWrap>
        <TextButton color="quiet" label={t('rights.editRequest')} onPress={onEdit} />
        <TextButton
          label={t('auth.resendCode')}
          isDisabled={resend.isPending}
          onPress={() => resend.mutate()}
        />
      </Row>
    </>
  );
}
