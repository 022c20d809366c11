import type { OperatorCampaign } from '@cheerline/shared/api/endpoints/campaign-schemas';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { api } from '@/lib/api/client';
import { invalidateScopes } from '@/lib/api/query-client';
import { MediaImage } from '../../media/MediaImage';
import { Dialog } from '../../ui/Dialog';
import { Section } from '../../ui/Section';
import { StationPhotoGrid, type LabelledPhoto } from '../StationPhotoGrid';

interface RemovalDialogProps {
  campaignId: string;
  photo: LabelledPhoto;
  onClose: () => void;
}

function RemovalDialog({ campaignId, photo, onClose }: RemovalDialogProps) {
  const { t } = useCopy();
  const removal = useMutation({
    mutationFn: () => api.removeStationPhoto({ params: { id: campaignId, photoId: photo.id } }),
    onSuccess: () => {
      invalidateScopes('admin', 'campaigns');
      onClose();
    },
  });
  return (
    <Dialog
      title={t('campaigns.removePhotoTitle')}
      error={removal.error}
      confirm={{
        label: t('campaigns.removePhoto'),
        variant: 'danger',
        requiresNetwork: true,
        isLoading: removal.isPending,
        onPress: () => removal.mutate(),
      }}
      onCancel={onClose}
    >
      <MediaImage url={photo.url} alt={photo.alt} isThumbnail contentFit="contain" style={styles.photo} />
    </Dialog>
  );
}

export function PublishedPhotos({ campaign }: { campaign: OperatorCampaign }) {
  const { t } = useCopy();
  const [selectedPhoto, setSelectedPhoto] = useState<LabelledPhoto | null>(null);
  if (campaign.photos.length === 0) return null;
  return (
    <Section title={t('campaigns.publishedPhotos')}>
      <StationPhotoGrid photos={campaign.photos} onSelect={setSelectedPhoto} />
      {selectedPhoto && (
        <RemovalDialog
          campaignId={campaign.id}
          photo={selectedPhoto}
          onClose={() => setSelectedPhoto(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ photo: { height: 180 } });
