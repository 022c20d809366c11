import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { ArtistSearchField } from '@/components/artists/ArtistSearchField';
import { BackHeader } from '@/components/ui/Headers';
import { MenuRow } from '@/components/ui/MenuRow';
import { PagedList } from '@/components/ui/PagedList';
import { ProfileImage } from '@/components/ui/ProfileImage';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useCopy } from '@/hooks/app/useCopy';
import { useArtistSearch } from '@/hooks/artists/useArtistSearch';

export default function ChooseTargetArtistScreen() {
  const { t } = useCopy();
  const [searchText, setSearchText] = useState('');
  const { query, artists } = useArtistSearch(searchText);
  return (
    <Screen layout="list" header={<BackHeader title={t('targets.chooseTitle')} fallback="/admin/targets" />}>
      <ArtistSearchField value={searchText} onChange={setSearchText} />
      <PagedList
        query={query}
        items={artists}
        getKey={(artist) => artist.id}
        renderItem={(artist) => (
          <MenuRow
            leading={<ProfileImage subject={artist} />}
            title={artist.name}
            description={artist.group}
            onPress={() => router.replace(`/admin/targets/${artist.id}`)}
          />
        )}
        emptyState={
          <StateMessage icon={Search} title={t('artists.noMatchTitle')} message={t('targets.searchHint')} />
        }
      />
    </Screen>
  );
}
