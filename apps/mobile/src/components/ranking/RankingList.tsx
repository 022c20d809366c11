import type { RankingPage } from '@cheerline/shared/api/endpoints/ranking';
import { describeBonusMinimum } from '@cheerline/shared/copy/bonus-minimum';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useCopy } from '@/hooks/app/useCopy';
import { useOptionalProfile } from '@/hooks/auth/useProfile';
import { useRowVisibility } from '@/hooks/ranking/useRowVisibility';
import { AppText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { PagedList } from '../ui/PagedList';
import { StateMessage } from '../ui/StateMessage';
import { PinnedRow } from './PinnedRow';
import { RankingRow } from './RankingRow';

interface RankingListProps {
  query: UseInfiniteQueryResult<InfiniteData<RankingPage>>;
  header: ReactNode;
  footer?: ReactNode;
}

function EmptyRanking({ phase }: Pick<RankingPage, 'phase'>) {
  const { t } = useCopy();
  const period = phase === 'open' || phase === 'upcoming' ? phase : 'ended';
  return (
    <StateMessage icon={Trophy} title={t(`ranking.emptyTitle.${period}`)} message={t('ranking.emptyBody')} />
  );
}

/** One day's ranking. The viewer's own row is pinned below the list whenever it is out of view. */
export function RankingList({ query, header, footer }: RankingListProps) {
  const translator = useCopy();
  const { t } = translator;
  const ownArtistId = useOptionalProfile()?.artistId ?? null;

  const day = query.data?.pages[0];
  const entries = query.data?.pages.flatMap((page) => page.items) ?? [];
  const ownIndex = entries.findIndex((entry) => entry.artistId === ownArtistId);
  const ownRow = useRowVisibility(ownIndex);

  return (
    <>
      <PagedList
        query={query}
        header={header}
        getKey={(entry) => entry.artistId}
        renderItem={(entry) => <RankingRow entry={entry} isOwn={entry.artistId === ownArtistId} />}
        {...ownRow.listProps}
        emptyState={day && <EmptyRanking phase={day.phase} />}
        footer={
          <>
            {day?.final && day.minimum && (
              <Callout
                message={t('ranking.dayMinimum', { minimum: describeBonusMinimum(translator, day.minimum) })}
              />
            )}
            <AppText variant="caption" color="quiet" align="center">
              {t('common.everyGaugeWins')}
            </AppText>
            {footer}
          </>
        }
      />
      {day && ownArtistId !== null && entries.length > 0 && !ownRow.isVisible && (
        <PinnedRow entry={day.pinnedEntry} />
      )}
    </>
  );
}
