import type { OperatorCampaign } from '@cheerline/shared/api/endpoints/campaign-schemas';
import { useAnnouncementForm } from '@/hooks/ads/useAnnouncementForm';
import { useCopy } from '@/hooks/app/useCopy';
import { Callout } from '../../ui/Callout';
import { DiscardGuard } from '../../ui/DiscardGuard';
import { DateField, InputField } from '../../ui/InputField';
import { Section } from '../../ui/Section';
import { SubmitButton } from '../../ui/SubmitButton';
import { AdCard } from '../AdCard';
import { AnnouncementPreview } from './AnnouncementPreview';
import { DesignFields } from './DesignFields';
import { NewerVersionNotice } from './NewerVersionNotice';
import { StationFields } from './StationFields';

export function AnnouncementForm({
  campaign,
  onReload,
}: {
  campaign: OperatorCampaign;
  onReload: () => void;
}) {
  const { t } = useCopy();
  const form = useAnnouncementForm(campaign);
  const isPending = campaign.status === 'pending';
  const fieldNames = Object.keys(form.values) as (keyof typeof form.values)[];
  const hasFieldError = fieldNames.some((name) => form.bindField(name).error !== undefined);

  return (
    <>
      <AdCard campaign={campaign} showsArtist />
      {campaign.artist.isHidden && <Callout tone="warning" message={t('campaigns.hiddenArtistWarning')} />}
      <Section title={t('campaigns.whereSection')}>
        <StationFields form={form} />
      </Section>
      <Section title={t('campaigns.whenSection')}>
        <DateField
          {...form.bindField('startDate')}
          label={t('campaigns.startDateLabel')}
          placeholder={t('campaigns.datePlaceholder')}
        />
        <DateField
          {...form.bindField('endDate')}
          label={t('campaigns.endDateLabel')}
          placeholder={t('campaigns.datePlaceholder')}
          hint={t('campaigns.endDateHint')}
        />
      </Section>
      <Section title={t('campaigns.designSection')}>
        <DesignFields form={form} />
      </Section>
      <Section title={t('campaigns.previewSection')}>
        <AnnouncementPreview campaign={campaign} values={form.values} />
      </Section>
      {form.values.expectedVersion === campaign.version ? (
        <>
          {!isPending && (
            <InputField
              {...form.bindField('reason')}
              label={t('campaigns.reasonLabel')}
              hint={t('campaigns.reasonHint')}
              multiline
            />
          )}
          {hasFieldError && <Callout tone="error" message={t('campaigns.checkFields')} />}
          <SubmitButton
            form={form}
            label={t(isPending ? 'campaigns.announceAction' : 'campaigns.saveChanges')}
          />
        </>
      ) : (
        <NewerVersionNotice
          campaign={campaign}
          expectedVersion={form.bindField('expectedVersion')}
          onReload={onReload}
        />
      )}
      <DiscardGuard form={form} />
    </>
  );
}
