import { router } from 'expo-router';
import { ArtistSearchList } from '@/components/artists/ArtistSearchList';
import { BackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';

export default function ChooseTargetArtistScreen() {
  const { t } = useCopy();
  return (
    <Screen layout="list" header={<BackHeader title={t('targets.chooseTitle')} fallback="/admin/targets" />}>
      <ArtistSearchList onSelect={(artist) => router.replace(`/admin/targets/${artist.id}`)} />
    </Screen>
  );
}
