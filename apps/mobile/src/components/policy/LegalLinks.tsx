import { router } from 'expo-router';
import { useCopy } from '@/hooks/app/useCopy';
import { RowGroup } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';

export function LegalLinks() {
  const { t } = useCopy();
  return (
    <RowGroup>
      <MenuRow title={t('policy.termsTitle')} onPress={() => router.push('/terms')} />
      <MenuRow title={t('policy.privacyTitle')} onPress={() => router.push('/privacy')} />
    </RowGroup>
  );
}
