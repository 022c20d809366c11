import { endpoints } from '@cheerline/shared/api';
import { MAX_GAUGE_TARGET, MIN_GAUGE_TARGET } from '@cheerline/shared/rules/gauge';
import { z } from 'zod';
import { useCopy } from '@/hooks/app/useCopy';
import { useApiForm } from '@/hooks/forms/useApiForm';
import { api } from '@/lib/api/client';
import { invalidateScopes } from '@/lib/api/query-client';
import { navigateBack } from '@/lib/device/navigation';
import { showToast } from '@/lib/stores/toast';
import { Callout } from '../ui/Callout';
import { CheckboxField } from '../ui/ChoiceFields';
import { DiscardGuard } from '../ui/DiscardGuard';
import { InputField } from '../ui/InputField';
import { SubmitButton } from '../ui/SubmitButton';

const formSchema = z.discriminatedUnion('usesDefault', [
  endpoints.setGaugeTarget.body.extend({ usesDefault: z.literal(false) }),
  endpoints.clearGaugeTarget.body.extend({ usesDefault: z.literal(true) }),
]);

interface TargetFormProps {
  /** Omitted to change the default target. */
  artistId?: string;
  /** Offers to clear the artist's own target in favour of this one. */
  defaultTarget?: number;
}

export function TargetForm({ artistId, defaultTarget }: TargetFormProps) {
  const { t } = useCopy();
  const form = useApiForm({
    schema: formSchema,
    initialValues: { artistId, usesDefault: false, target: '', reason: '' },
    onSubmit: async (body) => {
      await (body.usesDefault ? api.clearGaugeTarget({ body }) : api.setGaugeTarget({ body }));
      showToast(t('targets.savedToast'));
      navigateBack('/admin/targets');
      invalidateScopes('admin', 'gauge', 'policy');
    },
  });

  return (
    <>
      <Callout message={t('targets.futureOnly')} />
      {defaultTarget !== undefined && (
        <CheckboxField
          {...form.bindField('usesDefault')}
          label={t('targets.useDefault', { target: defaultTarget })}
        />
      )}
      {!form.values.usesDefault && (
        <InputField
          {...form.bindField('target')}
          label={t('targets.targetLabel')}
          hint={t('targets.targetRange', { min: MIN_GAUGE_TARGET, max: MAX_GAUGE_TARGET })}
          inputMode="numeric"
          suffix="P"
        />
      )}
      <InputField
        {...form.bindField('reason')}
        label={t('targets.reasonLabel')}
        hint={t('targets.reasonHint')}
        multiline
      />
      <SubmitButton form={form} label={t('targets.save')} />
      <DiscardGuard form={form} />
    </>
  );
}
