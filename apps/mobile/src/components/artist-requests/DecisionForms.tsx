import { endpoints } from '@cheerline/shared/api';
import type { ArtistRequest } from '@cheerline/shared/api/endpoints/artist-requests';
import { useCopy } from '@/hooks/app/useCopy';
import { useApiForm } from '@/hooks/forms/useApiForm';
import { api } from '@/lib/api/client';
import { invalidateScopes } from '@/lib/api/query-client';
import { navigateBack } from '@/lib/device/navigation';
import { showToast } from '@/lib/stores/toast';
import { ArtistDetailFields } from '../artists/ArtistDetailFields';
import { DiscardGuard } from '../ui/DiscardGuard';
import { InputField } from '../ui/InputField';
import { SubmitButton } from '../ui/SubmitButton';

interface DecisionFormProps {
  request: ArtistRequest;
  isActive: boolean;
}

function returnToQueue(message: string): void {
  showToast(message);
  navigateBack('/admin/artist-requests');
  invalidateScopes('admin', 'artists', 'artistRequests');
}

export function ApprovalForm({ request, isActive }: DecisionFormProps) {
  const { t } = useCopy();
  const form = useApiForm({
    schema: endpoints.approveArtistRequest.body.shape.details.unwrap(),
    initialValues: {
      name: request.name,
      group: request.group ?? '',
      debutDate: request.debutDate,
      aliases: '',
    },
    onSubmit: async (details) => {
      await api.approveArtistRequest({ params: { id: request.id }, body: { details } });
      returnToQueue(t('artistRequests.approvedToast'));
    },
  });
  if (!isActive) return null;
  return (
    <>
      <ArtistDetailFields bindField={form.bindField} aliases={form.bindField('aliases')} />
      <SubmitButton form={form} label={t('artistRequests.approve')} />
      <DiscardGuard form={form} />
    </>
  );
}

export function RejectionForm({ request, isActive }: DecisionFormProps) {
  const { t } = useCopy();
  const form = useApiForm({
    schema: endpoints.rejectArtistRequest.body,
    initialValues: { reason: '' },
    onSubmit: async (body) => {
      await api.rejectArtistRequest({ params: { id: request.id }, body });
      returnToQueue(t('artistRequests.rejectedToast'));
    },
  });
  if (!isActive) return null;
  return (
    <>
      <InputField {...form.bindField('reason')} label={t('artistRequests.rejectReasonLabel')} multiline />
      <SubmitButton form={form} variant="danger" label={t('artistRequests.reject')} />
      <DiscardGuard form={form} />
    </>
  );
}
