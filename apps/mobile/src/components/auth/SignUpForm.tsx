import { endpoints, hasErrorCode } from '@cheerline/shared/api';
import { useCopy } from '@/hooks/app/useCopy';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { useApiForm } from '@/hooks/forms/useApiForm';
import { api } from '@/lib/api/client';
import { showErrorToast } from '@/lib/api/error-message';
import { setProfile } from '@/lib/api/session';
import { useEntryLinkStore } from '@/lib/stores/entry-link';
import { NicknameField } from '../account/NicknameField';
import { LegalLinks } from '../policy/LegalLinks';
import { CheckboxField } from '../ui/ChoiceFields';
import { DateField } from '../ui/InputField';
import { Column } from '../ui/Layout';
import { SubmitButton } from '../ui/SubmitButton';
import { TextButton } from '../ui/TextButton';

export function SignUpForm() {
  const { t } = useCopy();
  const signOut = useSignOut();
  const inviteCode = useEntryLinkStore((state) => state.inviteCode);
  const form = useApiForm({
    schema: endpoints.signUp.body,
    initialValues: { nickname: '', birthDate: '', acceptedTerms: false },
    onSubmit: async (body) => {
      try {
        setProfile(await api.signUp({ body: { ...body, inviteCode } }));
      } catch (error) {
        // Another device has completed the sign-up, so this session cannot continue.
        if (!hasErrorCode(error, 'alreadySignedUp')) throw error;
        showErrorToast(error);
        signOut.mutate();
      }
    },
  });

  return (
    <Column gap="lg">
      <NicknameField {...form.bindField('nickname')} />
      <DateField
        {...form.bindField('birthDate')}
        label={t('auth.birthDateLabel')}
        hint={t('auth.birthDateHint')}
      />
      <LegalLinks />
      <CheckboxField {...form.bindField('acceptedTerms')} label={t('auth.acceptTerms')} />
      <SubmitButton form={form} label={t('auth.createAccount')} />
      <TextButton label={t('auth.useAnotherEmail')} color="quiet" onPress={() => signOut.mutate()} />
    </Column>
  );
}
