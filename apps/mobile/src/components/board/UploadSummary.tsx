import { MAX_REWARDED_PHOTOS_PER_DAY } from '@cheerline/shared/rules/photos';
import { useQuery } from '@tanstack/react-query';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';
import { RowGroup } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';
import { RowsPlaceholder } from '../ui/Placeholders';
import { ProfileImage } from '../ui/ProfileImage';
import { QueryView } from '../ui/QueryView';

function useRewardText(): string | null {
  const { t } = useCopy();
  const status = useQuery(queries.missions.getStatus()).data;
  if (!status) return null;
  const count = status.canEarnPoints ? MAX_REWARDED_PHOTOS_PER_DAY - status.rewardedPhotoCount : 0;
  return count > 0 ? t('board.rewardsLeft', { count }) : t('board.noRewardsLeft');
}

/** Says which board the photo goes to, and whether it earns points. */
export function UploadSummary({ artistId }: { artistId: string }) {
  const { t } = useCopy();
  const artistQuery = useQuery(queries.artists.getOne(artistId));
  const rewardText = useRewardText();
  return (
    <QueryView query={artistQuery} placeholder={<RowsPlaceholder rowCount={1} />}>
      {(artist) => (
        <RowGroup>
          <MenuRow
            leading={<ProfileImage subject={artist} />}
            title={artist.name}
            description={artist.status === 'hidden' ? t('board.closedTitle') : rewardText}
          />
        </RowGroup>
      )}
    </QueryView>
  );
}
