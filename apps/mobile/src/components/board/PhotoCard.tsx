import type { PhotoDetail } from '@cheerline/shared/api/endpoints/board';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { useProfile } from '@/hooks/auth/useProfile';
import { usePick } from '@/hooks/board/usePick';
import { colors, radii } from '@/theme';
import { MediaImage } from '../media/MediaImage';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { StateMessage } from '../ui/StateMessage';
import { FanImage } from './FanImage';

/** A taller photo is letterboxed, so that the PICK button stays near the first screen. */
const MIN_ASPECT_RATIO = 3 / 4;

export function PhotoCard({ photo }: { photo: PhotoDetail }) {
  const { t, format } = useCopy();
  const isOwn = useProfile().id === photo.poster.id;
  const { isPicked, pickCount, togglePick } = usePick(photo);

  return (
    <>
      {photo.hiddenCause === null ? (
        <MediaImage
          url={photo.url}
          alt={photo.caption || t('board.photo')}
          isPrivate={photo.isBoardClosed}
          contentFit="contain"
          style={[styles.image, { aspectRatio: Math.max(MIN_ASPECT_RATIO, photo.width / photo.height) }]}
        />
      ) : (
        <StateMessage
          icon={EyeOff}
          title={t('board.hiddenTitle')}
          message={t(`board.hiddenCause.${photo.hiddenCause}`)}
        />
      )}
      <Card>
        <Row gap="md">
          <FanImage fan={photo.poster} />
          <Column gap="none" isFlexible>
            <AppText variant="strong">{photo.poster.nickname}</AppText>
            <AppText variant="caption" color="quiet">
              {format.dateTime(photo.createdAt)}
            </AppText>
          </Column>
          <Badge tone="accent" label={t('board.pickCount', { count: pickCount })} />
        </Row>
        {photo.caption !== '' && <AppText>{photo.caption}</AppText>}
        {!isOwn && (
          <Button
            requiresNetwork
            variant={isPicked ? 'secondary' : 'primary'}
            icon={isPicked ? Check : Heart}
            label={t(isPicked ? 'board.withdrawPick' : 'board.pick')}
            onPress={togglePick}
          />
        )}
        {isOwn && photo.hiddenCause === null && (
          <AppText variant="caption" color="quiet">
            {t('board.ownPhotoNote')}
          </AppText>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', borderRadius: radii.card, backgroundColor: colors.neutralTint },
});
