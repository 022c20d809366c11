import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoArtistState } from '@/components/artists/NoArtistState';
import { RankHistoryView } from '@/components/ranking/RankHistoryView';
import { RankingHeader } from '@/components/ranking/RankingHeader';
import { TodayRanking } from '@/components/ranking/TodayRanking';
import { YesterdayRanking } from '@/components/ranking/YesterdayRanking';
import { Screen } from '@/components/ui/Screen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { useCopy } from '@/hooks/app/useCopy';
import { usePullToRefresh } from '@/hooks/app/usePullToRefresh';
import { useProfile } from '@/hooks/auth/useProfile';
import { spacing } from '@/theme';

const VIEWS = ['today', 'yesterday', 'history'] as const;

export default function RankingScreen() {
  const { t } = useCopy();
  const { artistId } = useProfile();
  const refresh = usePullToRefresh();
  const [view, setView] = useState<(typeof VIEWS)[number]>('today');
  const options = VIEWS.map((value) => ({ value, label: t(`ranking.${value}`) }));

  return (
    <Screen
      layout={view === 'history' ? 'padded' : 'list'}
      refresh={refresh}
      header={
        <>
          <RankingHeader />
          <View style={styles.tabs}>
            <SegmentedTabs options={options} value={view} onChange={setView} />
          </View>
        </>
      }
    >
      {view === 'today' && <TodayRanking />}
      {view === 'yesterday' && <YesterdayRanking />}
      {view === 'history' &&
        (artistId === null ? <NoArtistState /> : <RankHistoryView artistId={artistId} />)}
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm } });
