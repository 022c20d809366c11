import { useInfiniteQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { IndependenceNote } from '@/components/brand/IndependenceNote';
import { RoundCard } from '@/components/rounds/RoundCard';
import { RoundHeader } from '@/components/rounds/RoundHeader';
import { PagedList } from '@/components/ui/PagedList';
import { CardPlaceholder } from '@/components/ui/Placeholders';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';

export default function RoundListScreen() {
  const { t } = useCopy();
  const { artistId } = useLocalSearchParams<{ artistId: string }>();
  const query = useInfiniteQuery(queries.rounds.listByArtist(artistId));
  return (
    <Screen layout="list" header={<RoundHeader artistId={artistId} title={t('rounds.listTitle')} />}>
      <PagedList
        query={query}
        itemLayout="cards"
        getKey={(summary) => String(summary.round)}
        renderItem={(summary) => <RoundCard artistId={artistId} summary={summary} />}
        placeholder={<CardPlaceholder bodyHeight={44} />}
        // Every artist has an open round.
        emptyState={null}
        footer={<IndependenceNote />}
      />
    </Screen>
  );
}
