import MailCheck from 'lucide-react-native/icons/mail-check';
import { useCopy } from '@/hooks/app/useCopy';
import { navigateBack } from '@/lib/device/navigation';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { StateMessage } from '../ui/StateMessage';

export function RightsReceipt({ reference, email }: { reference: string; email: string }) {
  const { t } = useCopy();
  return (
    <>
      <StateMessage
        icon={MailCheck}
        title={t('rights.sentTitle')}
        message={t('rights.sentBody', { email })}
      />
      <Card variant="hero" gap="xs">
        <AppText variant="eyebrow" color="accent" align="center">
          {t('rights.referenceLabel')}
        </AppText>
        <AppText variant="title" align="center" selectable>
          {reference}
        </AppText>
      </Card>
      <Button label={t('common.done')} onPress={() => navigateBack('/independence')} />
    </>
  );
}
