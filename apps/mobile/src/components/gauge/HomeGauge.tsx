import { useCopy } from '@/hooks/app/useCopy';
import { useLiveArtist } from '@/hooks/artists/useLiveArtist';
import { useProfile } from '@/hooks/auth/useProfile';
import { openFillSheet } from '@/lib/stores/fill-sheet';
import { HiddenArtistNotice } from '../independence/HiddenArtistNotice';
import { DailyResultCard } from '../ranking/DailyResultCard';
import { FandomTiles } from '../ranking/FandomTiles';
import { Button } from '../ui/Button';
import { LiveGaugeCard } from './LiveGaugeCard';

export function HomeGauge({ artistId }: { artistId: string }) {
  const { t } = useCopy();
  const { points } = useProfile();
  const artist = useLiveArtist(artistId);
  if (artist?.status === 'hidden') return <HiddenArtistNotice artist={artist} />;
  return (
    <>
      <LiveGaugeCard key={artistId} artistId={artistId}>
        <Button
          requiresNetwork
          label={t('gauge.fillAction', { balance: points })}
          onPress={() => openFillSheet()}
        />
      </LiveGaugeCard>
      {/* It loads after the gauge, so placing it first would move the Fill button during a tap. */}
      <DailyResultCard artistId={artistId} />
      <FandomTiles artistId={artistId} />
    </>
  );
}
