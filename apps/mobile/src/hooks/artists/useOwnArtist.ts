import type { Artist } from '@cheerline/shared/api/endpoints/artists';
import { useQuery } from '@tanstack/react-query';
import { queries } from '@/lib/api/client';
import { useProfile } from '../auth/useProfile';

/** Returns undefined while loading, and when the fan has not chosen an artist. */
export function useOwnArtist(): Artist | undefined {
  const { artistId } = useProfile();
  return useQuery({ ...queries.artists.getOne(artistId ?? ''), enabled: artistId !== null }).data;
}
