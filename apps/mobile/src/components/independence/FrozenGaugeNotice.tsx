import { useQuery } from '@tanstack/react-query';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';
import { Callout } from '../ui/Callout';

/** Renders nothing unless the artist is hidden. */
export function FrozenGaugeNotice({ artistId }: { artistId: string }) {
  const { t } = useCopy();
  const { data: artist } = useQuery(queries.artists.getOne(artistId));
  if (artist?.status !== 'hidden') return null;
  return <Callout tone="warning" icon={CirclePause} message={t('rights.frozenRound', artist)} />;
}
