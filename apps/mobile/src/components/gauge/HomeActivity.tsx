import { useOwnArtist } from '@/hooks/artists/useOwnArtist';
import { LatestFills } from '../rounds/LatestFills';
import { RowGroup } from '../ui/Card';
import { OpenRoundRow, ShareProgressRow } from './GaugeLinkRows';

export function HomeActivity({ artistId }: { artistId: string }) {
  const artist = useOwnArtist();
  if (artist?.status === 'hidden') return null;
  return (
    <>
      <LatestFills artistId={artistId} />
      <RowGroup>
        <OpenRoundRow artistId={artistId} />
        <ShareProgressRow artistId={artistId} />
      </RowGroup>
    </>
  );
}
