import type { ModeratedPhoto, PhotoDecision } from '@cheerline/shared/api/endpoints/moderation';
import { isHiddenByDecision } from '@cheerline/shared/rules/photos';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { colors, spacing } from '@/theme';
import { FanImage } from '../board/FanImage';
import { MediaImage } from '../media/MediaImage';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { MenuRow } from '../ui/MenuRow';

const STATE_TONES = {
  visible: 'rise',
  reports: 'warning',
  operator: 'error',
  rightsRequest: 'error',
} as const;

interface ModeratedPhotoCardProps {
  photo: ModeratedPhoto;
  onDecide: (decision: PhotoDecision) => void;
}

export function ModeratedPhotoCard({ photo, onDecide }: ModeratedPhotoCardProps) {
  const { t, format } = useCopy();
  const state = photo.hiddenCause ?? 'visible';
  const decisions: PhotoDecision[] = isHiddenByDecision(photo)
    ? ['restorePhoto']
    : ['dismissPhotoReports', 'hidePhoto'];

  return (
    <RowGroup>
      <MediaImage
        url={photo.url}
        alt={photo.caption || t('board.photo')}
        isPrivate
        contentFit="contain"
        style={styles.image}
      />
      <MenuRow
        leading={<FanImage fan={photo.poster} />}
        title={photo.poster.nickname}
        description={`${photo.artistName} · ${format.dateTime(photo.createdAt)}`}
        onPress={() => router.push(`/admin/accounts/${photo.poster.id}`)}
      />
      <Column style={styles.details}>
        {photo.caption !== '' && <AppText>{photo.caption}</AppText>}
        <Row gap="xs" canWrap>
          <Badge tone={STATE_TONES[state]} label={t(`moderation.photoState.${state}`)} />
          {photo.openReports.map(({ reason, count }) => (
            <Badge key={reason} label={`${t(`board.reportReason.${reason}`)} · ${format.number(count)}`} />
          ))}
        </Row>
        <Row canWrap>
          {decisions.map((decision) => (
            <Button
              key={decision}
              variant={decision === 'hidePhoto' ? 'danger' : 'secondary'}
              isCompact
              isFlexible
              requiresNetwork
              label={t(`moderation.${decision}`)}
              onPress={() => onDecide(decision)}
            />
          ))}
        </Row>
      </Column>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  image: { height: 240, backgroundColor: colors.dark },
  details: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
