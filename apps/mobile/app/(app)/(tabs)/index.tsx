import { NoArtistState } from '@/components/artists/NoArtistState';
import { IndependenceNote } from '@/components/brand/IndependenceNote';
import { HomeGauge } from '@/components/gauge/HomeGauge';
import { HomeHeader } from '@/components/gauge/HomeHeader';
import { Screen } from '@/components/ui/Screen';
import { usePullToRefresh } from '@/hooks/app/usePullToRefresh';
import { useProfile } from '@/hooks/auth/useProfile';
import { SuspensionNotice } from '@/components/moderation/SuspensionNotice';
import { DailyResultCard } from '@/components/ranking/DailyResultCard';
import { FandomTiles } from '@/components/ranking/FandomTiles';
import { MissionsLeftRow } from '@/components/missions/MissionsLeftRow';
import { FandomAds } from '@/components/ads/FandomAds';
import { InboxButton } from '@/components/notifications/InboxButton';

export default function HomeScreen() {
  const { artistId } = useProfile();
  const refresh = usePullToRefresh();
  return (
    <Screen header={<HomeHeader trailing={<InboxButton />} />} refresh={refresh}>
      <SuspensionNotice />
      {artistId !== null && <DailyResultCard artistId={artistId} />}
      {artistId === null ? <NoArtistState /> : <HomeGauge artistId={artistId} />}
      {artistId !== null && <FandomTiles artistId={artistId} />}
      <MissionsLeftRow />
      {artistId !== null && <FandomAds artistId={artistId} />}
      <IndependenceNote />
    </Screen>
  );
}
