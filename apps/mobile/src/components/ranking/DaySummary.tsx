import type { RankingPage } from '@cheerline/shared/api/endpoints/ranking';
import type { DayKey } from '@cheerline/shared/rules/calendar';
import { useQuery } from '@tanstack/react-query';
import { useOptionalProfile } from '@/hooks/auth/useProfile';
import { queries } from '@/lib/api/client';
import { CountingNotice } from './CountingNotice';
import { ResultCard } from './ResultCard';

function OwnResult({ artistId, dayKey }: { artistId: string; dayKey: DayKey }) {
  const result = useQuery(queries.ranking.getDailyResult(artistId, dayKey)).data?.result;
  return result && <ResultCard result={result} />;
}

/** Above a past day's list: the viewer's own result, or the notice that the day is being counted. */
export function DaySummary({ day: { dayKey, phase } }: { day: RankingPage }) {
  const artistId = useOptionalProfile()?.artistId;
  if (phase === 'counting') return <CountingNotice dayKey={dayKey} />;
  return phase === 'closed' && artistId ? <OwnResult artistId={artistId} dayKey={dayKey} /> : null;
}
