import { addFieldIssue } from '@cheerline/shared/api/field-errors';
import { z } from 'zod';
import { finishCampaignEdit } from '@/hooks/ads/finish-campaign-edit';
import { useCopy } from '@/hooks/app/useCopy';
import { useApiForm } from '@/hooks/forms/useApiForm';
import { api } from '@/lib/api/client';
import { localImagesSchema, uploadImage } from '@/lib/api/upload-image';
import { ImageField } from '../../media/ImageField';
import { DiscardGuard } from '../../ui/DiscardGuard';
import { SubmitButton } from '../../ui/SubmitButton';

/** `ImageField` shows its previews in one row. */
const MAX_PHOTOS_PER_SUBMIT = 3;

// The field is named like the endpoint's, so that the server's refusals appear beside it.
const formSchema = z.object({
  urls: localImagesSchema.transform((images, context) =>
    images.length > 0 ? images : addFieldIssue(context, { code: 'imageRequired' }),
  ),
});
const INITIAL_VALUES: z.input<typeof formSchema> = { urls: [] };

export function StationPhotoForm({ campaignId }: { campaignId: string }) {
  const { t } = useCopy();
  const form = useApiForm({
    schema: formSchema,
    initialValues: INITIAL_VALUES,
    onSubmit: async ({ urls: images }) => {
      const urls = await Promise.all(images.map(uploadImage));
      await finishCampaignEdit(
        api.addStationPhotos({ params: { id: campaignId }, body: { urls } }),
        t('campaigns.photosAddedToast'),
      );
    },
  });
  return (
    <>
      <ImageField
        {...form.bindField('urls')}
        label={t('campaigns.newPhotosLabel')}
        hint={t('campaigns.newPhotosHint')}
        purpose="campaign"
        maxCount={MAX_PHOTOS_PER_SUBMIT}
      />
      <SubmitButton form={form} label={t('campaigns.publishPhotos')} />
      <DiscardGuard form={form} />
    </>
  );
}
