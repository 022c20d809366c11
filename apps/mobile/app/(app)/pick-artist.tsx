import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { ArtistPicker } from '@/components/artists/ArtistPicker';
import { IndependenceNote } from '@/components/brand/IndependenceNote';
import { Button } from '@/components/ui/Button';
import { BackHeader, TitleHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { useCopy } from '@/hooks/app/useCopy';
import { useProfile } from '@/hooks/auth/useProfile';

export default function PickArtistScreen() {
  const { t } = useCopy();
  const { artistId } = useLocalSearchParams<{ artistId?: string }>();
  const isFirstChoice = useProfile().artistId === null;

  const header = isFirstChoice ? (
    <TitleHeader
      eyebrow={t('artists.pickEyebrow')}
      title={t('artists.pickTitle')}
      trailing={
        <TextButton label={t('artists.chooseLater')} color="quiet" onPress={() => router.dismissTo('/')} />
      }
    />
  ) : (
    <BackHeader title={t('artists.changeTitle')} />
  );
  const footer = (
    <>
      <Button
        variant="secondary"
        isCompact
        icon={Plus}
        label={t('artistRequests.title')}
        onPress={() => router.push('/request-artist')}
      />
      <IndependenceNote />
    </>
  );

  return (
    <Screen layout="list" header={header} footer={footer}>
      <ArtistPicker selectedArtistId={artistId} />
    </Screen>
  );
}
