import type { GaugeProgress } from '@cheerline/shared/rules/gauge';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { queries } from '@/lib/api/client';
import { invalidateScopes } from '@/lib/api/query-client';
import { subscribeToGauge, useGaugeStreamStore } from '@/lib/gauge/gauge-stream';
import { useFocusSubscription } from '../app/useFocusSubscription';
import { useIsForeground } from '../app/useIsForeground';
import { useIsOnline } from '../app/useIsOnline';

/** The stream carries progress only, so the pace, new-fan count and next target still need a slow poll. */
const LIVE_REFETCH_INTERVAL_MS = 120_000;
const FALLBACK_REFETCH_INTERVAL_MS = 15_000;

export function useIsGaugeLive(artistId: string): boolean {
  return useGaugeStreamStore((isLiveByArtist) => isLiveByArtist[artistId] === true);
}

/** Watches the cached gauge, so that an advance is noticed whether a stream event, refetch or receipt brought it. */
function useRoundAdvanceInvalidation(gauge: GaugeProgress | undefined): void {
  const round = gauge?.round;
  const previousRoundRef = useRef(round);
  useEffect(() => {
    if (previousRoundRef.current !== undefined && previousRoundRef.current !== round)
      invalidateScopes('campaigns', 'rounds', 'gauge');
    previousRoundRef.current = round;
  }, [round]);
}

/** Returns the open gauge's query, which a stream updates while the screen is visible. */
export function useLiveGauge(artistId: string) {
  const { subscribed } = useFocusSubscription();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const isLive = useIsGaugeLive(artistId);
  const query = useQuery({ ...queries.gauge.getOpen(artistId), subscribed });
  const { refetch } = query;

  // An event can only advance a gauge that is already cached.
  const shouldStream = subscribed && isForeground && isOnline && query.data !== undefined;
  useEffect(() => (shouldStream ? subscribeToGauge(artistId) : undefined), [artistId, shouldStream]);

  // The `refetchInterval` option restarts on every cache write, so it would never fire for a busy gauge.
  useEffect(() => {
    if (!shouldStream) return;
    const intervalMs = isLive ? LIVE_REFETCH_INTERVAL_MS : FALLBACK_REFETCH_INTERVAL_MS;
    const timer = setInterval(() => void refetch({ cancelRefetch: false }), intervalMs);
    return () => clearInterval(timer);
  }, [shouldStream, isLive, refetch]);

  useRoundAdvanceInvalidation(query.data);
  return query;
}
