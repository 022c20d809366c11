import { useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { api, queries } from '@/lib/api/client';
import { redeemStoredAdReceipt } from '@/lib/missions/ad-receipt';
import { useFocusSubscription } from '../app/useFocusSubscription';
import { useDayKey } from '../app/useServerClock';

/** Retrying the stored receipt with each fetch covers restarts, reconnects and the start of a new day. */
async function redeemReceiptAndFetchStatus() {
  // The status must load even when the receipt is refused.
  await redeemStoredAdReceipt().catch(() => undefined);
  return api.getMissionStatus();
}

export function useMissionStatus() {
  const dayKey = useDayKey();
  return useQuery({
    ...queries.missions.getStatus(),
    ...useFocusSubscription(),
    queryFn: redeemReceiptAndFetchStatus,
    // A status cached on an earlier day would show that day's missions as done today.
    select: (status) => (status.dayKey < dayKey ? undefined : status),
    // "Defend first place" appears once the daily close has run, which is after the refetch at midnight.
    refetchInterval: millisecondsInMinute,
  });
}
