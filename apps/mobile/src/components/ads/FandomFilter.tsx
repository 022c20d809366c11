import { useQuery } from '@tanstack/react-query';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';
import { SegmentedTabs } from '../ui/SegmentedTabs';

export type FandomScope = 'oneFandom' | 'allFandoms';

interface FandomFilterProps {
  artistId: string;
  scope: FandomScope;
  onChange: (scope: FandomScope) => void;
}

export function FandomFilter({ artistId, scope, onChange }: FandomFilterProps) {
  const { t } = useCopy();
  const { data: artist } = useQuery(queries.artists.getOne(artistId));
  return (
    <SegmentedTabs
      value={scope}
      onChange={onChange}
      options={[
        { value: 'oneFandom', label: artist?.name ?? t('campaigns.oneFandom') },
        { value: 'allFandoms', label: t('campaigns.allFandoms') },
      ]}
    />
  );
}
