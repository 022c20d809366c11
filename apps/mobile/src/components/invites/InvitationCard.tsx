import type { ArtistSummary } from '@cheerline/shared/api/endpoints/artists';
import { useCopy } from '@/hooks/app/useCopy';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { ProfileImage } from '../ui/ProfileImage';

export function InvitationCard({ artist }: { artist: ArtistSummary | null }) {
  const { t } = useCopy();
  return (
    <Card variant="hero">
      <Row gap="md">
        {artist && <ProfileImage subject={artist} size={56} />}
        <Column gap="xs" isFlexible>
          <AppText variant="eyebrow" color="accent">
            {t('account.invitedEyebrow')}
          </AppText>
          <AppText role="heading" variant="heading">
            {artist ? t('account.invitedArtist', artist) : t('account.invitedWithoutArtist')}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
