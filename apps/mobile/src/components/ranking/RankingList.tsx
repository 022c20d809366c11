import type { RankingPage } from '@cheerline/shared/api/endpoints/ranking';
import type { DayKey } from '@cheerline/shared/rules/calendar';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo, type ReactNode } from 'react';
import { useCopy } from '@/hooks/app/useCopy';
import { useOptionalProfile } from '@/hooks/auth/useProfile';
import { useDayRankingQuery } from '@/hooks/ranking/useRankingQueries';
import { useVisibleRows } from '@/hooks/ranking/useVisibleRows';
import { AppText } from '../ui/AppText';
import { QueryList } from '../ui/QueryList';
import { StateMessage } from '../ui/StateMessage';
import { PinnedRow } from './PinnedRow';
import { getWindowOffset, listSlots } from './ranking-window';
import { RankingRow, RankingRowPlaceholder } from './RankingRow';

interface RankingListProps {
  dayKey: DayKey;
  /** `day` is undefined until the list has loaded. */
  renderHeader: (day: RankingPage | undefined) => ReactNode;
  footer?: ReactNode;
}

function EmptyRanking({ phase }: Pick<RankingPage, 'phase'>) {
  const { t } = useCopy();
  const period = phase === 'open' || phase === 'upcoming' ? phase : 'ended';
  return (
    <StateMessage icon={Trophy} title={t(`ranking.emptyTitle.${period}`)} message={t('ranking.emptyBody')} />
  );
}

/** One day's ranking, to be keyed by `dayKey`. The viewer's own row is pinned below it while out of view. */
export function RankingList({ dayKey, renderHeader, footer }: RankingListProps) {
  const { t } = useCopy();
  const ownArtistId = useOptionalProfile()?.artistId ?? null;
  const visibleRows = useVisibleRows();
  const query = useDayRankingQuery(dayKey, getWindowOffset(visibleRows.firstIndex));

  const day = query.data;
  const slots = useMemo(() => (day ? listSlots(day) : []), [day]);
  const ownSlot = slots.find(({ entry }) => entry?.artistId === ownArtistId);
  const isOwnRowVisible = ownSlot !== undefined && visibleRows.isVisible(ownSlot.index);

  return (
    <>
      <QueryList
        {...visibleRows.listProps}
        query={query}
        items={slots}
        header={renderHeader(day)}
        getKey={({ index }) => String(index)}
        renderItem={({ entry }) =>
          entry ? (
            <RankingRow entry={entry} isOwn={entry.artistId === ownArtistId} />
          ) : (
            <RankingRowPlaceholder />
          )
        }
        emptyState={day && <EmptyRanking phase={day.phase} />}
        footer={
          <>
            <AppText variant="caption" color="quiet" align="center">
              {t('common.everyGaugeWins')}
            </AppText>
            {footer}
          </>
        }
      />
      {day && ownArtistId !== null && slots.length > 0 && !isOwnRowVisible && (
        <PinnedRow entry={day.pinnedEntry} />
      )}
    </>
  );
}
