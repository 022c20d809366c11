import { useState } from 'react';
import { PhoneCodeForm } from '@/components/settings/PhoneCodeForm';
import { PhoneNumberForm } from '@/components/settings/PhoneNumberForm';
import { VerifiedPhoneNumber } from '@/components/settings/VerifiedPhoneNumber';
import { BackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';

export default function PhoneNumberScreen() {
  const { t } = useCopy();
  const [unverifiedNumber, setUnverifiedNumber] = useState<string | null>(null);
  return (
    <Screen header={<BackHeader title={t('account.phoneTitle')} fallback="/settings" />}>
      {unverifiedNumber === null ? (
        <>
          <VerifiedPhoneNumber />
          <PhoneNumberForm onCodeSent={setUnverifiedNumber} />
        </>
      ) : (
        <PhoneCodeForm phoneNumber={unverifiedNumber} onCancel={() => setUnverifiedNumber(null)} />
      )}
    </Screen>
  );
}
