import { addDays } from '@cheerline/shared/rules/calendar';
import { router } from 'expo-router';
import { useCopy } from '@/hooks/app/useCopy';
import { useDayKey } from '@/hooks/app/useServerClock';
import { useLiveArtist } from '@/hooks/artists/useLiveArtist';
import { useProfile } from '@/hooks/auth/useProfile';
import { useStandingQuery } from '@/hooks/ranking/useRankingQueries';
import { HiddenArtistNotice } from '../independence/HiddenArtistNotice';
import { Button } from '../ui/Button';
import { CardPlaceholder } from '../ui/Placeholders';
import { QueryFallback } from '../ui/QueryView';
import { BonusCard } from './BonusCard';
import { CountingNotice } from './CountingNotice';
import { RankingList } from './RankingList';

function OwnStanding({ artistId, isListLoaded }: { artistId: string; isListLoaded: boolean }) {
  const artist = useLiveArtist(artistId);
  const standingQuery = useStandingQuery(artistId);
  const standing = standingQuery.data;
  if (!standing) {
    const placeholder = <CardPlaceholder bodyHeight={104} />;
    if (standingQuery.isFetching) return placeholder;
    // Until it loads, the list shows the offline or error state for both.
    return isListLoaded && <QueryFallback query={standingQuery} placeholder={placeholder} />;
  }
  if (standing.isHidden) return artist && <HiddenArtistNotice artist={artist} />;
  return (
    <>
      {standing.isCounting && <CountingNotice dayKey={addDays(standing.dayKey, -1)} />}
      <BonusCard artistId={artistId} standing={standing} />
    </>
  );
}

export function TodayRanking() {
  const { t } = useCopy();
  const { artistId } = useProfile();
  const today = useDayKey();
  return (
    <RankingList
      key={today}
      dayKey={today}
      renderHeader={(day) =>
        artistId === null ? (
          <Button
            variant="secondary"
            label={t('artists.chooseArtist')}
            onPress={() => router.push('/pick-artist')}
          />
        ) : (
          <OwnStanding artistId={artistId} isListLoaded={day !== undefined} />
        )
      }
    />
  );
}
