import type { DayKey } from '@cheerline/shared/rules/calendar';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useCopy } from '@/hooks/app/useCopy';
import { Callout } from '../ui/Callout';

export function CountingNotice({ dayKey }: { dayKey: DayKey }) {
  const { t } = useCopy();
  return <Callout icon={Hourglass} message={t('ranking.counting', { dayKey })} />;
}
