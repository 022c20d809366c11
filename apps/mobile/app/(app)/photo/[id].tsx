import { isClientError } from '@cheerline/shared/api';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { PhotoActions } from '@/components/board/PhotoActions';
import { PhotoCard } from '@/components/board/PhotoCard';
import { RightsRequestRow } from '@/components/independence/RightsRequestRow';
import { BackHeader } from '@/components/ui/Headers';
import { PlaceholderBlock, RowsPlaceholder } from '@/components/ui/Placeholders';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';
import { useFocusSubscription } from '@/hooks/app/useFocusSubscription';
import { queries } from '@/lib/api/client';

export default function PhotoScreen() {
  const { t } = useCopy();
  const { id } = useLocalSearchParams<{ id: string }>();
  const photoQuery = useQuery({ ...queries.board.getPhoto(id), ...useFocusSubscription() });
  const isBoardClosed = isClientError(photoQuery.error) && photoQuery.error.code === 'artistHidden';

  return (
    <Screen header={<BackHeader title={photoQuery.data?.artistName ?? t('board.photo')} fallback="/board" />}>
      <QueryView
        query={isBoardClosed ? { ...photoQuery, data: undefined } : photoQuery}
        placeholder={
          <>
            <PlaceholderBlock height={340} />
            <RowsPlaceholder rowCount={2} />
          </>
        }
      >
        {(photo) => (
          <>
            <PhotoCard photo={photo} />
            <PhotoActions photo={photo} />
            {photo.hiddenCause === null && <RightsRequestRow subjectType="photo" subjectId={photo.id} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
