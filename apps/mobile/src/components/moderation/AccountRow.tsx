import type { ModeratedAccount } from '@cheerline/shared/api/endpoints/moderation';
import { useCopy } from '@/hooks/app/useCopy';
import { FanImage } from '../board/FanImage';
import { Badge } from '../ui/Badge';
import { MenuRow } from '../ui/MenuRow';

export function AccountRow({ account, onPress }: { account: ModeratedAccount; onPress?: () => void }) {
  const { t } = useCopy();
  return (
    <MenuRow
      leading={<FanImage fan={account} />}
      title={account.nickname}
      description={account.email}
      trailing={
        account.suspensionReason === null ? (
          account.role === 'operator' && <Badge label={t('moderation.operatorBadge')} />
        ) : (
          <Badge tone="error" label={t('moderation.suspendedBadge')} />
        )
      }
      onPress={onPress}
    />
  );
}
