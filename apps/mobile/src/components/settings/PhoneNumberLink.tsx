import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';
import { RowGroup } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';

export function PhoneNumberLink({ phoneNumber }: { phoneNumber: string | null }) {
  const { t } = useCopy();
  const { data: features } = useQuery(queries.system.getFeatures());
  // A stored number must stay removable on a server that no longer has an SMS sender.
  if (!features?.sms && phoneNumber === null) return null;

  return (
    <RowGroup>
      <MenuRow
        icon={Smartphone}
        title={t('account.phoneTitle')}
        description={phoneNumber ?? t('account.phoneHint')}
        onPress={() => router.push('/phone-number')}
      />
    </RowGroup>
  );
}
