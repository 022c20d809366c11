import { advanceGauge, isGaugeAhead, type GaugeProgress } from '@cheerline/shared/rules/gauge';
import { queries } from '../api/client';
import { queryClient } from '../api/query-client';

/** Applies a stream event or a receipt, unless the cache already holds later progress. */
export function advanceCachedGauge(artistId: string, progress: GaugeProgress): void {
  const { queryKey } = queries.gauge.getOpen(artistId);
  const state = queryClient.getQueryState(queryKey);
  if (!state?.data || !isGaugeAhead(progress, state.data)) return;
  // `updatedAt` is kept, because the gauge's other fields are no fresher than before.
  queryClient.setQueryData(queryKey, advanceGauge(state.data, progress), { updatedAt: state.dataUpdatedAt });
}
