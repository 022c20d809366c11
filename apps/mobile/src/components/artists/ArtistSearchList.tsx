import type { Artist } from '@cheerline/shared/api/endpoints/artists';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useCopy } from '@/hooks/app/useCopy';
import { useArtistSearch } from '@/hooks/artists/useArtistSearch';
import { MenuRow } from '../ui/MenuRow';
import { PagedList } from '../ui/PagedList';
import { ProfileImage } from '../ui/ProfileImage';
import { StateMessage } from '../ui/StateMessage';
import { ArtistSearchField } from './ArtistSearchField';

/** A searchable list of the listed artists. Use it in a `list` screen. */
export function ArtistSearchList({ onSelect }: { onSelect: (artist: Artist) => void }) {
  const { t } = useCopy();
  const [searchText, setSearchText] = useState('');
  const { query, artists } = useArtistSearch(searchText);
  return (
    <>
      <ArtistSearchField value={searchText} onChange={setSearchText} />
      <PagedList
        query={query}
        items={artists}
        getKey={(artist) => artist.id}
        renderItem={(artist) => (
          <MenuRow
            leading={<ProfileImage subject={artist} />}
            title={artist.name}
            description={[artist.group, t('artists.debut', artist)].filter(Boolean).join(' · ')}
            onPress={() => onSelect(artist)}
          />
        )}
        emptyState={
          <StateMessage icon={Search} title={t('artists.noMatchTitle')} message={t('rights.noMatchBody')} />
        }
      />
    </>
  );
}
