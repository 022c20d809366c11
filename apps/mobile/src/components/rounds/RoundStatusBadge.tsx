import type { RoundSummary } from '@cheerline/shared/api/endpoints/rounds';
import { useCopy } from '@/hooks/app/useCopy';
import { Badge } from '../ui/Badge';

export function RoundStatusBadge({ round }: { round: RoundSummary }) {
  const { t } = useCopy();
  return round.completedOn === null ? (
    <Badge tone="accentOnTint" label={t('rounds.open')} />
  ) : (
    <Badge tone="rise" label={t('rounds.completed')} />
  );
}
