import { endpoints } from '@cheerline/shared/api';
import type { BonusMinimum } from '@cheerline/shared/rules/ranking';
import { useCopy } from '@/hooks/app/useCopy';
import { useApiForm } from '@/hooks/forms/useApiForm';
import { api } from '@/lib/api/client';
import { invalidateScopes } from '@/lib/api/query-client';
import { navigateBack } from '@/lib/device/navigation';
import { showToast } from '@/lib/stores/toast';
import { DiscardGuard } from '../ui/DiscardGuard';
import { InputField } from '../ui/InputField';
import { SubmitButton } from '../ui/SubmitButton';

export function BonusMinimumForm({ minimum }: { minimum: BonusMinimum | null }) {
  const { t } = useCopy();
  const form = useApiForm({
    schema: endpoints.setBonusMinimum.body,
    initialValues: {
      fanCount: String(minimum?.fanCount || ''),
      points: String(minimum?.points || ''),
      reason: '',
    },
    onSubmit: async (body) => {
      const { effectiveDay } = await api.setBonusMinimum({ body });
      showToast(t('ranking.minimumPublished', { dayKey: effectiveDay }));
      navigateBack('/admin/closes');
      invalidateScopes('admin', 'policy');
    },
  });
  const hint = t('ranking.minimumFieldHint');

  return (
    <>
      <InputField
        {...form.bindField('fanCount')}
        label={t('ranking.minimumFanLabel')}
        hint={hint}
        inputMode="numeric"
      />
      <InputField
        {...form.bindField('points')}
        label={t('ranking.minimumPointsLabel')}
        hint={hint}
        inputMode="numeric"
        suffix="P"
      />
      <InputField
        {...form.bindField('reason')}
        label={t('ranking.minimumReasonLabel')}
        hint={t('ranking.minimumReasonHint')}
        multiline
      />
      <SubmitButton form={form} label={t('ranking.publishMinimum')} />
      <DiscardGuard form={form} />
    </>
  );
}
