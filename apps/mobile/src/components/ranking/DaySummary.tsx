import type { RankingPage } from '@cheerline/shared/api/endpoints/ranking';
import { describeBonusMinimum } from '@cheerline/shared/copy/bonus-minimum';
import type { DayKey } from '@cheerline/shared/rules/calendar';
import { useQuery } from '@tanstack/react-query';
import { useCopy } from '@/hooks/app/useCopy';
import { useOptionalProfile } from '@/hooks/auth/useProfile';
import { queries } from '@/lib/api/client';
import { AppText } from '../ui/AppText';
import { CountingNotice } from './CountingNotice';
import { ResultCard } from './ResultCard';

function OwnResult({ artistId, dayKey }: { artistId: string; dayKey: DayKey }) {
  const result = useQuery(queries.ranking.getDailyResult(artistId, dayKey)).data?.result;
  return result && <ResultCard result={result} />;
}

/** Above a past day's list: the viewer's own result and the minimum, or the notice that the day is being counted. */
export function DaySummary({ day: { dayKey, phase, minimum } }: { day: RankingPage }) {
  const translator = useCopy();
  const artistId = useOptionalProfile()?.artistId;
  if (phase === 'counting') return <CountingNotice dayKey={dayKey} />;
  if (phase !== 'closed') return null;
  return (
    <>
      {artistId && <OwnResult artistId={artistId} dayKey={dayKey} />}
      {minimum && (
        <AppText variant="caption" color="quiet">
          {translator.t('ranking.dayMinimum', { minimum: describeBonusMinimum(translator, minimum) })}
        </AppText>
      )}
    </>
  );
}
