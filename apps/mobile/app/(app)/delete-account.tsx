import { DeletionForm } from '@/components/account/DeletionForm';
import { DeletionSummary } from '@/components/account/DeletionSummary';
import { BackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';

export default function DeleteAccountScreen() {
  const { t } = useCopy();
  return (
    <Screen header={<BackHeader title={t('account.deleteTitle')} fallback="/my" />}>
      <DeletionSummary />
      <DeletionForm />
    </Screen>
  );
}
