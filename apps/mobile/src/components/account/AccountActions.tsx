import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import { useCopy } from '@/hooks/app/useCopy';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { RowGroup } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';
import { Section } from '../ui/Section';

export function AccountActions() {
  const { t } = useCopy();
  const signOut = useSignOut();
  return (
    <Section title={t('account.accountSection')}>
      <RowGroup>
        <MenuRow icon={LogOut} title={t('auth.signOut')} onPress={() => signOut.mutate()} />
        <MenuRow
          icon={UserX}
          title={t('account.deleteTitle')}
          onPress={() => router.push('/delete-account')}
        />
      </RowGroup>
    </Section>
  );
}
