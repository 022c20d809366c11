import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WelcomeHero } from '@/components/auth/WelcomeHero';
import { IndependenceNote } from '@/components/brand/IndependenceNote';
import { InvitationCard } from '@/components/invites/InvitationCard';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { useInviteLink } from '@/hooks/account/useInviteLink';
import { useCopy } from '@/hooks/app/useCopy';
import { colors, spacing } from '@/theme';

export default function InvitationScreen() {
  const { t } = useCopy();
  const insets = useSafeAreaInsets();
  const { code } = useLocalSearchParams<{ code: string }>();
  const { artist, hasAccount, isUnknownCode } = useInviteLink(code);
  return (
    <Screen layout="fullBleed" isDark>
      <WelcomeHero />
      <Column style={[styles.panel, { paddingBottom: insets.bottom + spacing.xl }]}>
        {isUnknownCode ? (
          <Callout tone="warning" message={t('account.inviteUnknown')} />
        ) : (
          <InvitationCard artist={artist} />
        )}
        {hasAccount && <Callout message={t('account.alreadyMember')} />}
        <Button
          label={t(hasAccount ? 'common.goHome' : 'account.acceptInvite')}
          onPress={() => router.dismissTo(hasAccount ? '/' : '/welcome')}
        />
        <IndependenceNote />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ panel: { padding: spacing.xl, backgroundColor: colors.page } });
