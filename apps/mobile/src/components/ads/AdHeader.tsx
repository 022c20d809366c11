import type { Campaign } from '@cheerline/shared/api/endpoints/campaign-schemas';
import Share2 from 'lucide-react-native/icons/share-2';
import { useCopy } from '@/hooks/app/useCopy';
import { useShareLink } from '@/hooks/sharing/useShare';
import { BackHeader } from '../ui/Headers';
import { IconButton } from '../ui/IconButton';

export function AdHeader({ campaign }: { campaign: Campaign | undefined }) {
  const { t } = useCopy();
  const shareLink = useShareLink();
  if (!campaign) return <BackHeader title={t('campaigns.pageTitle')} />;

  const { id, artist, round } = campaign;
  return (
    <BackHeader
      title={t('campaigns.artistRound', { name: artist.name, round })}
      trailing={
        <IconButton
          icon={Share2}
          label={t('common.share')}
          onPress={() => shareLink({ route: `/ad/${id}`, message: t('campaigns.previewTitle', artist) })}
        />
      }
    />
  );
}
