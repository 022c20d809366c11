import { endpoints } from '@cheerline/shared/api';
import { MAX_INQUIRY_IMAGES } from '@cheerline/shared/rules/support';
import { useCopy } from '@/hooks/app/useCopy';
import { useApiForm } from '@/hooks/forms/useApiForm';
import { api } from '@/lib/api/client';
import { invalidateScopes } from '@/lib/api/query-client';
import { localImagesSchema, uploadImage } from '@/lib/api/upload-image';
import type { LocalImage } from '@/lib/device/images';
import { navigateBack } from '@/lib/device/navigation';
import { showToast } from '@/lib/stores/toast';
import { ImageField } from '../media/ImageField';
import { DiscardGuard } from '../ui/DiscardGuard';
import { InputField } from '../ui/InputField';
import { Column } from '../ui/Layout';
import { SubmitButton } from '../ui/SubmitButton';

const inquiryFormSchema = endpoints.sendInquiry.body
  .pick({ body: true })
  .extend({ images: localImagesSchema });

export function InquiryForm() {
  const { t } = useCopy();
  const form = useApiForm({
    schema: inquiryFormSchema,
    initialValues: { body: '', images: [] as LocalImage[] },
    onSubmit: async ({ body, images }) => {
      await api.sendInquiry({ body: { body, imageUrls: await Promise.all(images.map(uploadImage)) } });
      invalidateScopes('inquiries', 'admin');
      showToast(t('inquiries.sent'));
      navigateBack('/inquiries');
    },
  });

  return (
    <Column gap="lg">
      <InputField
        {...form.bindField('body')}
        label={t('inquiries.bodyLabel')}
        placeholder={t('inquiries.bodyPlaceholder')}
        multiline
        numberOfLines={8}
      />
      <ImageField
        {...form.bindField('images')}
        purpose="inquiry"
        maxCount={MAX_INQUIRY_IMAGES}
        label={t('inquiries.imagesLabel')}
        hint={t('inquiries.imagesHint')}
      />
      <SubmitButton form={form} label={t('inquiries.send')} />
      <DiscardGuard form={form} />
    </Column>
  );
}
