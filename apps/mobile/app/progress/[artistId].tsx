import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { ProgressShare } from '@/components/gauge/ProgressShare';
import { HiddenArtistNotice } from '@/components/independence/HiddenArtistNotice';
import { BackHeader } from '@/components/ui/Headers';
import { CardPlaceholder } from '@/components/ui/Placeholders';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';

export default function ProgressScreen() {
  const { t } = useCopy();
  const { artistId } = useLocalSearchParams<{ artistId: string }>();
  const query = useQuery(queries.artists.getOne(artistId));
  return (
    <Screen header={<BackHeader title={t('gauge.shareProgress')} />}>
      <QueryView query={query} placeholder={<CardPlaceholder bodyHeight={320} />}>
        {(artist) =>
          artist.status === 'hidden' ? (
            <HiddenArtistNotice artist={artist} />
          ) : (
            <ProgressShare artist={artist} />
          )
        }
      </QueryView>
    </Screen>
  );
}
