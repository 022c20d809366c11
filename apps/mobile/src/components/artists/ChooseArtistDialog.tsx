import type { Artist } from '@cheerline/shared/api/endpoints/artists';
import { calculateArtistUnlockTime } from '@cheerline/shared/rules/accounts';
import { useCopy } from '@/hooks/app/useCopy';
import { useChooseArtist } from '@/hooks/artists/useChooseArtist';
import { useServerClockStore } from '@/lib/stores/server-clock';
import { Dialog } from '../ui/Dialog';

export function ChooseArtistDialog({ artist, onCancel }: { artist: Artist; onCancel: () => void }) {
  const { t } = useCopy();
  const choice = useChooseArtist();
  const now = useServerClockStore((clock) => clock.now);
  return (
    <Dialog
      title={t('artists.confirmTitle', { name: artist.name })}
      message={t('artists.confirmBody', { lockedUntil: calculateArtistUnlockTime(now) })}
      error={choice.error}
      confirm={{
        label: t('artists.confirmAction'),
        requiresNetwork: true,
        isLoading: choice.isPending,
        onPress: () => choice.mutate(artist.id),
      }}
      onCancel={onCancel}
    />
  );
}
