import { useQuery } from '@tanstack/react-query';
import { queries } from '@/lib/api/client';
import { BackHeader } from '../ui/Headers';

/** Prefixes `title` with the artist's name once it has loaded. */
export function RoundHeader({ artistId, title }: { artistId: string; title: string }) {
  const { data: artist } = useQuery(queries.artists.getOne(artistId));
  return artist ? (
    <BackHeader title={`${artist.name} · ${title}`} fallback={`/artist/${artistId}`} />
  ) : (
    <BackHeader title={title} />
  );
}
