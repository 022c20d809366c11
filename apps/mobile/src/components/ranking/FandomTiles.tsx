import type { Standing } from '@cheerline/shared/api/endpoints/ranking';
import { NEW_FAN_BONUS_POINTS, NEW_FAN_BONUS_THRESHOLD } from '@cheerline/shared/rules/bonuses';
import { getDayEnd } from '@cheerline/shared/rules/calendar';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { useFocusSubscription } from '@/hooks/app/useFocusSubscription';
import { useDayKey, useMidnightCountdown } from '@/hooks/app/useServerClock';
import { useStandingQuery } from '@/hooks/ranking/useRankingQueries';
import { queries } from '@/lib/api/client';
import { spacing } from '@/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { summarizeProjection } from './bonus-text';
import { RankChangeBadge } from './RankChangeBadge';

function Tile({ title, onPress, children }: { title: string; onPress: () => void; children: ReactNode }) {
  return (
    <Card gap="xs" style={styles.tile} onPress={onPress}>
      <AppText variant="eyebrow" color="quiet">
        {title}
      </AppText>
      {children}
    </Card>
  );
}

function CloseCountdown() {
  const { t } = useCopy();
  const countdown = useMidnightCountdown();
  const closeTime = getDayEnd(useDayKey());
  return (
    <AppText variant="caption" color="quiet" isTabular>
      {t('ranking.closesInShort', { countdown, closeTime })}
    </AppText>
  );
}

function RankTile({ standing }: { standing: Standing | undefined }) {
  const translator = useCopy();
  const { t, format } = translator;
  const isEligible = standing?.status === 'eligible';
  return (
    <Tile title={t('ranking.todayRank')} onPress={() => router.navigate('/ranking')}>
      <Row canWrap>
        <AppText variant="title">{standing?.rank ? format.rank(standing.rank) : '–'}</AppText>
        {standing && <RankChangeBadge rank={standing.rank} previousRank={standing.previousRank} />}
      </Row>
      {standing && (
        <AppText variant={isEligible ? 'label' : 'caption'} color={isEligible ? 'rise' : 'quiet'}>
          {summarizeProjection(translator, standing)}
        </AppText>
      )}
      <CloseCountdown />
    </Tile>
  );
}

function NewFanTile({ artistId }: { artistId: string }) {
  const { t, format } = useCopy();
  const today = useDayKey();
  const { data: gauge } = useQuery({ ...queries.gauge.getOpen(artistId), ...useFocusSubscription() });
  const newFanCount = gauge?.dayKey === today ? gauge.newFansToday : null;
  const values = { bonus: NEW_FAN_BONUS_POINTS, threshold: NEW_FAN_BONUS_THRESHOLD };

  return (
    <Tile title={t('ranking.newFansToday')} onPress={() => router.push('/invite-friends')}>
      <AppText variant="title">
        {newFanCount === null ? '–' : format.number(newFanCount)}
        <AppText color="quiet"> / {NEW_FAN_BONUS_THRESHOLD}</AppText>
      </AppText>
      {newFanCount !== null && newFanCount >= NEW_FAN_BONUS_THRESHOLD ? (
        <AppText variant="label" color="rise">
          {t('ranking.newFanBonusGiven', values)}
        </AppText>
      ) : (
        <AppText variant="caption" color="quiet">
          {t('ranking.newFanGoal', values)}&nbsp;·{' '}
          <AppText variant="label" color="accent">
            {t('ranking.invite')}
          </AppText>
        </AppText>
      )}
    </Tile>
  );
}

export function FandomTiles({ artistId }: { artistId: string }) {
  const { data: standing } = useStandingQuery(artistId);
  if (standing?.isHidden) return null;
  return (
    <Row gap="md" align="stretch">
      <RankTile standing={standing} />
      <NewFanTile artistId={artistId} />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, padding: spacing.md, paddingRight: spacing.sm },
});
