import { ArtistAdminList } from '@/components/artist-admin/ArtistAdminList';
import { BackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';

export default function AdminArtistsScreen() {
  const { t } = useCopy();
  return (
    <Screen layout="list" header={<BackHeader title={t('rights.artistsTitle')} fallback="/admin" />}>
      <ArtistAdminList />
    </Screen>
  );
}
