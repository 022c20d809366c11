import type { OperatorCampaign } from '@cheerline/shared/api/endpoints/campaign-schemas';
import { useCopy } from '@/hooks/app/useCopy';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { AdCard } from '../AdCard';
import { AdHistory } from '../AdHistory';

interface NewerVersionNoticeProps {
  campaign: OperatorCampaign;
  /** The version that the form was loaded with. */
  expectedVersion: { value: number; onChange: (version: number) => void };
  /** Discards the form's input for the stored values. */
  onReload?: () => void;
}

/** Replaces a form's submit button until the operator has seen what another operator changed. */
export function NewerVersionNotice({ campaign, expectedVersion, onReload }: NewerVersionNoticeProps) {
  const { t } = useCopy();
  return (
    <>
      <Callout tone="warning" message={t('campaigns.newerVersion')} />
      <AdCard campaign={campaign} />
      <AdHistory changes={campaign.changes.filter((change) => change.version > expectedVersion.value)} />
      {onReload && <Button label={t('campaigns.loadLatest')} onPress={onReload} />}
      <Button
        variant="secondary"
        label={t('campaigns.keepOwnEntries')}
        onPress={() => expectedVersion.onChange(campaign.version)}
      />
    </>
  );
}
