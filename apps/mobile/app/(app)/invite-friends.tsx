import { InviteLinkCard } from '@/components/invites/InviteLinkCard';
import { InviteStats } from '@/components/invites/InviteStats';
import { BackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';

export default function InviteFriendsScreen() {
  const { t } = useCopy();
  return (
    <Screen header={<BackHeader title={t('account.inviteTitle')} fallback="/my" />}>
      <InviteLinkCard />
      <InviteStats />
    </Screen>
  );
}
