import { useCopy } from '@/hooks/app/useCopy';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export function BalanceCard({ balance }: { balance: number }) {
  const { t, format } = useCopy();
  return (
    <Card variant="hero" gap="xs">
      <AppText variant="eyebrow" color="accent">
        {t('points.balance')}
      </AppText>
      <AppText variant="display">{format.points(balance)}</AppText>
      <AppText variant="caption" color="quiet">
        {t(balance < 0 ? 'points.negativeBalance' : 'points.balanceNote')}
      </AppText>
    </Card>
  );
}
