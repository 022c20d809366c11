import { endpoints, hasErrorCode } from '@cheerline/shared/api';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCopy } from '@/hooks/app/useCopy';
import { useApiForm } from '@/hooks/forms/useApiForm';
import { showErrorToast } from '@/lib/api/error-message';
import { requestSignIn } from '@/lib/api/sign-in';
import { useSignInStore } from '@/lib/stores/session';
import { colors, spacing } from '@/theme';
import { IndependenceNote } from '../brand/IndependenceNote';
import { AppText } from '../ui/AppText';
import { EmailField } from '../ui/InputField';
import { Column } from '../ui/Layout';
import { SubmitButton } from '../ui/SubmitButton';

export function SignInForm() {
  const { t } = useCopy();
  const insets = useSafeAreaInsets();
  const form = useApiForm({
    schema: endpoints.requestSignIn.body,
    initialValues: { email: '' },
    onSubmit: async ({ email }) => {
      try {
        await requestSignIn(email);
      } catch (error) {
        // Past the mail limit, the code screen still opens for the codes that were already sent.
        if (!hasErrorCode(error, 'tooManyCodeRequests')) throw error;
        showErrorToast(error);
      }
      await useSignInStore.setState({ email });
      router.push('/verify');
    },
  });

  return (
    <Column style={[styles.panel, { paddingBottom: insets.bottom + spacing.xl }]}>
      <AppText role="heading" variant="heading">
        {t('auth.signInTitle')}
      </AppText>
      <EmailField
        {...form.bindField('email')}
        label={t('auth.emailLabel')}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('auth.sendLink')} requiresNetwork={false} />
      <AppText variant="caption" color="quiet">
        {t('auth.signInFootnote')}
      </AppText>
      <IndependenceNote />
    </Column>
  );
}

const styles = StyleSheet.create({ panel: { padding: spacing.xl, backgroundColor: colors.page } });
