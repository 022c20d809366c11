import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { RoundTargets } from '@/components/targets/RoundTargets';
import { TargetForm } from '@/components/targets/TargetForm';
import { BackHeader } from '@/components/ui/Headers';
import { CardPlaceholder } from '@/components/ui/Placeholders';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';

export default function ArtistTargetScreen() {
  const { t } = useCopy();
  const { artistId } = useLocalSearchParams<{ artistId: string }>();
  const { data: artist } = useQuery(queries.artists.getOne(artistId));
  const targetQuery = useQuery(queries.targets.getForArtist(artistId));
  return (
    <Screen
      header={<BackHeader title={artist?.name ?? t('targets.artistTitle')} fallback="/admin/targets" />}
    >
      <QueryView query={targetQuery} placeholder={<CardPlaceholder bodyHeight={200} />}>
        {({ items: [ownTarget], defaultTarget }) => (
          <>
            <RoundTargets artistId={artistId} />
            <TargetForm artistId={artistId} defaultTarget={ownTarget ? defaultTarget : undefined} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
