import { useQuery } from '@tanstack/react-query';
import { useCopy } from '@/hooks/app/useCopy';
import { useFocusSubscription } from '@/hooks/app/useFocusSubscription';
import { useProfile } from '@/hooks/auth/useProfile';
import { queries } from '@/lib/api/client';
import { openFillSheet } from '@/lib/stores/fill-sheet';
import { Button } from '../ui/Button';
import { CardPlaceholder } from '../ui/Placeholders';
import { QueryView } from '../ui/QueryView';
import { GaugeCard } from './GaugeCard';

export function HomeGauge({ artistId }: { artistId: string }) {
  const { t } = useCopy();
  const { points } = useProfile();
  const gaugeQuery = useQuery({ ...queries.gauge.getOpen(artistId), ...useFocusSubscription() });
  return (
    <QueryView query={gaugeQuery} placeholder={<CardPlaceholder bodyHeight={150} />}>
      {(gauge) => (
        <GaugeCard gauge={gauge}>
          <Button
            requiresNetwork
            label={t('gauge.fillAction', { balance: points })}
            onPress={() => openFillSheet()}
          />
        </GaugeCard>
      )}
    </QueryView>
  );
}
