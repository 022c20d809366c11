import type { TargetList } from '@cheerline/shared/api/endpoints/targets';
import { router } from 'expo-router';
import { useCopy } from '@/hooks/app/useCopy';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';

export function DefaultTargetCard({ targets }: { targets: TargetList | undefined }) {
  const { t, format } = useCopy();
  return (
    <Card variant="hero">
      <Column gap="xs">
        <AppText variant="eyebrow" color="accent">
          {t('targets.defaultLabel')}
        </AppText>
        <AppText variant="title">{targets ? format.points(targets.defaultTarget) : '–'}</AppText>
        <AppText color="quiet">{targets?.defaultReason ?? t('targets.defaultHint')}</AppText>
      </Column>
      <Button label={t('targets.changeDefault')} onPress={() => router.push('/admin/targets/default')} />
    </Card>
  );
}
