import { ProfileForm } from '@/components/account/ProfileForm';
import { BackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';

export default function EditProfileScreen() {
  const { t } = useCopy();
  return (
    <Screen header={<BackHeader title={t('account.editProfile')} fallback="/my" />}>
      <ProfileForm />
    </Screen>
  );
}
