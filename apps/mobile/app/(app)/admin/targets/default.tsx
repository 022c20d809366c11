import { TargetForm } from '@/components/targets/TargetForm';
import { BackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';

export default function DefaultTargetScreen() {
  const { t } = useCopy();
  return (
    <Screen header={<BackHeader title={t('targets.defaultLabel')} fallback="/admin/targets" />}>
      <TargetForm />
    </Screen>
  );
}
