import type { ArtistRequest } from '@cheerline/shared/api/endpoints/artist-requests';
import { useCopy } from '@/hooks/app/useCopy';
import { Badge } from '../ui/Badge';
import { MenuRow } from '../ui/MenuRow';

const STATUS_TONES = { pending: 'warning', approved: 'rise', rejected: 'neutral' } as const;

export function ArtistRequestRow({ request, onPress }: { request: ArtistRequest; onPress?: () => void }) {
  const { t } = useCopy();
  return (
    <MenuRow
      title={request.group === null ? request.name : `${request.name} (${request.group})`}
      description={request.reason ?? t('artistRequests.requestedAt', request)}
      trailing={<Badge tone={STATUS_TONES[request.status]} label={t(`artistRequests.${request.status}`)} />}
      onPress={onPress}
    />
  );
}
