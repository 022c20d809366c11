import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { ArtistEditor } from '@/components/artist-admin/ArtistEditor';
import { BackHeader } from '@/components/ui/Headers';
import { CardPlaceholder } from '@/components/ui/Placeholders';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';

export default function EditArtistScreen() {
  const { t } = useCopy();
  const { id } = useLocalSearchParams<{ id: string }>();
  const artistQuery = useQuery(queries.artists.getForEditing(id));
  return (
    <Screen header={<BackHeader title={t('rights.editArtistTitle')} fallback="/admin/artists" />}>
      <QueryView query={artistQuery} placeholder={<CardPlaceholder bodyHeight={240} />}>
        {(artist) => <ArtistEditor artist={artist} />}
      </QueryView>
    </Screen>
  );
}
