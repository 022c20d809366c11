import Ban from 'lucide-react-native/icons/ban';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useCopy } from '@/hooks/app/useCopy';
import { colors } from '@/theme';
import { AppText } from '../ui/AppText';
import { Card, RowGroup } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';

export function IndependencePrinciples() {
  const { t } = useCopy();
  return (
    <>
      <Card variant="hero" gap="sm">
        <ShieldCheck size={32} color={colors.accent} />
        <AppText role="heading" variant="title">
          {t('policy.heroTitle')}
        </AppText>
        <AppText color="quiet">{t('policy.heroBody')}</AppText>
      </Card>
      <RowGroup>
        <MenuRow icon={Ban} title={t('policy.notForSaleTitle')} description={t('policy.notForSaleHint')} />
        <MenuRow icon={UsersRound} title={t('policy.picturesTitle')} description={t('policy.picturesHint')} />
        <MenuRow icon={Scale} title={t('policy.onePolicyTitle')} description={t('policy.onePolicyHint')} />
      </RowGroup>
    </>
  );
}
