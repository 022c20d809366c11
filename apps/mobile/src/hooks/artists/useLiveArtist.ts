import type { Artist } from '@cheerline/shared/api/endpoints/artists';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queries } from '@/lib/api/client';
import { invalidateScopes } from '@/lib/api/query-client';
import { useFocusSubscription } from '../app/useFocusSubscription';
import { useDayKey } from '../app/useServerClock';

/** Returns the artist, and reloads it when the polled standing shows that it was hidden or restored. */
export function useLiveArtist(artistId: string): Artist | undefined {
  const subscription = useFocusSubscription();
  const { data: artist } = useQuery({ ...queries.artists.getOne(artistId), ...subscription });
  const { data: polledStatus } = useQuery({
    ...queries.ranking.getStanding(artistId, useDayKey()),
    ...subscription,
    select: ({ isHidden }) => (isHidden ? 'hidden' : 'active'),
  });

  const isStale = artist !== undefined && polledStatus !== undefined && artist.status !== polledStatus;
  useEffect(() => {
    if (isStale) invalidateScopes('artists', 'profile', 'missions', 'campaigns', 'notifications');
  }, [isStale]);
  return artist;
}
