import { getDayEnd } from '@cheerline/shared/rules/calendar';
import { useCopy } from '@/hooks/app/useCopy';
import { useDayKey, useMidnightCountdown } from '@/hooks/app/useServerClock';
import { TitleHeader } from '../ui/Headers';

export function RankingHeader() {
  const { t } = useCopy();
  const countdown = useMidnightCountdown();
  const closeTime = getDayEnd(useDayKey());
  return (
    <TitleHeader eyebrow={t('ranking.closesIn', { countdown, closeTime })} title={t('common.tabRanking')} />
  );
}
