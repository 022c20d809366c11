import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { IndependenceNote } from '@/components/brand/IndependenceNote';
import { ArtistOverview } from '@/components/gauge/ArtistOverview';
import { BackHeader } from '@/components/ui/Headers';
import { CardPlaceholder } from '@/components/ui/Placeholders';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';
import { usePullToRefresh } from '@/hooks/app/usePullToRefresh';
import { queries } from '@/lib/api/client';

export default function ArtistScreen() {
  const { t } = useCopy();
  const { id, invite } = useLocalSearchParams<{ id: string; invite?: string }>();
  const query = useQuery(queries.artists.getOne(id));
  const refresh = usePullToRefresh();
  return (
    <Screen header={<BackHeader title={t('gauge.fandomTitle')} />} refresh={refresh}>
      <QueryView query={query} placeholder={<CardPlaceholder bodyHeight={220} />}>
        {(artist) => <ArtistOverview artist={artist} inviteCode={invite} />}
      </QueryView>
      <IndependenceNote />
    </Screen>
  );
}
