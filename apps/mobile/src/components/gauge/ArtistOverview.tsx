import type { Artist } from '@cheerline/shared/api/endpoints/artists';
import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useCopy } from '@/hooks/app/useCopy';
import { HiddenArtistNotice } from '../independence/HiddenArtistNotice';
import { RightsRequestRow } from '../independence/RightsRequestRow';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { MenuRow } from '../ui/MenuRow';
import { ProfileImage } from '../ui/ProfileImage';
import { CheerAction } from './CheerAction';
import { AllRoundsRow, OpenRoundRow, ShareProgressRow } from './GaugeLinkRows';
import { LiveGaugeCard } from './LiveGaugeCard';

function ArtistHeading({ artist }: { artist: Artist }) {
  const { t } = useCopy();
  return (
    <Row gap="md">
      <ProfileImage subject={artist} size={56} />
      <Column gap="none" isFlexible>
        <AppText role="heading" variant="title">
          {artist.name}
        </AppText>
        <AppText variant="caption" color="quiet">
          {[artist.group, t('artists.debut', { debutDate: artist.debutDate })].filter(Boolean).join(' · ')}
        </AppText>
      </Column>
    </Row>
  );
}

export function ArtistOverview({ artist, inviteCode }: { artist: Artist; inviteCode?: string }) {
  const { t } = useCopy();
  const isListed = artist.status === 'active';
  return (
    <>
      <ArtistHeading artist={artist} />
      {isListed ? (
        <>
          <LiveGaugeCard artistId={artist.id}>
            <CheerAction artist={artist} inviteCode={inviteCode} />
          </LiveGaugeCard>
          <RowGroup>
            <OpenRoundRow artistId={artist.id} />
            <ShareProgressRow artistId={artist.id} />
          </RowGroup>
        </>
      ) : (
        <HiddenArtistNotice artist={artist} />
      )}
      <RowGroup>
        <AllRoundsRow artistId={artist.id} />
        <MenuRow
          icon={Megaphone}
          title={t('gauge.adsLink')}
          description={t('gauge.adsLinkHint')}
          onPress={() => router.push(`/ads?artistId=${artist.id}`)}
        />
        {isListed && (
          <MenuRow
            icon={Images}
            title={t('gauge.photosLink')}
            description={t('gauge.photosLinkHint')}
            onPress={() => router.push(`/photos/${artist.id}`)}
          />
        )}
      </RowGroup>
      <RightsRequestRow subjectType="artist" subjectId={artist.id} />
    </>
  );
}
