import { endpoints } from '@cheerline/shared/api';
import type { ModeratedAccount } from '@cheerline/shared/api/endpoints/moderation';
import { useMutation } from '@tanstack/react-query';
import { useCopy } from '@/hooks/app/useCopy';
import { useApiForm } from '@/hooks/forms/useApiForm';
import { api, queries } from '@/lib/api/client';
import { showErrorToast } from '@/lib/api/error-message';
import { invalidateScopes, queryClient } from '@/lib/api/query-client';
import { showToast } from '@/lib/stores/toast';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { DiscardGuard } from '../ui/DiscardGuard';
import { InputField } from '../ui/InputField';
import { SubmitButton } from '../ui/SubmitButton';

async function applyAccountChange(request: Promise<ModeratedAccount>, successMessage: string): Promise<void> {
  try {
    const account = await request;
    queryClient.setQueryData(queries.moderation.getAccount(account.id).queryKey, account);
    showToast(successMessage);
  } finally {
    // A refusal can mean that the account has changed since it was loaded.
    invalidateScopes('admin', 'board', 'profile');
  }
}

interface ReasonFormProps {
  action: 'suspendAccount' | 'resetNickname';
  sendRequest: (reason: string) => Promise<ModeratedAccount>;
}

function ReasonForm({ action, sendRequest }: ReasonFormProps) {
  const { t } = useCopy();
  const form = useApiForm({
    schema: endpoints.suspendAccount.body,
    initialValues: { reason: '' },
    onSubmit: ({ reason }) => applyAccountChange(sendRequest(reason), t(`moderation.${action}Toast`)),
  });
  return (
    <>
      <Callout message={t(`moderation.${action}Hint`)} />
      <InputField {...form.bindField('reason')} label={t('moderation.reasonLabel')} multiline />
      <SubmitButton form={form} variant="danger" label={t(`moderation.${action}`)} />
      <DiscardGuard form={form} />
    </>
  );
}

export function SuspensionForm({ account: { id, role, suspensionReason } }: { account: ModeratedAccount }) {
  const { t } = useCopy();
  const restoration = useMutation({
    mutationFn: () =>
      applyAccountChange(api.restoreAccount({ params: { id } }), t('moderation.restoreAccountToast')),
    onError: showErrorToast,
  });

  if (suspensionReason !== null) {
    return (
      <>
        <Callout tone="warning" message={t('moderation.reason', { reason: suspensionReason })} />
        <Button
          requiresNetwork
          label={t('moderation.restoreAccount')}
          isLoading={restoration.isPending}
          onPress={() => restoration.mutate()}
        />
      </>
    );
  }
  if (role === 'operator') return <Callout message={t('errors.operatorNotSuspendable')} />;
  return (
    <ReasonForm
      action="suspendAccount"
      sendRequest={(reason) => api.suspendAccount({ params: { id }, body: { reason } })}
    />
  );
}

export function NicknameResetForm({ account: { id, nickname } }: { account: ModeratedAccount }) {
  return (
    <ReasonForm
      // Changing the key empties the form after a reset.
      key={nickname}
      action="resetNickname"
      sendRequest={(reason) =>
        api.resetNickname({ params: { id }, body: { currentNickname: nickname, reason } })
      }
    />
  );
}
