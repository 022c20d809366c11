import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { queries } from '@/lib/api/client';
import { useFocusSubscription } from '../app/useFocusSubscription';

/** A busy gauge moves several times a second, and every watcher would otherwise refetch each time. */
const MIN_REFETCH_INTERVAL_MS = 10_000;

/** Refetches when the gauge moves, so an idle gauge causes no requests. */
export function useLatestEntries(artistId: string) {
  const { data: gauge } = useQuery(queries.gauge.getOpen(artistId));
  const query = useQuery({ ...queries.rounds.getLatestEntries(artistId), ...useFocusSubscription() });
  const { refetch } = query;
  const nextRefetchMsRef = useRef(0);

  useEffect(() => {
    function refetchEntries(): void {
      nextRefetchMsRef.current = Date.now() + MIN_REFETCH_INTERVAL_MS;
      void refetch({ cancelRefetch: false });
    }
    const timer = setTimeout(refetchEntries, Math.max(0, nextRefetchMsRef.current - Date.now()));
    return () => clearTimeout(timer);
  }, [gauge?.round, gauge?.filled, refetch]);

  return query;
}
