import type { Artist } from '@cheerline/shared/api/endpoints/artists';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';
import { spacing } from '@/theme';
import { ArtistSearchList } from '../artists/ArtistSearchList';
import { MenuRow } from '../ui/MenuRow';
import { PagedList } from '../ui/PagedList';
import { ProfileImage } from '../ui/ProfileImage';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { StateMessage } from '../ui/StateMessage';

function openEditor(artist: Artist): void {
  router.push(`/admin/artists/${artist.id}`);
}

function HiddenArtistList() {
  const { t } = useCopy();
  const artistsQuery = useInfiniteQuery(queries.artists.listHidden());
  return (
    <PagedList
      query={artistsQuery}
      getKey={(artist) => artist.id}
      renderItem={(artist) => (
        <MenuRow
          leading={<ProfileImage subject={artist} />}
          title={artist.name}
          description={artist.hiddenReason}
          onPress={() => openEditor(artist)}
        />
      )}
      emptyState={
        <StateMessage
          icon={EyeOff}
          title={t('rights.noHiddenArtistsTitle')}
          message={t('rights.noHiddenArtistsBody')}
        />
      }
    />
  );
}

export function ArtistAdminList() {
  const { t } = useCopy();
  const [status, setStatus] = useState<Artist['status']>('active');
  return (
    <>
      <View style={styles.tabs}>
        <SegmentedTabs
          value={status}
          onChange={setStatus}
          options={[
            { value: 'active', label: t('rights.listedTab') },
            { value: 'hidden', label: t('rights.hiddenTab') },
          ]}
        />
      </View>
      {status === 'active' ? <ArtistSearchList onSelect={openEditor} /> : <HiddenArtistList />}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
