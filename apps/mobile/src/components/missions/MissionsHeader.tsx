import { useCopy } from '@/hooks/app/useCopy';
import { useMidnightCountdown } from '@/hooks/app/useServerClock';
import { useProfile } from '@/hooks/auth/useProfile';
import { Badge } from '../ui/Badge';
import { TitleHeader } from '../ui/Headers';

export function MissionsHeader() {
  const { t, format } = useCopy();
  const { points } = useProfile();
  const countdown = useMidnightCountdown();
  return (
    <TitleHeader
      eyebrow={t('missions.newDayIn', { countdown })}
      title={t('common.tabMissions')}
      trailing={<Badge label={format.points(points)} />}
    />
  );
}
