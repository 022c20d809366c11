import { AccountActions } from '@/components/account/AccountActions';
import { MyPageLinks } from '@/components/account/MyPageLinks';
import { ProfileCard } from '@/components/account/ProfileCard';
import { IndependenceNote } from '@/components/brand/IndependenceNote';
import { SuspensionNotice } from '@/components/moderation/SuspensionNotice';
import { InboxButton } from '@/components/notifications/InboxButton';
import { TitleHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';
import { usePullToRefresh } from '@/hooks/app/usePullToRefresh';

export default function MyPageScreen() {
  const { t } = useCopy();
  const refresh = usePullToRefresh();
  return (
    <Screen
      header={
        <TitleHeader eyebrow={t('account.eyebrow')} title={t('account.title')} trailing={<InboxButton />} />
      }
      refresh={refresh}
    >
      <SuspensionNotice />
      <ProfileCard />
      <MyPageLinks />
      <AccountActions />
      <IndependenceNote />
    </Screen>
  );
}
