import { endpoints } from '@cheerline/shared/api';
import type { Artist } from '@cheerline/shared/api/endpoints/artists';
import { useState } from 'react';
import { useCopy } from '@/hooks/app/useCopy';
import { useApiForm } from '@/hooks/forms/useApiForm';
import { api } from '@/lib/api/client';
import { queryClient } from '@/lib/api/query-client';
import { navigateBack } from '@/lib/device/navigation';
import { showToast } from '@/lib/stores/toast';
import { ArtistDetailFields } from '../artists/ArtistDetailFields';
import { SubjectCard } from '../rights/SubjectCard';
import { AppText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { DiscardGuard } from '../ui/DiscardGuard';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { SubmitButton } from '../ui/SubmitButton';
import { buildCorrectionValues } from './correction-values';
import { PublicReasonField } from './PublicReasonField';

const STATUS_CHANGES = {
  active: { status: 'hidden', outcome: 'hideArtist', buttonVariant: 'danger' },
  hidden: { status: 'active', outcome: 'restoreArtist', buttonVariant: 'primary' },
} as const;

/** Holds both forms, so that switching tabs keeps what was typed. */
export function ArtistEditor({ artist }: { artist: Artist }) {
  const { t } = useCopy();
  const [tab, setTab] = useState<'details' | 'visibility'>(
    artist.status === 'hidden' ? 'visibility' : 'details',
  );
  const { status, outcome, buttonVariant } = STATUS_CHANGES[artist.status];
  const params = { id: artist.id };

  function returnToList(): void {
    showToast(t('rights.artistSaved'));
    navigateBack('/admin/artists');
    void queryClient.invalidateQueries();
  }

  const detailsForm = useApiForm({
    schema: endpoints.correctArtist.body,
    initialValues: buildCorrectionValues(artist),
    onSubmit: (body) => api.correctArtist({ params, body }).then(returnToList),
  });
  const statusForm = useApiForm({
    schema: endpoints.setArtistStatus.body.pick({ reason: true }),
    initialValues: { reason: '' },
    onSubmit: ({ reason }) => api.setArtistStatus({ params, body: { status, reason } }).then(returnToList),
  });

  return (
    <>
      <SubjectCard subject={{ subjectType: 'artist', artist, round: null, imageUrl: null }} />
      {artist.hiddenReason !== null && (
        <Callout tone="warning" message={t('rights.reasonLine', { reason: artist.hiddenReason })} />
      )}
      <SegmentedTabs
        value={tab}
        onChange={setTab}
        options={[
          { value: 'details', label: t('rights.detailsTab') },
          { value: 'visibility', label: t('rights.visibilityTab') },
        ]}
      />
      {tab === 'details' ? (
        <>
          <ArtistDetailFields bindField={detailsForm.bindField} aliases={detailsForm.bindField('aliases')} />
          <PublicReasonField {...detailsForm.bindField('reason')} />
          <SubmitButton form={detailsForm} label={t('rights.correctArtistAction')} />
        </>
      ) : (
        <>
          <AppText color="quiet">{t(`rights.${outcome}Effect`)}</AppText>
          <PublicReasonField {...statusForm.bindField('reason')} />
          <SubmitButton form={statusForm} variant={buttonVariant} label={t(`rights.${outcome}Action`)} />
        </>
      )}
      <DiscardGuard
        form={{
          isDirty: detailsForm.isDirty || statusForm.isDirty,
          isSubmitting: detailsForm.isSubmitting || statusForm.isSubmitting,
        }}
      />
    </>
  );
}
