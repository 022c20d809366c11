import { endpoints } from '@cheerline/shared/api';
import type { RightsRequest } from '@cheerline/shared/api/endpoints/rights';
import { OUTCOMES_BY_SUBJECT_TYPE, type RightsOutcome } from '@cheerline/shared/rules/rights';
import { useCopy } from '@/hooks/app/useCopy';
import { useApiForm, type FieldBinding } from '@/hooks/forms/useApiForm';
import { api } from '@/lib/api/client';
import { queryClient } from '@/lib/api/query-client';
import { navigateBack } from '@/lib/device/navigation';
import { showToast } from '@/lib/stores/toast';
import { buildCorrectionValues } from '../artist-admin/correction-values';
import { PublicReasonField } from '../artist-admin/PublicReasonField';
import { ArtistDetailFields } from '../artists/ArtistDetailFields';
import { RadioField } from '../ui/ChoiceFields';
import { DiscardGuard } from '../ui/DiscardGuard';
import { InputField } from '../ui/InputField';
import { SubmitButton } from '../ui/SubmitButton';
import { BoardPhotoField } from './BoardPhotoField';

function ReasonField({ outcome, ...binding }: FieldBinding<string> & { outcome: RightsOutcome }) {
  const { t } = useCopy();
  if (outcome !== 'decline' && outcome !== 'removePhoto') return <PublicReasonField {...binding} />;
  return (
    <InputField
      {...binding}
      label={t('rights.privateReasonLabel')}
      hint={t('rights.privateReasonHint')}
      multiline
    />
  );
}

export function RightsDecisionForm({ request }: { request: RightsRequest }) {
  const { t } = useCopy();
  const { artist, subjectType } = request.subject;
  const form = useApiForm({
    schema: endpoints.decideRightsRequest.body,
    initialValues: {
      ...buildCorrectionValues(artist),
      outcome: null as RightsOutcome | null,
      photoId: null as string | null,
    },
    onSubmit: async (body) => {
      await api.decideRightsRequest({ params: { id: request.id }, body });
      showToast(t('rights.decisionSent'));
      navigateBack('/admin/rights-requests');
      void queryClient.invalidateQueries();
    },
  });
  const { outcome } = form.values;
  // Hiding stays available for a hidden artist, to answer a second request for the same removal.
  const availableOutcomes = OUTCOMES_BY_SUBJECT_TYPE[subjectType].filter(
    (value) => value !== 'restoreArtist' || artist.status === 'hidden',
  );

  return (
    <>
      <RadioField
        {...form.bindField('outcome')}
        label={t('rights.outcomeLabel')}
        options={availableOutcomes.map((value) => ({
          value,
          label: t(`rights.${value}Action`),
          description: t(`rights.${value}Effect`),
        }))}
      />
      {outcome === 'correctArtist' && (
        <ArtistDetailFields bindField={form.bindField} aliases={form.bindField('aliases')} />
      )}
      {outcome === 'removePhoto' && subjectType === 'board' && (
        <BoardPhotoField {...form.bindField('photoId')} artistId={artist.id} />
      )}
      {outcome !== null && (
        <>
          <ReasonField {...form.bindField('reason')} outcome={outcome} />
          <SubmitButton form={form} label={t('rights.sendDecision')} />
        </>
      )}
      <DiscardGuard form={form} />
    </>
  );
}
