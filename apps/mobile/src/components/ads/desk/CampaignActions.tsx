import type { OperatorCampaign } from '@cheerline/shared/api/endpoints/campaign-schemas';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Camera from 'lucide-react-native/icons/camera';
import Lock from 'lucide-react-native/icons/lock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useCopy } from '@/hooks/app/useCopy';
import { RowGroup } from '../../ui/Card';
import { MenuRow } from '../../ui/MenuRow';
import { ProfileImage } from '../../ui/ProfileImage';

export function CampaignActions({ campaign }: { campaign: OperatorCampaign }) {
  const { t } = useCopy();
  const { id, artist, round, status, licenceNote } = campaign;
  const hasPhotoTools = status === 'running' || status === 'done' || campaign.photos.length > 0;
  return (
    <RowGroup>
      <MenuRow
        leading={<ProfileImage subject={artist} />}
        title={t('campaigns.artistRound', { name: artist.name, round })}
        description={t('campaigns.publicPage')}
        onPress={() => router.push(`/ad/${id}`)}
      />
      <MenuRow
        icon={CalendarClock}
        title={t(status === 'pending' ? 'campaigns.announceAction' : 'campaigns.changeAction')}
        description={t('campaigns.detailsHint')}
        onPress={() => router.push(`/admin/campaigns/${id}/details`)}
      />
      {hasPhotoTools && (
        <MenuRow
          icon={Camera}
          title={t('campaigns.photosTitle')}
          description={t('campaigns.photosHint')}
          onPress={() => router.push(`/admin/campaigns/${id}/photos`)}
        />
      )}
      {status !== 'pending' && (
        <MenuRow
          icon={Undo2}
          title={t('campaigns.requeueTitle')}
          description={t('campaigns.requeueHint')}
          onPress={() => router.push(`/admin/campaigns/${id}/requeue`)}
        />
      )}
      {licenceNote !== null && (
        <MenuRow icon={Lock} title={t('campaigns.licenceNoteLabel')} description={licenceNote} />
      )}
    </RowGroup>
  );
}
