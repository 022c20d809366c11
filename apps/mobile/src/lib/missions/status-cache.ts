import type { MissionStatus } from '@cheerline/shared/api/endpoints/missions';
import { queries } from '../api/client';
import { queryClient } from '../api/query-client';

export async function cacheMissionStatus(status: MissionStatus): Promise<void> {
  const { queryKey } = queries.missions.getStatus();
  // A status request that started before this write would overwrite it with older data.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, status);
}
