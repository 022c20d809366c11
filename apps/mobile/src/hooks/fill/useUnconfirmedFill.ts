import { useEffect } from 'react';
import { useActiveFillStore, useStoredFillStore, type PendingFill } from '@/lib/fill/fill-store';
import { resolvePendingFill } from '@/lib/fill/send-fill';
import { useIsForeground } from '../app/useIsForeground';
import { useIsOnline } from '../app/useIsOnline';

const RESOLVE_INTERVAL_MS = 10_000;

/** Returns the pending fill once its first request has ended without a certain outcome. */
export function useUnconfirmedFill(): PendingFill | null {
  const pendingFill = useStoredFillStore((state) => state.pendingFill);
  const isInFlight = useActiveFillStore((state) => state.isInFlight);
  return isInFlight ? null : pendingFill;
}

/** Polls for the outcome of an unconfirmed fill. It never sends the fill itself. */
export function useFillRecovery(): void {
  const fill = useUnconfirmedFill();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!fill || !isOnline || !isForeground) return;
    void resolvePendingFill(fill);
    const timer = setInterval(() => void resolvePendingFill(fill), RESOLVE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [fill, isOnline, isForeground]);
}
