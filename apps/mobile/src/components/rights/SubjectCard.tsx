import type { RightsSubject } from '@cheerline/shared/api/endpoints/rights';
import { StyleSheet } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { colors, radii } from '@/theme';
import { MediaImage } from '../media/MediaImage';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { ProfileImage } from '../ui/ProfileImage';

interface SubjectCardProps {
  subject: RightsSubject;
  /** Loads the image with the operator's token, so that a hidden photo is shown too. */
  isPrivate?: boolean;
}

export function SubjectCard({
  subject: { subjectType, artist, round, imageUrl },
  isPrivate,
}: SubjectCardProps) {
  const { t } = useCopy();
  const label = t(`rights.${subjectType}Subject`, { round });
  const isImageSubject = subjectType === 'campaign' || subjectType === 'photo';
  return (
    <Card>
      <Row gap="md">
        <ProfileImage subject={artist} size={48} />
        <Column gap="none" isFlexible>
          <AppText variant="eyebrow" color="accent">
            {label}
          </AppText>
          <AppText variant="heading">{artist.name}</AppText>
          {subjectType === 'artist' && (
            <AppText variant="caption" color="quiet">
              {[artist.group, ...artist.aliases, t('artists.debut', artist)].filter(Boolean).join(' · ')}
            </AppText>
          )}
        </Column>
        {artist.status === 'hidden' && <Badge tone="warning" label={t('rights.hiddenTab')} />}
      </Row>
      {imageUrl !== null && (
        <MediaImage
          url={imageUrl}
          alt={label}
          isPrivate={isPrivate}
          contentFit="contain"
          style={styles.image}
        />
      )}
      {imageUrl === null && isImageSubject && <Callout message={t('rights.imageUnavailable')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { height: 200, borderRadius: radii.control, backgroundColor: colors.neutralTint },
});
