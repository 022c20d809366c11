import { noticeContentInputSchema, type Notice } from '@cheerline/shared/api/endpoints/notices';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useCopy } from '@/hooks/app/useCopy';
import { useApiForm } from '@/hooks/forms/useApiForm';
import { api } from '@/lib/api/client';
import { invalidateScopes } from '@/lib/api/query-client';
import { navigateBack } from '@/lib/device/navigation';
import { showToast } from '@/lib/stores/toast';
import { Callout } from '../ui/Callout';
import { DiscardGuard } from '../ui/DiscardGuard';
import { InputField } from '../ui/InputField';
import { SubmitButton } from '../ui/SubmitButton';

/** Edits `notice`, or publishes a new one when it is omitted. */
export function NoticeForm({ notice }: { notice?: Notice }) {
  const { t } = useCopy();
  const [newNoticeId] = useState(randomUUID);
  // A refetch must not advance the revision that this edit is based on.
  const [original] = useState(notice);
  const form = useApiForm({
    schema: noticeContentInputSchema,
    initialValues: { title: original?.title ?? '', body: original?.body ?? '' },
    onSubmit: async (content) => {
      if (original) {
        await api.updateNotice({
          params: { id: original.id },
          body: { ...content, revision: original.revision },
        });
      } else {
        await api.createNotice({ body: { ...content, id: newNoticeId } });
      }
      showToast(t(original ? 'notices.saved' : 'notices.published'));
      navigateBack('/admin/notices');
      invalidateScopes('notices', 'admin');
    },
  });

  return (
    <>
      <InputField {...form.bindField('title')} label={t('notices.titleLabel')} />
      <InputField {...form.bindField('body')} label={t('notices.bodyLabel')} multiline numberOfLines={12} />
      <Callout message={t(original ? 'notices.editHint' : 'notices.newHint')} />
      <SubmitButton form={form} label={t(original ? 'common.save' : 'notices.publish')} />
      <DiscardGuard form={form} />
    </>
  );
}
