import { endpoints } from '@cheerline/shared/api';
import { useCopy } from '@/hooks/app/useCopy';
import { useApiForm } from '@/hooks/forms/useApiForm';
import { api } from '@/lib/api/client';
import { invalidateScopes } from '@/lib/api/query-client';
import { navigateBack } from '@/lib/device/navigation';
import { showToast } from '@/lib/stores/toast';
import { DiscardGuard } from '../ui/DiscardGuard';
import { InputField } from '../ui/InputField';
import { SubmitButton } from '../ui/SubmitButton';

export function ReplyForm({ inquiryId }: { inquiryId: string }) {
  const { t } = useCopy();
  const form = useApiForm({
    schema: endpoints.replyToInquiry.body,
    initialValues: { reply: '' },
    onSubmit: async (body) => {
      await api.replyToInquiry({ params: { id: inquiryId }, body });
      showToast(t('inquiries.replySent'));
      navigateBack('/admin/inquiries');
      invalidateScopes('admin', 'inquiries');
    },
  });
  return (
    <>
      <InputField
        {...form.bindField('reply')}
        label={t('inquiries.replyLabel')}
        hint={t('inquiries.replyHint')}
        multiline
        numberOfLines={6}
      />
      <SubmitButton form={form} label={t('inquiries.sendReply')} />
      <DiscardGuard form={form} />
    </>
  );
}
