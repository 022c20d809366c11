import { endpoints } from '@cheerline/shared/api';
import { useCopy } from '@/hooks/app/useCopy';
import { useApiForm } from '@/hooks/forms/useApiForm';
import { api } from '@/lib/api/client';
import { AppText } from '../ui/AppText';
import { DiscardGuard } from '../ui/DiscardGuard';
import { InputField } from '../ui/InputField';
import { Column } from '../ui/Layout';
import { SubmitButton } from '../ui/SubmitButton';

export function PhoneNumberForm({ onCodeSent }: { onCodeSent: (phoneNumber: string) => void }) {
  const { t } = useCopy();
  const form = useApiForm({
    schema: endpoints.requestPhoneCode.body,
    initialValues: { phoneNumber: '' },
    onSubmit: async (body) => onCodeSent((await api.requestPhoneCode({ body })).phoneNumber),
  });
  return (
    <Column gap="lg">
      <AppText color="quiet">{t('account.phoneIntro')}</AppText>
      <InputField
        {...form.bindField('phoneNumber')}
        label={t('account.phoneLabel')}
        hint={t('account.phoneFormatHint')}
        placeholder={t('account.phonePlaceholder')}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('account.sendPhoneCode')} />
      <DiscardGuard form={form} />
    </Column>
  );
}
