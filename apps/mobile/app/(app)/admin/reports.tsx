import type { PhotoQueue } from '@cheerline/shared/queries/moderation';
import { useInfiniteQuery } from '@tanstack/react-query';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { ModeratedPhotoCard } from '@/components/moderation/ModeratedPhotoCard';
import { PhotoDecisionDialog, type PendingDecision } from '@/components/moderation/PhotoDecisionDialog';
import { BackHeader } from '@/components/ui/Headers';
import { PagedList } from '@/components/ui/PagedList';
import { CardPlaceholder } from '@/components/ui/Placeholders';
import { Screen } from '@/components/ui/Screen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { StateMessage } from '@/components/ui/StateMessage';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';

const QUEUES: PhotoQueue[] = ['reported', 'hidden'];

export default function ReportQueueScreen() {
  const { t } = useCopy();
  const [queue, setQueue] = useState<PhotoQueue>('reported');
  const [pendingDecision, setPendingDecision] = useState<PendingDecision | null>(null);
  const photosQuery = useInfiniteQuery(queries.moderation.listPhotos(queue));

  return (
    <Screen layout="list" header={<BackHeader title={t('moderation.reportsTitle')} fallback="/admin" />}>
      <PagedList
        query={photosQuery}
        itemLayout="cards"
        header={
          <SegmentedTabs
            value={queue}
            onChange={setQueue}
            options={QUEUES.map((value) => ({ value, label: t(`moderation.${value}Tab`) }))}
          />
        }
        placeholder={<CardPlaceholder bodyHeight={300} />}
        getKey={(photo) => photo.id}
        renderItem={(photo) => (
          <ModeratedPhotoCard
            photo={photo}
            onDecide={(decision) => setPendingDecision({ photoId: photo.id, decision })}
          />
        )}
        emptyState={
          <StateMessage
            icon={Inbox}
            title={t(`moderation.${queue}EmptyTitle`)}
            message={t(`moderation.${queue}EmptyBody`)}
          />
        }
      />
      {pendingDecision && (
        <PhotoDecisionDialog {...pendingDecision} onClose={() => setPendingDecision(null)} />
      )}
    </Screen>
  );
}
