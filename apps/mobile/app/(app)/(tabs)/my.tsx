import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import LogOut from 'lucide-react-native/icons/log-out';
import Wrench from 'lucide-react-native/icons/wrench';
import { RowGroup } from '@/components/ui/Card';
import { TitleHeader } from '@/components/ui/Headers';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';
import { useProfile } from '@/hooks/auth/useProfile';
import { useSignOut } from '@/hooks/auth/useSignOut';

export default function MyPageScreen() {
  const { t } = useCopy();
  const { nickname, role } = useProfile();
  const signOut = useSignOut();
  return (
    <Screen header={<TitleHeader eyebrow={t('common.tabMy')} title={nickname} />}>
      <RowGroup>
        <MenuRow icon={Heart} title={t('artists.changeTitle')} onPress={() => router.push('/pick-artist')} />
        {role === 'operator' && (
          <MenuRow icon={Wrench} title={t('admin.title')} onPress={() => router.push('/admin')} />
        )}
        <MenuRow icon={LogOut} title={t('auth.signOut')} onPress={() => signOut.mutate()} />
      </RowGroup>
    </Screen>
  );
}
