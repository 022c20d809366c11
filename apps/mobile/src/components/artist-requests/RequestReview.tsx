import type { ArtistRequestReview } from '@cheerline/shared/api/endpoints/artist-requests';
import { useState } from 'react';
import { useCopy } from '@/hooks/app/useCopy';
import { Badge } from '../ui/Badge';
import { Callout } from '../ui/Callout';
import { RowGroup } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';
import { ProfileImage } from '../ui/ProfileImage';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { ArtistRequestRow } from './ArtistRequestRow';
import { ApprovalForm, RejectionForm } from './DecisionForms';

export function RequestReview({ request }: { request: ArtistRequestReview }) {
  const { t } = useCopy();
  const [decision, setDecision] = useState<'approve' | 'reject'>('approve');
  const summary = (
    <RowGroup>
      <ArtistRequestRow request={request} />
      {request.note !== null && <MenuRow title={t('artistRequests.noteLabel')} description={request.note} />}
    </RowGroup>
  );
  if (request.status !== 'pending') return summary;

  return (
    <>
      {summary}
      {request.matchingRequestCount > 0 && (
        <Callout message={t('artistRequests.matchingRequests', { count: request.matchingRequestCount })} />
      )}
      {request.similarArtists.length > 0 && (
        <>
          <Callout tone="warning" message={t('artistRequests.similarArtists')} />
          <RowGroup>
            {request.similarArtists.map((artist) => (
              <MenuRow
                key={artist.id}
                leading={<ProfileImage subject={artist} />}
                title={artist.name}
                description={t('artists.debut', artist)}
                trailing={artist.isHidden && <Badge label={t('artistRequests.hiddenArtist')} />}
              />
            ))}
          </RowGroup>
        </>
      )}
      <SegmentedTabs
        value={decision}
        onChange={setDecision}
        options={[
          { value: 'approve', label: t('artistRequests.approveTab') },
          { value: 'reject', label: t('artistRequests.rejectTab') },
        ]}
      />
      {/* Both forms stay mounted, so that switching keeps their input. */}
      <ApprovalForm request={request} isActive={decision === 'approve'} />
      <RejectionForm request={request} isActive={decision === 'reject'} />
    </>
  );
}
