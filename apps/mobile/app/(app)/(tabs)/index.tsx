import { FandomAds } from '@/components/ads/FandomAds';
import { NoArtistState } from '@/components/artists/NoArtistState';
import { IndependenceNote } from '@/components/brand/IndependenceNote';
import { FillStatusNotice } from '@/components/fill/FillStatusNotice';
import { HomeActivity } from '@/components/gauge/HomeActivity';
import { HomeGauge } from '@/components/gauge/HomeGauge';
import { HomeHeader } from '@/components/gauge/HomeHeader';
import { MissionsLeftRow } from '@/components/missions/MissionsLeftRow';
import { SuspensionNotice } from '@/components/moderation/SuspensionNotice';
import { InboxButton } from '@/components/notifications/InboxButton';
import { Screen } from '@/components/ui/Screen';
import { usePullToRefresh } from '@/hooks/app/usePullToRefresh';
import { useProfile } from '@/hooks/auth/useProfile';

export default function HomeScreen() {
  const { artistId } = useProfile();
  const refresh = usePullToRefresh();
  return (
    <Screen header={<HomeHeader trailing={<InboxButton />} />} refresh={refresh}>
      <SuspensionNotice />
      <FillStatusNotice />
      {artistId === null ? <NoArtistState /> : <HomeGauge artistId={artistId} />}
      <MissionsLeftRow />
      {artistId !== null && <FandomAds artistId={artistId} />}
      {artistId !== null && <HomeActivity artistId={artistId} />}
      <IndependenceNote />
    </Screen>
  );
}
