import { endpoints } from '@cheerline/shared/api';
import { useCopy } from '@/hooks/app/useCopy';
import { useApiForm } from '@/hooks/forms/useApiForm';
import { usePushRegistration } from '@/hooks/notifications/usePushRegistration';
import { api } from '@/lib/api/client';
import { invalidateScopes } from '@/lib/api/query-client';
import { showToast } from '@/lib/stores/toast';
import { ArtistDetailFields } from '../artists/ArtistDetailFields';
import { Callout } from '../ui/Callout';
import { DiscardGuard } from '../ui/DiscardGuard';
import { InputField } from '../ui/InputField';
import { SubmitButton } from '../ui/SubmitButton';

export function ArtistRequestForm({ onSent }: { onSent: () => void }) {
  const { t } = useCopy();
  const pushRegistration = usePushRegistration();
  const form = useApiForm({
    schema: endpoints.requestArtist.body,
    initialValues: { name: '', group: '', debutDate: '', note: '' },
    onSubmit: async (body) => {
      await api.requestArtist({ body });
      invalidateScopes('artistRequests', 'admin');
      showToast(t('artistRequests.sent'));
      // The fan now awaits an answer, so this is when notification permission is worth asking for.
      pushRegistration.mutate({ canPrompt: true });
      onSent();
    },
  });

  return (
    <>
      <Callout message={t('artistRequests.intro')} />
      <ArtistDetailFields bindField={form.bindField} />
      <InputField
        {...form.bindField('note')}
        label={t('artistRequests.noteLabel')}
        isOptional
        autoCapitalize="none"
      />
      <SubmitButton form={form} label={t('artistRequests.submit')} />
      <DiscardGuard form={form} />
    </>
  );
}
