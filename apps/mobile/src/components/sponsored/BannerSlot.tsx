import { useCopy } from '@/hooks/app/useCopy';
import { useDeviceServices } from '@/providers/device-services';
import { Section } from '../ui/Section';

/** Renders nothing without an ad provider. Keep it away from Fill, where a mistaken tap spends points. */
export function BannerSlot() {
  const { t } = useCopy();
  const { ads } = useDeviceServices();
  if (!ads) return null;
  return (
    <Section title={t('missions.sponsored')}>
      <ads.Banner />
    </Section>
  );
}
