import { useMutation, useQuery } from '@tanstack/react-query';
import { router, useIsFocused, usePathname } from 'expo-router';
import { BackHandler, Modal, StyleSheet, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { useProfile } from '@/hooks/auth/useProfile';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { api, queries } from '@/lib/api/client';
import { getErrorMessage } from '@/lib/api/error-message';
import { invalidateScopes } from '@/lib/api/query-client';
import { setProfile } from '@/lib/api/session';
import { sizes } from '@/theme';
import { LegalLinks } from '../policy/LegalLinks';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { TitleHeader } from '../ui/Headers';
import { Screen } from '../ui/Screen';
import { TextButton } from '../ui/TextButton';

const DELETE_ACCOUNT_ROUTE = '/delete-account';

function TermsActions({ version }: { version: number }) {
  const { t } = useCopy();
  const signOut = useSignOut();
  const acceptance = useMutation({
    mutationFn: () => api.acceptTerms({ body: { version } }),
    onSuccess: setProfile,
    onError: () => invalidateScopes('policy'),
  });
  // A toast would appear behind the modal.
  const error = acceptance.error ?? signOut.error;

  return (
    <>
      {error && <Callout tone="error" message={getErrorMessage(error)} />}
      <Button
        requiresNetwork
        label={t('policy.gateAccept')}
        isLoading={acceptance.isPending}
        onPress={() => acceptance.mutate()}
      />
      <Button
        requiresNetwork
        variant="secondary"
        label={t('auth.signOut')}
        isLoading={signOut.isPending}
        onPress={() => signOut.mutate()}
      />
      <TextButton
        color="quiet"
        label={t('policy.gateDeleteAccount')}
        onPress={() => router.push(DELETE_ACCOUNT_ROUTE)}
      />
    </>
  );
}

/** Covers the signed-in routes, except account deletion, until the fan accepts the server's terms version. */
export function TermsGate() {
  const { t } = useCopy();
  const acceptedVersion = useProfile().termsVersion;
  const { data: policy } = useQuery(queries.policy.getCurrent());
  // The signed-in layout loses focus while a public route, such as the terms, is open above it.
  const isSignedInRoute = useIsFocused();
  const pathname = usePathname();
  const isCoveredRoute = isSignedInRoute && pathname !== DELETE_ACCOUNT_ROUTE;
  if (!policy || acceptedVersion >= policy.termsVersion || !isCoveredRoute) return null;

  return (
    <Modal
      aria-label={t('policy.gateTitle')}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {/* Takes the modal's initial focus, which would otherwise outline the scroll view in a browser. */}
      <View tabIndex={-1} style={styles.column}>
        <Screen
          header={<TitleHeader eyebrow={t('policy.gateEyebrow')} title={t('policy.gateTitle')} />}
          footer={<TermsActions version={policy.termsVersion} />}
        >
          <AppText color="quiet">{t('policy.gateBody')}</AppText>
          <LegalLinks />
        </Screen>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.appColumn,
    alignSelf: 'center',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
