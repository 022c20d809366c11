import { endpoints } from '@cheerline/shared/api';
import { z } from 'zod';
import { useCopy } from '@/hooks/app/useCopy';
import { useProfile } from '@/hooks/auth/useProfile';
import { useApiForm } from '@/hooks/forms/useApiForm';
import { api } from '@/lib/api/client';
import { invalidateScopes } from '@/lib/api/query-client';
import { setProfile } from '@/lib/api/session';
import { localImagesSchema, uploadImage } from '@/lib/api/upload-image';
import type { LocalImage } from '@/lib/device/images';
import { navigateBack } from '@/lib/device/navigation';
import { showToast } from '@/lib/stores/toast';
import { ImageField } from '../media/ImageField';
import { DiscardGuard } from '../ui/DiscardGuard';
import { Column } from '../ui/Layout';
import { SubmitButton } from '../ui/SubmitButton';
import { TextButton } from '../ui/TextButton';
import { NicknameField } from './NicknameField';
import { OwnProfileImage } from './OwnProfileImage';

const profileFormSchema = endpoints.updateProfile.body
  .pick({ nickname: true })
  .extend({ images: localImagesSchema, isPhotoRemoved: z.boolean() });

export function ProfileForm() {
  const { t } = useCopy();
  const profile = useProfile();
  const form = useApiForm({
    schema: profileFormSchema,
    initialValues: { nickname: profile.nickname, images: [] as LocalImage[], isPhotoRemoved: false },
    onSubmit: async ({ nickname, images: [newImage], isPhotoRemoved }) => {
      const keptPhotoUrl = isPhotoRemoved ? null : undefined;
      const photoUrl = newImage ? await uploadImage(newImage) : keptPhotoUrl;
      setProfile(await api.updateProfile({ body: { nickname, photoUrl } }));
      invalidateScopes('board', 'rounds');
      showToast(t('account.profileSaved'));
      navigateBack('/my');
    },
  });
  const photoRemoval = form.bindField('isPhotoRemoved');

  return (
    <Column gap="lg">
      {form.values.images.length === 0 && (
        <Column gap="none" align="center">
          <OwnProfileImage size={112} isPhotoHidden={photoRemoval.value} />
          {profile.photoUrl !== null && !photoRemoval.value && (
            <TextButton label={t('account.removeProfilePhoto')} onPress={() => photoRemoval.onChange(true)} />
          )}
        </Column>
      )}
      <ImageField
        {...form.bindField('images')}
        purpose="profile"
        label={t('account.photoLabel')}
        hint={t('account.photoHint')}
      />
      <NicknameField {...form.bindField('nickname')} />
      <SubmitButton form={form} label={t('common.save')} />
      <DiscardGuard form={form} />
    </Column>
  );
}
