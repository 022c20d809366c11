import { endpoints } from '@cheerline/shared/api';
import { countCharacters, normalizeMultilineText } from '@cheerline/shared/rules/text';
import { router } from 'expo-router';
import { useCopy } from '@/hooks/app/useCopy';
import { useApiForm } from '@/hooks/forms/useApiForm';
import { api } from '@/lib/api/client';
import { invalidateScopes } from '@/lib/api/query-client';
import { setBalance } from '@/lib/api/session';
import { requiredImageSchema, uploadImage } from '@/lib/api/upload-image';
import { playSuccessHaptic } from '@/lib/device/haptics';
import type { LocalImage } from '@/lib/device/images';
import { showToast } from '@/lib/stores/toast';
import { ImageField } from '../media/ImageField';
import { AppText } from '../ui/AppText';
import { CheckboxField } from '../ui/ChoiceFields';
import { DiscardGuard } from '../ui/DiscardGuard';
import { InputField } from '../ui/InputField';
import { SubmitButton } from '../ui/SubmitButton';
import { getBoardRoute } from './navigation';

const uploadFormSchema = endpoints.postPhoto.body
  .pick({ caption: true, rightsConfirmed: true })
  .extend({ image: requiredImageSchema });

export function UploadForm({ artistId }: { artistId: string }) {
  const { t } = useCopy();
  const form = useApiForm({
    schema: uploadFormSchema,
    initialValues: { image: [] as LocalImage[], caption: '', rightsConfirmed: false },
    onSubmit: async ({ image, ...fields }) => {
      const { earned, balance } = await api.postPhoto({
        body: { ...fields, artistId, url: await uploadImage(image) },
      });
      playSuccessHaptic();
      setBalance(balance);
      showToast(t(earned > 0 ? 'board.postedWithPoints' : 'board.posted', { earned }));
      router.dismissTo(getBoardRoute(artistId));
      invalidateScopes('board', 'missions', 'points');
    },
  });

  return (
    <>
      <ImageField {...form.bindField('image')} label={t('board.photo')} purpose="photo" />
      <InputField
        {...form.bindField('caption')}
        label={t('board.captionLabel')}
        hint={t('board.captionLength', {
          length: countCharacters(normalizeMultilineText(form.values.caption)),
        })}
        isOptional
        multiline
      />
      <CheckboxField
        {...form.bindField('rightsConfirmed')}
        label={t('board.rightsLabel')}
        description={t('board.rightsDescription')}
      />
      <SubmitButton form={form} label={t('board.post')} />
      <AppText variant="caption" color="quiet" align="center">
        {t('board.reversalNote')}
      </AppText>
      <DiscardGuard form={form} />
    </>
  );
}
