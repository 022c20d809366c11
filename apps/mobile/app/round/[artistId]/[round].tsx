import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { IndependenceNote } from '@/components/brand/IndependenceNote';
import { RoundDetails } from '@/components/rounds/RoundDetails';
import { RoundHeader } from '@/components/rounds/RoundHeader';
import { CardPlaceholder, RowsPlaceholder } from '@/components/ui/Placeholders';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';
import { useFocusSubscription } from '@/hooks/app/useFocusSubscription';
import { usePullToRefresh } from '@/hooks/app/usePullToRefresh';
import { queries } from '@/lib/api/client';

export default function RoundScreen() {
  const { t } = useCopy();
  const { artistId, round } = useLocalSearchParams<{ artistId: string; round: string }>();
  const query = useQuery({ ...queries.rounds.getOne(artistId, Number(round)), ...useFocusSubscription() });
  const refresh = usePullToRefresh();
  return (
    <Screen
      header={<RoundHeader artistId={artistId} title={t('gauge.round', { round })} />}
      refresh={refresh}
    >
      <QueryView
        query={query}
        placeholder={
          <>
            <CardPlaceholder />
            <RowsPlaceholder />
          </>
        }
      >
        {(details) => <RoundDetails artistId={artistId} round={details} />}
      </QueryView>
      <IndependenceNote />
    </Screen>
  );
}
