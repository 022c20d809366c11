import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import { useCopy } from '@/hooks/app/useCopy';
import { StateMessage } from '../ui/StateMessage';

export function NoArtistState() {
  const { t } = useCopy();
  return (
    <StateMessage
      icon={Heart}
      title={t('artists.noArtistTitle')}
      message={t('artists.noArtistBody')}
      action={{ label: t('artists.chooseArtist'), onPress: () => router.push('/pick-artist') }}
    />
  );
}
