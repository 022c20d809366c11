import type { Artist } from '@cheerline/shared/api/endpoints/artists';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { useArtistSearch } from '@/hooks/artists/useArtistSearch';
import { useProfile } from '@/hooks/auth/useProfile';
import { queries } from '@/lib/api/client';
import { queryClient } from '@/lib/api/query-client';
import { useServerClockStore } from '@/lib/stores/server-clock';
import { Badge } from '../ui/Badge';
import { Callout } from '../ui/Callout';
import { MenuRow } from '../ui/MenuRow';
import { PagedList } from '../ui/PagedList';
import { ProfileImage } from '../ui/ProfileImage';
import { StateMessage } from '../ui/StateMessage';
import { ArtistSearchField } from './ArtistSearchField';
import { ChooseArtistDialog } from './ChooseArtistDialog';

// The selection is a route parameter, so that a shared link or a notification can preselect an artist.
function selectArtist(artist: Artist): void {
  Keyboard.dismiss();
  queryClient.setQueryData(queries.artists.getOne(artist.id).queryKey, artist);
  router.setParams({ artistId: artist.id });
}

export function ArtistPicker({ selectedArtistId }: { selectedArtistId?: string }) {
  const { t } = useCopy();
  const { artistId: ownArtistId, artistLockedUntil } = useProfile();
  const isLocked = useServerClockStore(
    ({ now }) => artistLockedUntil !== null && new Date(artistLockedUntil) > now,
  );
  const [searchText, setSearchText] = useState('');
  const { query, artists } = useArtistSearch(searchText);
  const { data: selectedArtist } = useQuery({
    ...queries.artists.getOne(selectedArtistId ?? ''),
    enabled: Boolean(selectedArtistId),
  });
  const canChoose = (artist: Artist) => !isLocked && artist.id !== ownArtistId;

  return (
    <>
      <ArtistSearchField value={searchText} onChange={setSearchText} />
      <PagedList
        query={query}
        items={artists}
        getKey={(artist) => artist.id}
        header={
          isLocked ? (
            <Callout tone="warning" message={t('artists.lockedUntil', { lockedUntil: artistLockedUntil })} />
          ) : (
            <Callout tone="accent" icon={Megaphone} message={t('common.everyGaugeWins')} />
          )
        }
        emptyState={
          <StateMessage
            icon={Search}
            title={t(searchText.trim() ? 'artists.noMatchTitle' : 'artists.noArtistsTitle')}
            message={t('artists.requestHint')}
          />
        }
        renderItem={(artist) => (
          <MenuRow
            leading={<ProfileImage subject={artist} />}
            title={artist.name}
            description={[
              artist.group ?? artist.aliases[0],
              t('artists.debutYear', { year: artist.debutDate.slice(0, 4) }),
            ]
              .filter(Boolean)
              .join(' · ')}
            trailing={artist.id === ownArtistId && <Badge tone="accent" label={t('artists.current')} />}
            onPress={canChoose(artist) ? () => selectArtist(artist) : undefined}
          />
        )}
      />
      {selectedArtist && canChoose(selectedArtist) && (
        <ChooseArtistDialog
          artist={selectedArtist}
          onCancel={() => router.setParams({ artistId: undefined })}
        />
      )}
    </>
  );
}
