import { NoArtistState } from '@/components/artists/NoArtistState';
import { IndependenceNote } from '@/components/brand/IndependenceNote';
import { HomeGauge } from '@/components/gauge/HomeGauge';
import { HomeHeader } from '@/components/gauge/HomeHeader';
import { Screen } from '@/components/ui/Screen';
import { usePullToRefresh } from '@/hooks/app/usePullToRefresh';
import { useProfile } from '@/hooks/auth/useProfile';

export default function HomeScreen() {
  const { artistId } = useProfile();
  const refresh = usePullToRefresh();
  return (
    <Screen header={<HomeHeader />} refresh={refresh}>
      {artistId === null ? <NoArtistState /> : <HomeGauge artistId={artistId} />}
      <IndependenceNote />
    </Screen>
  );
}
