import type { OperatorAction } from '@cheerline/shared/api/endpoints/policy';
import { useCopy } from '@/hooks/app/useCopy';
import { Badge } from '../ui/Badge';
import { MenuRow } from '../ui/MenuRow';

export function OperatorActionRow({ action }: { action: OperatorAction }) {
  const { t, format } = useCopy();
  const attribution = `${action.operatorNickname ?? t('policy.deletedOperator')} · ${format.dateTime(action.createdAt)}`;
  return (
    <MenuRow
      title={action.summary}
      description={[action.publicReason, attribution].filter(Boolean).join('\n')}
      trailing={action.publicReason !== null && <Badge label={t('policy.publicEntry')} />}
    />
  );
}
