import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useCopy } from '@/hooks/app/useCopy';
import { useOwnArtist } from '@/hooks/artists/useOwnArtist';
import { useProfile } from '@/hooks/auth/useProfile';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { StatRow } from '../ui/StatRow';
import { OwnProfileImage } from './OwnProfileImage';

export function ProfileCard() {
  const { t, format } = useCopy();
  const { nickname, email, points, artistId } = useProfile();
  const artist = useOwnArtist();
  return (
    <Card variant="hero" gap="lg">
      <Row gap="md">
        <OwnProfileImage size={56} />
        <Column gap="none" isFlexible>
          <AppText variant="heading">{nickname}</AppText>
          <AppText variant="caption" color="quiet">
            {email}
          </AppText>
        </Column>
        <IconButton
          icon={Pencil}
          color="accent"
          label={t('account.editProfile')}
          onPress={() => router.push('/edit-profile')}
        />
      </Row>
      <StatRow
        stats={[
          { label: t('account.artist'), value: artistId === null ? t('account.noArtist') : artist?.name },
          { label: t('account.balance'), value: format.points(points) },
        ]}
      />
    </Card>
  );
}
