import { confirmationInputSchema } from '@cheerline/shared/api/schemas';
import { z } from 'zod';
import { useCopy } from '@/hooks/app/useCopy';
import { useApiForm } from '@/hooks/forms/useApiForm';
import { api } from '@/lib/api/client';
import { endSession } from '@/lib/api/session';
import { showToast } from '@/lib/stores/toast';
import { CheckboxField } from '../ui/ChoiceFields';
import { SubmitButton } from '../ui/SubmitButton';

const deletionFormSchema = z.object({ isConfirmed: confirmationInputSchema });

export function DeletionForm() {
  const { t } = useCopy();
  const form = useApiForm({
    schema: deletionFormSchema,
    initialValues: { isConfirmed: false },
    onSubmit: async () => {
      await api.deleteAccount();
      await endSession();
      showToast(t('account.deleted'));
    },
  });
  return (
    <>
      <CheckboxField {...form.bindField('isConfirmed')} label={t('account.deleteConfirmation')} />
      <SubmitButton form={form} variant="danger" label={t('account.deleteAction')} />
    </>
  );
}
