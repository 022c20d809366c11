import { useQuery } from '@tanstack/react-query';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';
import { RowGroup } from '../ui/Card';
import { DetailRow } from '../ui/MenuRow';
import { PlaceholderBlock } from '../ui/Placeholders';
import { QueryView } from '../ui/QueryView';

export function RoundTargets({ artistId }: { artistId: string }) {
  const { t, format } = useCopy();
  const gaugeQuery = useQuery(queries.gauge.getOpen(artistId));
  return (
    <QueryView query={gaugeQuery} placeholder={<PlaceholderBlock height={96} />}>
      {({ round, target, nextTarget }) => (
        <RowGroup>
          <DetailRow label={t('targets.openRound', { round })}>{format.points(target)}</DetailRow>
          <DetailRow label={t('targets.nextRounds', { round: round + 1 })}>
            {format.points(nextTarget)}
          </DetailRow>
        </RowGroup>
      )}
    </QueryView>
  );
}
