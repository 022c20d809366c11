import type { GaugeForecast } from '@cheerline/shared/api/endpoints/campaign-desk';
import { addDays } from '@cheerline/shared/rules/calendar';
import { calculatePercent } from '@cheerline/shared/rules/gauge';
import { router } from 'expo-router';
import { useCopy } from '@/hooks/app/useCopy';
import { useDayKey } from '@/hooks/app/useServerClock';
import { Badge } from '../../ui/Badge';
import { MenuRow } from '../../ui/MenuRow';
import { ProfileImage } from '../../ui/ProfileImage';

export function ForecastRow({ gauge }: { gauge: GaugeForecast }) {
  const { t } = useCopy();
  const date = addDays(useDayKey(), gauge.daysToFinish);
  return (
    <MenuRow
      leading={<ProfileImage subject={gauge.artist} />}
      title={gauge.artist.name}
      description={t('campaigns.forecastDetail', {
        round: gauge.round,
        percent: calculatePercent(gauge),
        date,
      })}
      trailing={<Badge tone="accent" label={t('campaigns.adCount', { count: gauge.adCount })} />}
      onPress={() => router.push(`/artist/${gauge.artist.id}`)}
    />
  );
}
