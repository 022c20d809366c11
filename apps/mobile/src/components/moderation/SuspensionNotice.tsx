import { router } from 'expo-router';
import { useCopy } from '@/hooks/app/useCopy';
import { useProfile } from '@/hooks/auth/useProfile';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';

export function SuspensionNotice() {
  const { t } = useCopy();
  const { suspensionReason } = useProfile();
  if (suspensionReason === null) return null;

  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('moderation.suspendedTitle')}
      </AppText>
      <Callout tone="warning" message={t('moderation.reason', { reason: suspensionReason })} />
      <AppText color="quiet">{t('moderation.suspendedBody')}</AppText>
      <Button
        variant="secondary"
        isCompact
        label={t('moderation.contactUs')}
        onPress={() => router.push('/inquiries')}
      />
    </Card>
  );
}
