import { endpoints } from '@cheerline/shared/api';
import type { OperatorCampaign } from '@cheerline/shared/api/endpoints/campaign-schemas';
import { finishCampaignEdit } from '@/hooks/ads/finish-campaign-edit';
import { useCopy } from '@/hooks/app/useCopy';
import { useApiForm } from '@/hooks/forms/useApiForm';
import { api } from '@/lib/api/client';
import { Callout } from '../../ui/Callout';
import { DiscardGuard } from '../../ui/DiscardGuard';
import { InputField } from '../../ui/InputField';
import { SubmitButton } from '../../ui/SubmitButton';
import { AdCard } from '../AdCard';
import { NewerVersionNotice } from './NewerVersionNotice';

export function RequeueForm({ campaign }: { campaign: OperatorCampaign }) {
  const { t } = useCopy();
  const form = useApiForm({
    schema: endpoints.requeueCampaign.body,
    initialValues: { reason: '', expectedVersion: campaign.version },
    onSubmit: (body) =>
      finishCampaignEdit(
        api.requeueCampaign({ params: { id: campaign.id }, body }),
        t('campaigns.requeuedToast'),
      ),
  });
  return (
    <>
      <AdCard campaign={campaign} showsArtist />
      <Callout message={t('campaigns.requeueEffect')} />
      <InputField
        {...form.bindField('reason')}
        label={t('campaigns.reasonLabel')}
        hint={t('campaigns.reasonHint')}
        multiline
      />
      {form.values.expectedVersion === campaign.version ? (
        <SubmitButton form={form} variant="danger" label={t('campaigns.requeueAction')} />
      ) : (
        <NewerVersionNotice campaign={campaign} expectedVersion={form.bindField('expectedVersion')} />
      )}
      <DiscardGuard form={form} />
    </>
  );
}
